import { HomeScreen } from '@/components/maps/home/home-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function HomeRoute() {
  return <HomeScreen />;
}
