import { NotFoundScreen } from '@/components/app/not-found-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function NotFoundRoute() {
  return <NotFoundScreen />;
}
