import { PrivacyScreen } from '@/components/settings/privacy-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function PrivacyRoute() {
  return <PrivacyScreen />;
}
