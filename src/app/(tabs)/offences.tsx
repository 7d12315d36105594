import { OffenceCatalogueScreen } from '@/components/offences/offence-catalogue-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function OffenceCatalogueRoute() {
  return <OffenceCatalogueScreen />;
}
