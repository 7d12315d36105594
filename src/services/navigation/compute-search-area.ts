import type { OpenPack } from '@/api/regions/open-pack';
import type { Bounds } from '@/models/maps/coordinates';
import type { ReachQuery } from '@/models/navigation/search-area/find-reach';
import { computeNetworkArea } from '@/models/navigation/search-area/network-area';
import { createCircleArea, type SearchArea } from '@/models/navigation/search-area/search-area';
import { findWaterFeatures } from '@/services/maps/base-map';

import { filterCoveringPacks, loadPathNetwork, loadRoadGraph } from './pack-networks';

/** Computes the area on the first of `packs` with a way near the centre, or else as a circle. */
export async function computeSearchArea(packs: readonly OpenPack[], query: ReachQuery): Promise<SearchArea> {
  for (const pack of filterCoveringPacks(packs, query.center)) {
    const network = query.mode === 'car' ? (await loadRoadGraph(pack))?.network : await loadPathNetwork(pack);
    if (!network) continue;
    const readWater = (bounds: Bounds) => findWaterFeatures(pack, bounds);
    const area = await computeNetworkArea({ network, bounds: pack.info.bounds, readWater }, query);
    if (area !== null) return area;
  }
  return createCircleArea(query);
}
