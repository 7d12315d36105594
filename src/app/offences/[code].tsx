import { useLocalSearchParams } from 'expo-router';

import { OffenceDetailScreen } from '@/components/offences/offence-detail-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function OffenceDetailRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <OffenceDetailScreen code={code} />;
}
