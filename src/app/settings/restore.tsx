import { RestoreScreen } from '@/components/backup/restore-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function RestoreRoute() {
  return <RestoreScreen />;
}
