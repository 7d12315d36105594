import { addCalendarDays, fromBerlinTime, getBerlinDate, getBerlinTime, HOUR_MS } from '@/lib/berlin-time';
import { formatTime } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { Operation } from '@/models/operations/operation';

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

/** Returns "Tatzeit 23:58", or an empty string. It names the previous day, to which a mistyped later time resolves. */
export function describeOffenceTime({ offenceAt, startedAt }: Pick<Operation, 'offenceAt' | 'startedAt'>): string {
  if (offenceAt === null) {
    return '';
  }
  const isPreviousDay = getBerlinDate(offenceAt) < getBerlinDate(startedAt);
  return t(`operations.offence.${isPreviousDay ? 'previousDayTimeValue' : 'timeValue'}`, {
    time: formatTime(offenceAt),
  });
}
