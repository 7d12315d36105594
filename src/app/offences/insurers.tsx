import { ForeignInsurerScreen } from '@/components/offences/foreign-insurer-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function ForeignInsurerRoute() {
  return <ForeignInsurerScreen />;
}
