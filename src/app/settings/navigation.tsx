import { NavigationSettingsScreen } from '@/components/navigation/navigation-settings-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function NavigationSettingsRoute() {
  return <NavigationSettingsScreen />;
}
