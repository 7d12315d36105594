import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { YearScreen } from '@/components/shifts/statement/year-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function YearRoute() {
  const { year } = useLocalSearchParams();
  return <YearScreen initialYear={z.coerce.number().int().min(1000).max(9998).safeParse(year).data} />;
}
