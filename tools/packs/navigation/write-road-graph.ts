import { type ArrayBlobs, encodeArrays } from '@/models/navigation/network/network-format';
import type { NetworkKind, StreetNetwork } from '@/models/navigation/network/street-network';
import { PACK_NETWORK_SCHEMA } from '@/repositories/navigation/pack-networks';

import type { BuildContext } from '../build-context';
import { buildPathNetwork, buildRoadGraph } from './build-graphs';

export function writeRoadGraph({ database, osm }: BuildContext): void {
  database.exec(PACK_NETWORK_SCHEMA);

  function writeNetwork(kind: NetworkKind, { labels, edgeIndex, ...arrays }: StreetNetwork, extraBlobs: ArrayBlobs) {
    database.prepare('INSERT INTO networks VALUES (?, ?)').run(kind, JSON.stringify(labels));
    const blobs = { ...encodeArrays(arrays), edgeIndex: new Uint8Array(edgeIndex.data), ...extraBlobs };
    for (const [name, data] of Object.entries(blobs)) {
      database.prepare('INSERT INTO network_arrays VALUES (?, ?, ?)').run(kind, name, data);
    }
  }

  const roadGraph = buildRoadGraph(osm);
  if (roadGraph !== null) writeNetwork('road', roadGraph.network, encodeArrays(roadGraph.turns));
  const pathNetwork = buildPathNetwork(osm);
  if (pathNetwork !== null) writeNetwork('path', pathNetwork, {});
}
