import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { StatementScreen } from '@/components/shifts/statement/statement-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function StatementRoute() {
  const { month } = useLocalSearchParams();
  return (
    <StatementScreen
      initialMonth={
        z
          .string()
          .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
          .safeParse(month).data
      }
    />
  );
}
