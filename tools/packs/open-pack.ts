import { existsSync } from 'node:fs';

import type { OpenPack } from '@/api/regions/open-pack';
import { readPackInfo } from '@/repositories/regions/pack-info';

import { type NodeConnection, openNodeConnection } from '../lib/node-database';

export interface NodePack extends OpenPack {
  database: NodeConnection;
}

/** Opens a pack from a file path or from the result of `buildPack`. */
export async function openPack(source: string | Buffer): Promise<NodePack> {
  const description = typeof source === 'string' ? `"${source}"` : 'The buffer';
  if (typeof source === 'string' && !existsSync(source)) {
    throw new Error(`Pack file ${description} does not exist`);
  }
  const database = openNodeConnection(source);
  try {
    return { info: await readPackInfo(database), database };
  } catch (error) {
    await database.close();
    throw new Error(`${description} is not a region pack: ${(error as Error).message}`, { cause: error });
  }
}
