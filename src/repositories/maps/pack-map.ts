import type { SqlReader } from '@/api/database';
import type { Bounds } from '@/models/maps/coordinates';
import { buildCellCondition } from '@/models/maps/grid';
import type { Poi, PoiKind } from '@/models/maps/poi';
import type { EncodedTile } from '@/models/maps/tile-encoding';

export const POI_GRID_LEVEL = 14;

export const PACK_MAP_SCHEMA = `
  CREATE TABLE map_tiles (
    grid_level INTEGER NOT NULL,
    cell INTEGER NOT NULL,
    names_json TEXT NOT NULL,
    content BLOB NOT NULL,
    PRIMARY KEY (grid_level, cell)
  ) STRICT;
  CREATE TABLE map_pois (
    kind TEXT NOT NULL,
    cell INTEGER NOT NULL,
    name TEXT NOT NULL,
    detail TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL
  ) STRICT;
  CREATE INDEX map_pois_by_cell ON map_pois (cell, kind);
`;

export interface TileRow extends EncodedTile {
  cell: number;
}

export function findTiles(pack: SqlReader, gridLevel: number, cells: readonly number[]): Promise<TileRow[]> {
  return pack.runQuery(
    `SELECT cell, names_json AS namesJson, content FROM map_tiles
     WHERE grid_level = ? AND cell IN (SELECT value FROM json_each(?))`,
    [gridLevel, JSON.stringify(cells)],
  );
}

/** Returns null for a pack without tiles at `gridLevel`. */
export async function findFullestCell(pack: SqlReader, gridLevel: number): Promise<number | null> {
  const rows = await pack.runQuery<{ cell: number }>(
    'SELECT cell FROM map_tiles WHERE grid_level = ? ORDER BY length(content) DESC LIMIT 1',
    [gridLevel],
  );
  return rows[0]?.cell ?? null;
}

export function findPois(pack: SqlReader, kind: PoiKind, bounds: Bounds): Promise<Poi[]> {
  return pack.runQuery(
    `SELECT kind, name, detail, lat, lng FROM map_pois
     WHERE ${buildCellCondition('cell', bounds, POI_GRID_LEVEL)}
       AND kind = ? AND lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?`,
    [kind, bounds.south, bounds.north, bounds.west, bounds.east],
  );
}
