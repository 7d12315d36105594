import { addCalendarDays, fromBerlinTime, getBerlinDate, getBerlinTime, HOUR_MS } from '@/lib/berlin-time';

/** Returns the latest instant up to `nowMs` at which Berlin's clocks showed `time` ("HH:mm"). */
export function resolveOffenceTime(time: string, nowMs: number): string {
  const today = getBerlinDate(nowMs);
  const candidatesMs = [addCalendarDays(today, -1), today].flatMap((date) => {
    const firstMs = fromBerlinTime(date, time);
    const isRepeatedHour = getBerlinTime(firstMs + HOUR_MS) === getBerlinTime(firstMs);
    return isRepeatedHour ? [firstMs, firstMs + HOUR_MS] : [firstMs];
  });
  return new Date(Math.max(...candidatesMs.filter((candidateMs) => candidateMs <= nowMs))).toISOString();
}
