import { ShiftCalendarScreen } from '@/components/shifts/calendar/shift-calendar-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function ShiftCalendarRoute() {
  return <ShiftCalendarScreen />;
}
