import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildPack } from '../../tools/packs/build-pack';
import { encodeOsm } from '../../tools/packs/osm/encode-osm';
import { readSourceFiles, type SourcePaths } from '../../tools/packs/pack-sources';
import { encodeGtfs } from '../source-files/encode-gtfs';
import { encodeKilometrePoints } from '../source-files/encode-points';
import { encodePrecinctGml } from '../source-files/encode-precincts';
import { generateMunich } from './munich';
import { generateTown } from './town';
import { getKilometrePoints } from './town/motorway';
import { getPrecinctAreas } from './town/precincts';
import { generateTimetable } from './town/transit';

interface SourceFile {
  source: keyof SourcePaths;
  fileName: string;
  content: Uint8Array | string;
}

function generateHamburgFiles(): SourceFile[] {
  return [
    { source: 'osm', fileName: 'town.osm.pbf', content: encodeOsm(generateTown()) },
    { source: 'gtfs', fileName: 'timetable.zip', content: encodeGtfs(generateTimetable()) },
    { source: 'precincts', fileName: 'precincts.gml', content: encodePrecinctGml(getPrecinctAreas()) },
    { source: 'kilometrePoints', fileName: 'kilometres.geojson', content: encodeKilometrePoints(getKilometrePoints()) },
  ];
}

function generateMunichFiles(): SourceFile[] {
  return [{ source: 'osm', fileName: 'munich.osm.pbf', content: encodeOsm(generateMunich()) }];
}

const DEMO_PACKS = {
  // The fake network answers this URL with delays.
  'demo-hamburg': {
    name: 'Hamburg (Demo)',
    realtimeUrl: 'https://realtime.invalid/demo.pb',
    generateFiles: generateHamburgFiles,
  },
  'demo-munich': { name: 'München (Demo)', generateFiles: generateMunichFiles },
};

export type DemoPackId = keyof typeof DEMO_PACKS;
export const DEMO_PACK_IDS = Object.keys(DEMO_PACKS) as DemoPackId[];

/** Writes the region's source files to a temporary directory and runs the real importers and builder on them. */
export async function buildDemoPack(id: DemoPackId): Promise<Buffer> {
  const { generateFiles, ...options } = DEMO_PACKS[id];
  const directory = await mkdtemp(join(tmpdir(), `${id}-`));
  try {
    const paths: SourcePaths = {};
    for (const { source, fileName, content } of generateFiles()) {
      paths[source] = join(directory, fileName);
      await writeFile(join(directory, fileName), content);
    }
    return buildPack({ id, ...options, sources: await readSourceFiles(paths) });
  } finally {
    await rm(directory, { recursive: true });
  }
}
