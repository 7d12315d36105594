import { useLocalSearchParams } from 'expo-router';

import { OffenceTopicScreen } from '@/components/offences/offence-topic-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function OffenceTopicRoute() {
  const { topic } = useLocalSearchParams<{ topic: string }>();
  return <OffenceTopicScreen topicId={topic} />;
}
