import { getBerlinDate, getBerlinTime, getIsoWeekday, type Instant, type IsoDate } from '@/lib/berlin-time';
import { t } from '@/lib/i18n';

/** Returns "1.234,5". */
export function formatDecimal(value: number, fractionDigits = 0): string {
  const [integerPart, fractionPart] = value.toFixed(fractionDigits).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, '.');
  return fractionPart ? `${groupedPart},${fractionPart}` : groupedPart;
}

/** Returns "15,00 €". */
export function formatCents(cents: number): string {
  return t('common.units.euros', { value: formatDecimal(cents / 100, 2) });
}

/** Returns "150 m" below one kilometre and "4,1 km" from there. */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  return roundedMeters < 1000
    ? t('common.units.meters', { value: roundedMeters })
    : t('common.units.kilometers', { value: formatDecimal(meters / 1000, meters < 100_000 ? 1 : 0) });
}

/** Returns "820 kB", "12,4 MB" or "1,2 GB". */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e9) {
    return t('common.units.gigabytes', { value: formatDecimal(byteCount / 1e9, 1) });
  }
  return byteCount >= 1e6
    ? t('common.units.megabytes', { value: formatDecimal(byteCount / 1e6, 1) })
    : t('common.units.kilobytes', { value: formatDecimal(Math.ceil(byteCount / 1e3)) });
}

/** Returns "7 Min. 30 Sek." below one hour and "1 Std. 5 Min." from there. A part that is zero is left out. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = hours > 0 ? 0 : totalSeconds % 60;
  const parts = [
    hours > 0 ? t('common.units.hours', { value: hours }) : '',
    minutes > 0 ? t('common.units.minutes', { value: minutes }) : '',
    seconds > 0 || totalSeconds === 0 ? t('common.units.seconds', { value: seconds }) : '',
  ];
  return parts.filter(Boolean).join(' ');
}

/** Returns "01:48" below one hour and "1:01:48" from there. */
export function formatStopwatch(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const parts = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60].map((part) => String(part).padStart(2, '0'));
  return (hours > 0 ? [hours, ...parts] : parts).join(':');
}

/** Returns "24.12.2026". */
export function formatDate(date: IsoDate): string {
  return date.split('-').reverse().join('.');
}

/** Returns "Do" or "Donnerstag" for the `isoWeekday` 4. */
export function formatWeekday(isoWeekday: number, width: 'short' | 'long' = 'short'): string {
  return t(`common.calendar.${width}Weekdays`, { returnObjects: true })[isoWeekday - 1];
}

/** Returns "Dezember" for the `month` 12. */
export function formatMonthName(month: number): string {
  return t('common.calendar.months', { returnObjects: true })[month - 1];
}

/** Returns "Do., 24.12.2026". */
export function formatDateWithWeekday(date: IsoDate): string {
  return `${formatWeekday(getIsoWeekday(date))}., ${formatDate(date)}`;
}

/** Returns "01:12" in Berlin time. For seconds, use `getBerlinTime`. */
export function formatTime(instant: Instant): string {
  return getBerlinTime(instant).slice(0, 5);
}

/** Returns "24.12.2026, 01:12 Uhr" in Berlin time. */
export function formatDateTime(instant: Instant): string {
  return `${formatDate(getBerlinDate(instant))}, ${t('common.units.clockTime', { value: formatTime(instant) })}`;
}

/** Joins the parts that are present with " · ". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
