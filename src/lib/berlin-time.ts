// Europe/Berlin from the EU daylight saving rule (valid since 1996), because Hermes has no dependable time zone data.

/** A calendar day, "YYYY-MM-DD". */
export type IsoDate = string;

/** An ISO 8601 timestamp, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : new Date(instant).getTime();
}

/** Returns 01:00 UTC on the last Sunday of the month with the zero-based `monthIndex`. */
function getTransitionMs(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

export function getBerlinOffsetMs(instant: Instant): number {
  const epochMs = toEpochMs(instant);
  const year = new Date(epochMs).getUTCFullYear();
  const isSummerTime = epochMs >= getTransitionMs(year, 2) && epochMs < getTransitionMs(year, 9);
  return isSummerTime ? 2 * HOUR_MS : HOUR_MS;
}

function toBerlinTimestamp(instant: Instant): string {
  const epochMs = toEpochMs(instant);
  return new Date(epochMs + getBerlinOffsetMs(epochMs)).toISOString();
}

export function getBerlinDate(instant: Instant): IsoDate {
  return toBerlinTimestamp(instant).slice(0, 10);
}

/** Returns "HH:mm:ss". */
export function getBerlinTime(instant: Instant): string {
  return toBerlinTimestamp(instant).slice(11, 19);
}

/**
 * Returns the epoch milliseconds of a Berlin wall-clock `time` ("HH:mm" or "HH:mm:ss") on `date`.
 * A repeated time resolves to its first occurrence; a skipped time moves forward by one hour.
 */
export function fromBerlinTime(date: IsoDate, time: string): number {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  return wallClockMs - getBerlinOffsetMs(wallClockMs - 2 * HOUR_MS);
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay() || 7;
}
