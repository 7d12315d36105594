import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildPack } from '../../tools/packs/build-pack';
import { encodeOsm } from '../../tools/packs/osm/encode-osm';
import { readSourceFiles, type SourcePaths } from '../../tools/packs/pack-sources';
import { generateMunich } from './munich';
import { generateTown } from './town';

interface SourceFile {
  source: keyof SourcePaths;
  fileName: string;
  content: Uint8Array | string;
}

const DEMO_PACKS = {
  'demo-hamburg': {
    name: 'Hamburg (Demo)',
    generateFiles: (): SourceFile[] => [
      { source: 'osm', fileName: 'town.osm.pbf', content: encodeOsm(generateTown()) },
    ],
  },
  'demo-munich': {
    name: 'München (Demo)',
    generateFiles: (): SourceFile[] => [
      { source: 'osm', fileName: 'munich.osm.pbf', content: encodeOsm(generateMunich()) },
    ],
  },
};

export type DemoPackId = keyof typeof DEMO_PACKS;
export const DEMO_PACK_IDS = Object.keys(DEMO_PACKS) as DemoPackId[];

/** Writes the region's source files to a temporary directory and runs the real importers and builder on them. */
export async function buildDemoPack(id: DemoPackId): Promise<Buffer> {
  const { name, generateFiles } = DEMO_PACKS[id];
  const directory = await mkdtemp(join(tmpdir(), `${id}-`));
  try {
    const paths: SourcePaths = {};
    for (const { source, fileName, content } of generateFiles()) {
      paths[source] = join(directory, fileName);
      await writeFile(join(directory, fileName), content);
    }
    return buildPack({ id, name, sources: await readSourceFiles(paths) });
  } finally {
    await rm(directory, { recursive: true });
  }
}
