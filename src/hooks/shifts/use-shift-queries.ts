import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-app';
import { MINUTE_MS } from '@/lib/berlin-time';
import type { CalendarSettings } from '@/models/shifts/calendar';
import type { IsoMonth } from '@/models/shifts/date-range';
import { isRunning, type Shift } from '@/models/shifts/shift';
import type { CalendarMonth, ShiftDetail, YearSummary } from '@/services/shifts/calendar-queries';
import type { ShiftOperations } from '@/services/shifts/shift-operations';

export function useCalendarSettings(): UseQueryResult<CalendarSettings> {
  const { shifts } = useServices();
  return useQuery({ queryKey: ['shifts', 'settings'], queryFn: shifts.getSettings });
}

export function useCalendarMonth(month: IsoMonth): UseQueryResult<CalendarMonth> {
  const { shifts } = useServices();
  return useQuery({
    queryKey: ['shifts', 'month', month],
    queryFn: () => shifts.getMonth(month),
    placeholderData: keepPreviousData,
  });
}

export function useYearSummary(year: number): UseQueryResult<YearSummary> {
  const { shifts } = useServices();
  return useQuery({
    queryKey: ['shifts', 'year', year],
    queryFn: () => shifts.getYear(year),
    placeholderData: keepPreviousData,
  });
}

export function useShiftDetail(id: string): UseQueryResult<ShiftDetail | null> {
  const { shifts } = useServices();
  return useQuery({
    queryKey: ['shifts', 'detail', id],
    queryFn: () => shifts.getShiftDetail(id),
    placeholderData: keepPreviousData,
    // A form takes its initial values from the first result, which must not be an outdated one.
    gcTime: 0,
  });
}

export function useCurrentShift(): UseQueryResult<Shift | null> {
  const { shifts } = useServices();
  return useQuery({ queryKey: ['shifts', 'current'], queryFn: shifts.getCurrentShift, refetchInterval: MINUTE_MS });
}

export function useShiftOperations(shift: Shift): UseQueryResult<ShiftOperations> {
  const { shifts } = useServices();
  return useQuery({
    queryKey: ['shifts', 'operations', shift.id],
    queryFn: () => shifts.getShiftOperations(shift.id),
    // The distance of an active operation grows without a user action.
    refetchInterval: isRunning(shift) ? MINUTE_MS : false,
  });
}

export function useCounterNames(): UseQueryResult<string[]> {
  const { shifts } = useServices();
  return useQuery({ queryKey: ['shifts', 'counterNames'], queryFn: shifts.getCounterNames });
}

export function useIsShiftTypeUsed(id: string): UseQueryResult<boolean> {
  const { shifts } = useServices();
  return useQuery({ queryKey: ['shifts', 'isTypeUsed', id], queryFn: () => shifts.isShiftTypeUsed(id) });
}
