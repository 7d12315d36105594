import { FirstRunScreen } from '@/components/settings/first-run-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function FirstRunRoute() {
  return <FirstRunScreen />;
}
