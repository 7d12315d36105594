import { isWarningFine, type Offence } from './offence';

/** Both limits are inclusive. */
export interface FineRange {
  minCents: number;
  maxCents: number;
}

export interface OffenceFilter {
  fineRange: FineRange;
  isWarningFineOnly: boolean;
  requiresPoints: boolean;
  requiresDrivingBan: boolean;
}

/** The slider's positions, in cents. They are denser where most fines lie; the last is the catalogue's highest fine. */
export const FINE_STEPS_CENTS = [
  0, 10, 15, 20, 25, 30, 35, 40, 50, 55, 60, 70, 80, 100, 120, 150, 200, 250, 300, 400, 500, 700, 1000, 2000,
].map((euros) => euros * 100);

export const FULL_FINE_RANGE: FineRange = { minCents: 0, maxCents: FINE_STEPS_CENTS[FINE_STEPS_CENTS.length - 1] };

export const EMPTY_FILTER: OffenceFilter = {
  fineRange: FULL_FINE_RANGE,
  isWarningFineOnly: false,
  requiresPoints: false,
  requiresDrivingBan: false,
};

function isFullFineRange({ minCents, maxCents }: FineRange): boolean {
  return minCents <= FULL_FINE_RANGE.minCents && maxCents >= FULL_FINE_RANGE.maxCents;
}

export function isFilterActive(filter: OffenceFilter): boolean {
  return (
    !isFullFineRange(filter.fineRange) || filter.isWarningFineOnly || filter.requiresPoints || filter.requiresDrivingBan
  );
}

export function matchesFilter(offence: Offence, filter: OffenceFilter): boolean {
  return (
    offence.fineCents >= filter.fineRange.minCents &&
    offence.fineCents <= filter.fineRange.maxCents &&
    (!filter.isWarningFineOnly || isWarningFine(offence)) &&
    (!filter.requiresPoints || offence.points > 0) &&
    (!filter.requiresDrivingBan || offence.drivingBanMonths > 0)
  );
}

/** Reads "50", "112,50", "112.5", "1.000" or "50,- €" as cents. Returns null for anything else. */
export function parseFineCents(text: string): number | null {
  const match = text.replace(/\s|€|,-|euro?/gi, '').match(/^(\d{1,3}(?:\.\d{3})|\d{1,6})(?:[.,](\d{0,2}))?$/);
  if (!match) {
    return null;
  }
  const [, euros, cents = ''] = match;
  return Number(euros.replace('.', '')) * 100 + Number(cents.padEnd(2, '0'));
}

/** Returns the slider position of an amount, from 0 to 1. An amount between two steps lies between their positions. */
export function getFinePosition(cents: number): number {
  const upperIndex = FINE_STEPS_CENTS.findIndex((stepCents) => stepCents > cents);
  if (upperIndex < 0) {
    return 1;
  }
  const [lowerCents, upperCents] = FINE_STEPS_CENTS.slice(upperIndex - 1);
  return (upperIndex - 1 + (cents - lowerCents) / (upperCents - lowerCents)) / (FINE_STEPS_CENTS.length - 1);
}

/** Returns the step that is nearest to a slider position. */
export function getFineAtPosition(position: number): number {
  return FINE_STEPS_CENTS[Math.round(Math.min(1, Math.max(0, position)) * (FINE_STEPS_CENTS.length - 1))];
}

/** Moves one limit, at most as far as the other. */
export function moveFineLimit(range: FineRange, limit: keyof FineRange, cents: number): FineRange {
  return limit === 'minCents'
    ? { ...range, minCents: Math.min(cents, range.maxCents) }
    : { ...range, maxCents: Math.max(cents, range.minCents) };
}
