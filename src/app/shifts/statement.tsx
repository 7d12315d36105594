import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { StatementScreen } from '@/components/shifts/statement/statement-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

export default function ShiftStatementRoute() {
  const { month } = useLocalSearchParams();
  return <StatementScreen initialMonth={monthSchema.safeParse(month).data} />;
}
