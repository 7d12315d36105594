import type { OpenPack } from '@/api/regions/open-pack';
import { type Coordinates, isInsideBounds } from '@/models/maps/coordinates';
import { readPathNetwork, readRoadGraph } from '@/repositories/navigation/pack-networks';

/** Wraps `read` so that it runs once for each pack. A failed read is tried again by the next call. */
function cacheByPack<Value>(read: (pack: OpenPack) => Promise<Value>): (pack: OpenPack) => Promise<Value> {
  const results = new WeakMap<OpenPack, Promise<Value>>();
  return (pack) => {
    const result = results.get(pack) ?? read(pack);
    results.set(pack, result);
    result.catch(() => results.delete(pack));
    return result;
  };
}

export const loadRoadGraph = cacheByPack((pack) => readRoadGraph(pack.database));
export const loadPathNetwork = cacheByPack((pack) => readPathNetwork(pack.database));

export function filterCoveringPacks(packs: readonly OpenPack[], ...positions: Coordinates[]): OpenPack[] {
  return packs.filter((pack) => positions.every((position) => isInsideBounds(position, pack.info.bounds)));
}
