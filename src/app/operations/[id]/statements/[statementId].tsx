import { useLocalSearchParams } from 'expo-router';

import { StatementScreen } from '@/components/documents/statement/statement-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function StatementRoute() {
  const { id, statementId } = useLocalSearchParams<{ id: string; statementId: string }>();
  return <StatementScreen operationId={id} statementId={statementId} />;
}
