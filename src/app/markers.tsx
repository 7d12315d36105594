import { MarkerListScreen } from '@/components/maps/marker-list-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function MarkersRoute() {
  return <MarkerListScreen />;
}
