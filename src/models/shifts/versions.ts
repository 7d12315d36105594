import type { IsoDate } from '@/lib/berlin-time';

/** A setting that applies from `validFrom` until the next version begins. */
export interface Version {
  validFrom: IsoDate;
}

/** The `validFrom` of a version that has no predecessor and covers all earlier days. */
export const EARLIEST_DATE: IsoDate = '0001-01-01';

/** Returns the version in force on `date`. `versions` must be sorted by `validFrom`. */
export function findVersion<T extends Version>(versions: readonly T[], date: IsoDate): T | undefined {
  return versions.findLast((version) => version.validFrom <= date);
}

/** Inserts `version` in date order, replacing one with the same `validFrom`. */
export function insertVersion<T extends Version>(versions: readonly T[], version: T): T[] {
  return [
    ...versions.filter(({ validFrom }) => validFrom < version.validFrom),
    version,
    ...versions.filter(({ validFrom }) => validFrom > version.validFrom),
  ];
}

/** Returns the default date for a new version: today, or the date of the latest version if that is still to come. */
export function getNextValidFrom(versions: readonly Version[], today: IsoDate): IsoDate {
  const latestValidFrom = versions.at(-1)?.validFrom ?? today;
  return latestValidFrom > today ? latestValidFrom : today;
}
