import { useLocalSearchParams } from 'expo-router';

import { ReportScreen } from '@/components/documents/report-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function ReportRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportScreen operationId={id} />;
}
