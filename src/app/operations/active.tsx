import { ActiveOperationScreen } from '@/components/operations/active/active-operation-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function ActiveOperationRoute() {
  return <ActiveOperationScreen next={null} />;
}
