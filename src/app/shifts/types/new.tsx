import { ShiftTypeScreen } from '@/components/shifts/types/shift-type-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function NewShiftTypeRoute() {
  return <ShiftTypeScreen typeId={null} />;
}
