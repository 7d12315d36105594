import { RegionPacksScreen } from '@/components/regions/packs/region-packs-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function RegionPacksRoute() {
  return <RegionPacksScreen />;
}
