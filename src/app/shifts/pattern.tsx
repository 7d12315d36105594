import { PatternScreen } from '@/components/shifts/pattern/pattern-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function ShiftPatternRoute() {
  return <PatternScreen />;
}
