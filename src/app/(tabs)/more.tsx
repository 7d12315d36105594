import { MoreScreen } from '@/components/settings/more-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function MoreRoute() {
  return <MoreScreen />;
}
