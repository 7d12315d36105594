import { ArchiveScreen } from '@/components/archive/archive-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function ArchiveRoute() {
  return <ArchiveScreen />;
}
