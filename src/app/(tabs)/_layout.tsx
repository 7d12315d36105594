import { TabNavigator } from '@/components/app/tab-navigator';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function TabLayout() {
  return <TabNavigator />;
}
