import type { SqlReader } from '@/api/database';
import type { Bounds } from '@/models/maps/coordinates';
import { decodePaths } from '@/models/maps/geometry-encoding';
import type { PrecinctArea } from '@/models/regions/precinct';

export interface PrecinctBounds extends Bounds {
  id: string;
}

export function listPrecinctBounds(pack: SqlReader): Promise<PrecinctBounds[]> {
  return pack.runQuery('SELECT id, south, west, north, east FROM precincts');
}

export async function getPrecinctArea(pack: SqlReader, id: string): Promise<PrecinctArea> {
  const [row] = await pack.runQuery<{ rings: Uint8Array }>('SELECT rings FROM precincts WHERE id = ?', [id]);
  return { id, rings: decodePaths(row.rings) };
}
