import { ShiftTypesScreen } from '@/components/shifts/types/shift-types-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function ShiftTypesRoute() {
  return <ShiftTypesScreen />;
}
