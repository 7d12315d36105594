import { PermissionsScreen } from '@/components/settings/permissions-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function PermissionsRoute() {
  return <PermissionsScreen />;
}
