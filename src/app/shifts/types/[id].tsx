import { useLocalSearchParams } from 'expo-router';

import { ShiftTypeScreen } from '@/components/shifts/types/shift-type-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function ShiftTypeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ShiftTypeScreen typeId={id} />;
}
