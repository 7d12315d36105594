import { CountersScreen } from '@/components/shifts/counters-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function ShiftCountersRoute() {
  return <CountersScreen />;
}
