import type { OfficialAddress } from './build-context';
import type { OsmData } from './osm/osm-data';
import { readOsmFile } from './osm/read-osm';

export interface PackSources {
  osm?: OsmData;
  officialAddresses?: OfficialAddress[];
}

export interface SourcePaths {
  osm?: string;
}

export async function readSourceFiles(paths: SourcePaths): Promise<PackSources> {
  return { osm: paths.osm === undefined ? undefined : await readOsmFile(paths.osm) };
}
