import { getBerlinOffsetMs, type Instant } from '@/lib/berlin-time';
import { formatCents, formatDate, formatMonthName, formatTime, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { de } from '@/translations/de';

import { type AllowanceLine, sumAmountCents } from './allowances/lines';
import { type AllowanceSchedule, getRuleSet } from './allowances/schemes';
import type { IsoMonth } from './date-range';
import type { ShiftPattern } from './pattern';
import { getWorkedRange, type Shift } from './shift';
import { isShiftOverdue } from './shift-times';
import type { ShiftType, ShiftTypeVersion } from './shift-type';
import type { MonthSummary } from './summary';
import type { TimeRange } from './time-range';

function hasKey<Table extends object>(table: Table, key: string): key is keyof Table & string {
  return Object.hasOwn(table, key);
}

/** Returns "132:05". */
export function formatHours(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** Returns "132:05 Std.". */
export function formatHoursWithUnit(minutes: number): string {
  return t('common.units.hours', { value: formatHours(minutes) });
}

/** Returns "+3:15", or "0:00" for none. */
export function formatOvertime(minutes: number): string {
  return `${minutes > 0 ? '+' : ''}${formatHours(minutes)}`;
}

/** Returns "21:00–06:00". */
export function formatTimeRange({ start, end }: TimeRange): string {
  return `${formatTime(start)}–${formatTime(end)}`;
}

/** Returns "Januar 2027". */
export function formatMonth(month: IsoMonth): string {
  return `${formatMonthName(Number(month.slice(5)))} ${month.slice(0, 4)}`;
}

export function getShiftName(shift: Shift): string {
  return shift.type?.name ?? t('shifts.kinds.off');
}

/** Returns how the shift departs from the pattern, or null if it does not. */
export function getDeviationLabel({ kind, absence }: Shift): string | null {
  if (absence) {
    return t(`shifts.absences.${absence}.name`);
  }
  return kind === 'swapped' || kind === 'extra' ? t(`shifts.kinds.${kind}`) : null;
}

/** Explains why the hours differ from the clock times. Returns null for a shift without a daylight saving change. */
export function getClockChangeLabel(shift: Shift): string | null {
  const range = getWorkedRange(shift);
  const hasChange = range && getBerlinOffsetMs(Date.parse(range.start)) !== getBerlinOffsetMs(Date.parse(range.end));
  return hasChange ? t('shifts.statement.clockChange') : null;
}

export function getCategoryLabel({ schemeKind, ruleName }: Pick<AllowanceLine, 'schemeKind' | 'ruleName'>): string {
  return schemeKind !== 'custom' && hasKey(de.shifts.categories, ruleName)
    ? t(`shifts.categories.${ruleName}`)
    : ruleName;
}

export function getCounterLabel(key: string): string {
  return hasKey(de.shifts.counterNames, key) ? t(`shifts.counterNames.${key}`) : key;
}

/** Returns "Nachtdienst · 21:00–06:00", "Urlaub" or "Frei". */
export function describeShift(shift: Shift): string {
  const range = getWorkedRange(shift);
  return shift.absence
    ? t(`shifts.absences.${shift.absence}.name`)
    : joinDetails(getShiftName(shift), range && formatTimeRange(range));
}

/** Returns "Nachtdienst · bis 06:00". */
export function describeRunningShift(shift: Shift, now: Instant): string {
  const endText = shift.plan && t('shifts.banner.until', { time: formatTime(shift.plan.end) });
  return joinDetails(getShiftName(shift), isShiftOverdue(shift, now) ? t('shifts.banner.overdue') : endText);
}

export function describeTypeVersion({ startTime, endTime, hasNightAllowance }: ShiftTypeVersion): string {
  return joinDetails(`${startTime}–${endTime}`, !hasNightAllowance && t('shifts.types.withoutNightAllowance'));
}

const DESCRIBED_CYCLE_DAYS = 8;

/** Returns "4 Tage · Spät, Früh+Nacht, Frei, Frei". */
export function describePattern({ cycle }: ShiftPattern, types: readonly ShiftType[]): string {
  const dayTexts = cycle
    .slice(0, DESCRIBED_CYCLE_DAYS)
    .map(
      (typeIds) =>
        typeIds.map((typeId) => types.find(({ id }) => id === typeId)?.shortName).join('+') || t('shifts.kinds.off'),
    );
  const ellipsis = cycle.length > DESCRIBED_CYCLE_DAYS ? ' …' : '';
  return joinDetails(t('shifts.absence.dayCount', { count: cycle.length }), dayTexts.join(', ') + ellipsis);
}

export function describeSchedule({ scheme }: AllowanceSchedule): string {
  const rateTexts = getRuleSet(scheme).rules.map(
    ({ name, centsPerHour }) =>
      `${getCategoryLabel({ schemeKind: scheme.kind, ruleName: name })}: ${formatCents(centsPerHour)}`,
  );
  return [t(`shifts.allowances.schemes.${scheme.kind}.name`), ...rateTexts].join('\n');
}

/** Names each month's share of one shift's `lines`. Returns null if they all lie in one month. */
export function describeMonthSplit(lines: readonly AllowanceLine[]): string | null {
  const shares = [...new Set(lines.map(({ month }) => month))].map((month) =>
    t('shifts.detail.monthShare', {
      amount: formatCents(sumAmountCents(lines.filter((line) => line.month === month))),
      month: formatMonthName(Number(month.slice(5))),
    }),
  );
  return shares.length > 1 ? t('shifts.detail.monthSplit', { shares: shares.join(', ') }) : null;
}

/** Returns what the user must know before relying on the month's totals. */
export function listMonthWarnings({ isBelowFederalThreshold, overlapDates }: MonthSummary): string[] {
  return [
    ...(isBelowFederalThreshold ? [t('shifts.totals.belowThreshold')] : []),
    ...(overlapDates.length > 0
      ? [t('shifts.totals.overlap', { dates: overlapDates.map(formatDate).join(', ') })]
      : []),
  ];
}
