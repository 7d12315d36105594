import { AllowanceSettingsScreen } from '@/components/shifts/allowances/allowance-settings-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function AllowanceSettingsRoute() {
  return <AllowanceSettingsScreen />;
}
