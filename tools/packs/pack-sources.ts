import { readFile } from 'node:fs/promises';

import type { IsoDate } from '@/lib/berlin-time';
import type { KilometreMarker } from '@/models/regions/motorway';
import type { PackSourceKind } from '@/models/regions/pack-info';
import type { PrecinctArea } from '@/models/regions/precinct';

import type { OfficialAddress } from './build-context';
import type { OsmData } from './osm/osm-data';
import { readOsmFile } from './osm/read-osm';
import { type GtfsFeed, parseGtfs } from './sources/read-gtfs';
import { parseHamburgAddresses } from './sources/read-hamburg-addresses';
import { parseKilometreCsv, parseKilometreGeoJson } from './sources/read-kilometre-points';
import { parsePrecinctGml } from './sources/read-precincts';

/** A pack needs `osm` or `kilometrePoints`. */
export interface PackSources {
  osm?: OsmData;
  officialAddresses?: OfficialAddress[];
  precincts?: PrecinctArea[];
  kilometrePoints?: KilometreMarker[];
  timetable?: GtfsFeed;
  dataDates?: Partial<Record<PackSourceKind, IsoDate | null>>;
}

export interface SourcePaths {
  osm?: string;
  gtfs?: string;
  hamburgAddresses?: string;
  precincts?: string;
  /** GeoJSON, or CSV if the name ends in ".csv". */
  kilometrePoints?: string;
}

async function readText(path: string): Promise<string> {
  return new TextDecoder().decode(await readFile(path));
}

export async function readSourceFiles(
  paths: SourcePaths,
  reportProgress: (message: string) => void = () => {},
): Promise<PackSources> {
  async function readSource<Source>(path: string | undefined, read: (path: string) => Promise<Source>) {
    if (path === undefined) {
      return undefined;
    }
    reportProgress(`Reading ${path}`);
    try {
      return await read(path);
    } catch (error) {
      throw new Error(`Cannot read ${path}: ${(error as Error).message}`, { cause: error });
    }
  }

  // The small files come first, so that a mistake in them is reported at once.
  const precincts = await readSource(paths.precincts, async (path) => parsePrecinctGml(await readText(path)));
  const kilometrePoints = await readSource(paths.kilometrePoints, async (path) =>
    (/\.csv$/i.test(path) ? parseKilometreCsv : parseKilometreGeoJson)(await readText(path)),
  );
  const addresses = await readSource(paths.hamburgAddresses, async (path) =>
    parseHamburgAddresses(await readText(path)),
  );
  const timetable = await readSource(paths.gtfs, async (path) => parseGtfs(await readFile(path)));
  return {
    osm: await readSource(paths.osm, readOsmFile),
    officialAddresses: addresses?.records,
    precincts: precincts?.records,
    kilometrePoints: kilometrePoints?.records,
    timetable,
    dataDates: {
      officialAddresses: addresses?.dataDate,
      precincts: precincts?.dataDate,
      kilometrePoints: kilometrePoints?.dataDate,
    },
  };
}
