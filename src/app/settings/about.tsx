import { AboutScreen } from '@/components/settings/about-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function AboutRoute() {
  return <AboutScreen />;
}
