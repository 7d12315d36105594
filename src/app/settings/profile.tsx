import { ProfileScreen } from '@/components/documents/profile-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function ProfileRoute() {
  return <ProfileScreen />;
}
