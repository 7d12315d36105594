import type { IsoMonth } from '../date-range';
import type { SchemeKind } from './schemes';

/** The time paid under one rule at one rate within one month. */
export interface AllowanceLine {
  month: IsoMonth;
  schemeKind: SchemeKind;
  ruleName: string;
  centsPerHour: number;
  minutes: number;
  amountCents: number;
}

/** Identifies the rule and rate of a line, regardless of its month. */
export function getCategoryKey({ schemeKind, ruleName, centsPerHour }: AllowanceLine): string {
  return `${schemeKind}/${centsPerHour}/${ruleName}`;
}

export function sumAmountCents(lines: readonly AllowanceLine[]): number {
  return lines.reduce((sum, line) => sum + line.amountCents, 0);
}

function mergeLines(lines: readonly AllowanceLine[], getKey: (line: AllowanceLine) => string): AllowanceLine[] {
  const mergedLines = new Map<string, AllowanceLine>();
  for (const line of lines) {
    const key = getKey(line);
    const merged = mergedLines.get(key);
    if (merged) {
      merged.minutes += line.minutes;
      merged.amountCents += line.amountCents;
    } else {
      mergedLines.set(key, { ...line });
    }
  }
  return [...mergedLines.values()];
}

/** Each merged line keeps the month of its first part. */
export function mergeLinesByCategory(lines: readonly AllowanceLine[]): AllowanceLine[] {
  return mergeLines(lines, getCategoryKey);
}

export function mergeLinesByMonthAndCategory(lines: readonly AllowanceLine[]): AllowanceLine[] {
  return mergeLines(lines, (line) => `${line.month}/${getCategoryKey(line)}`);
}

/**
 * Sets `amountCents` on the lines of one shift. Their exact sum is rounded half up once; the lines are rounded down
 * and the missing cents go to those with the largest remainders, so that the lines always add up to that sum.
 */
export function priceLines(lines: readonly AllowanceLine[]): AllowanceLine[] {
  // Integer sixtieths of a cent avoid floating-point error.
  const getSixtieths = (line: AllowanceLine) => line.minutes * line.centsPerHour;
  const remainderSum = lines.reduce((sum, line) => sum + (getSixtieths(line) % 60), 0);
  const linesRoundedUp = [...lines]
    .sort((first, second) => (getSixtieths(second) % 60) - (getSixtieths(first) % 60))
    .slice(0, Math.round(remainderSum / 60));

  return lines.map((line) => ({
    ...line,
    amountCents: Math.floor(getSixtieths(line) / 60) + (linesRoundedUp.includes(line) ? 1 : 0),
  }));
}
