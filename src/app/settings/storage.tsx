import { StorageScreen } from '@/components/settings/storage-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function StorageRoute() {
  return <StorageScreen />;
}
