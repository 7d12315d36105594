import type { HeaderProblem } from '@/models/regions/pack-file';
import type { PackIndexEntry } from '@/models/regions/pack-index';
import { PACK_FORMAT_VERSION, type PackInfo } from '@/models/regions/pack-info';
import type { TimetableInfo } from '@/models/regions/timetable';

/** Holds only packs, which can be downloaded again and contain no personal data. */
export const PACK_DIRECTORY = 'regions';

/** Appended to the path of a file that failed its verification. */
export const CORRUPT_SUFFIX = '.corrupt';

export interface InstalledPack {
  id: string;
  path: string;
  sizeBytes: number;
  installedMs: number;
  /** Null if the file cannot be opened. */
  info: PackInfo | null;
  timetable: TimetableInfo | null;
  /** A pack with a problem is listed, so that it can be replaced or deleted, but not used. */
  problem: HeaderProblem | null;
}

/** An update gets a new path, so the installed file works until the new one is in place. */
export function getPackPath(id: string, installedMs: number): string {
  return `${PACK_DIRECTORY}/${id}.${installedMs}.sqlite`;
}

export function parsePackPath(path: string): Pick<InstalledPack, 'id' | 'installedMs'> | null {
  const match = /\/([a-z0-9-]+)\.(\d+)\.sqlite/.exec(path);
  return match && { id: match[1], installedMs: Number(match[2]) };
}

/** Returns the newest entry of each pack, preferring those in the format that this app reads. */
export function selectOffers(entries: PackIndexEntry[]): PackIndexEntry[] {
  const rankedEntries = [...entries].sort(
    (first, second) =>
      Number(isCompatible(second)) - Number(isCompatible(first)) ||
      Date.parse(second.version) - Date.parse(first.version),
  );
  return entries.filter((entry) => entry === rankedEntries.find(({ id }) => id === entry.id));
}

export function isCompatible(entry: PackIndexEntry): boolean {
  return entry.formatVersion === PACK_FORMAT_VERSION;
}

export function isUpdateFor(entry: PackIndexEntry, { id, info, problem }: InstalledPack): boolean {
  const isNewer = info === null || Date.parse(entry.version) > Date.parse(info.version);
  return entry.id === id && isCompatible(entry) && (isNewer || problem !== null);
}
