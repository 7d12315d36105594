import { RootNavigator } from '@/components/app/root-navigator';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

// A screen opened by a link has the tabs below it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return <RootNavigator />;
}
