import { useLocalSearchParams } from 'expo-router';

import { ShiftDetailScreen } from '@/components/shifts/detail/shift-detail-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function ShiftDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ShiftDetailScreen shiftId={id} />;
}
