import { mkdir, readdir, rename, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { PACK_INDEX_FILE_NAME, type PackIndexEntry, packIndexSchema } from '@/models/regions/pack-index';

import { openPack } from './open-pack';

/** Replaces the file in one step, so that a web server never delivers half of it. */
export async function writeFileAtomically(path: string, content: Uint8Array | string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(`${path}.partial`, content);
  await rename(`${path}.partial`, path);
}

async function describePackFile(directory: string, fileName: string): Promise<PackIndexEntry> {
  const path = join(directory, fileName);
  const { info, database } = await openPack(path);
  const [header] = await database.runQuery<{ user_version: number }>('PRAGMA user_version');
  await database.close();
  return { ...info, formatVersion: header.user_version, fileName, sizeBytes: (await stat(path)).size };
}

/** Lists every .sqlite file of `directory` in its index.json. */
export async function writePackIndex(directory: string): Promise<void> {
  const fileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith('.sqlite')).sort();
  const packs = await Promise.all(fileNames.map((fileName) => describePackFile(directory, fileName)));
  const index = packIndexSchema.parse({ packs });
  await writeFileAtomically(join(directory, PACK_INDEX_FILE_NAME), JSON.stringify(index, null, 2));
}
