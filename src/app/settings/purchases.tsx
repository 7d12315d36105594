import { PurchasesScreen } from '@/components/settings/purchases-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function PurchasesRoute() {
  return <PurchasesScreen />;
}
