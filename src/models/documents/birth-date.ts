import type { IsoDate } from '@/lib/berlin-time';

const SEPARATED_DATE = /^(?<day>\d{1,2})[\s.,/-]+(?<month>\d{1,2})[\s.,/-]+(?<year>\d{4}|\d{2})$/;
const COMPACT_DATE = /^(?<day>\d{2})(?<month>\d{2})(?<year>\d{4}|\d{2})$/;
const ISO_DATE = /^(?<year>\d{4})-(?<month>\d{2})-(?<day>\d{2})$/;
const EARLIEST_BIRTH_DATE = '1900-01-01';

function isRealDate(date: IsoDate): boolean {
  const epochMs = Date.parse(date);
  return !Number.isNaN(epochMs) && new Date(epochMs).toISOString().startsWith(date);
}

/**
 * Reads "3.4.85", "03041985", "03/04/1985" or "1985-04-03". A two-digit year is the latest one up to `today`.
 * Returns null for other text, and for a date that does not exist or lies after `today`.
 */
export function parseBirthDate(text: string, today: IsoDate): IsoDate | null {
  const trimmedText = text.trim();
  const parts = (ISO_DATE.exec(trimmedText) ?? SEPARATED_DATE.exec(trimmedText) ?? COMPACT_DATE.exec(trimmedText))
    ?.groups;
  if (!parts) return null;
  const years = parts.year.length === 2 ? [`20${parts.year}`, `19${parts.year}`] : [parts.year];
  const candidates = years.map((year) => `${year}-${parts.month.padStart(2, '0')}-${parts.day.padStart(2, '0')}`);
  return candidates.find((date) => isRealDate(date) && date >= EARLIEST_BIRTH_DATE && date <= today) ?? null;
}
