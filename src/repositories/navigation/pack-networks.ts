import type { SqlReader } from '@/api/database';
import { type ArrayBlobs, decodeStreetNetwork, decodeTurnGraph } from '@/models/navigation/network/network-format';
import type { NetworkKind, RoadLabel, StreetNetwork } from '@/models/navigation/network/street-network';
import type { RoadGraph } from '@/models/navigation/routing/turn-graph';

export const PACK_NETWORK_SCHEMA = `
  CREATE TABLE networks (kind TEXT PRIMARY KEY, labels_json TEXT NOT NULL) STRICT;
  CREATE TABLE network_arrays (
    kind TEXT NOT NULL REFERENCES networks (kind),
    name TEXT NOT NULL,
    data BLOB NOT NULL,
    PRIMARY KEY (kind, name)
  ) STRICT;
`;

async function readNetwork(pack: SqlReader, kind: NetworkKind) {
  const [row] = await pack.runQuery<{ labels_json: string }>('SELECT labels_json FROM networks WHERE kind = ?', [kind]);
  if (row === undefined) return null;
  const arrayRows = await pack.runQuery<{ name: string; data: Uint8Array }>(
    'SELECT name, data FROM network_arrays WHERE kind = ?',
    [kind],
  );
  const blobs: ArrayBlobs = Object.fromEntries(arrayRows.map(({ name, data }) => [name, data]));
  return { blobs, network: decodeStreetNetwork(blobs, JSON.parse(row.labels_json) as RoadLabel[]) };
}

/** Returns null if the pack has no road. */
export async function readRoadGraph(pack: SqlReader): Promise<RoadGraph | null> {
  const result = await readNetwork(pack, 'road');
  return result === null ? null : { network: result.network, turns: decodeTurnGraph(result.blobs) };
}

/** Returns null if the pack has no way for walking or cycling. */
export async function readPathNetwork(pack: SqlReader): Promise<StreetNetwork | null> {
  return (await readNetwork(pack, 'path'))?.network ?? null;
}
