import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { AbsenceScreen } from '@/components/shifts/absence-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function AbsenceRoute() {
  const { date } = useLocalSearchParams();
  return <AbsenceScreen initialDate={z.iso.date().safeParse(date).data} />;
}
