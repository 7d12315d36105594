import { useLocalSearchParams } from 'expo-router';

import { ReplayScreen } from '@/components/archive/replay/replay-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function ReplayRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReplayScreen operationId={id} />;
}
