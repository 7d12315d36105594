import { LicencesScreen } from '@/components/settings/licences-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function LicencesRoute() {
  return <LicencesScreen />;
}
