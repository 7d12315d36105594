import type { Router } from '@/api/navigation/dependencies';
import type { OpenPack } from '@/api/regions/open-pack';
import { planRoute } from '@/models/navigation/routing/plan-route';

import { filterCoveringPacks, loadRoadGraph } from './pack-networks';

/** Routes on the first pack that covers both ends and connects them. A pack's graph is loaded at its first route. */
export function createPackRouter(packs: readonly OpenPack[]): Router {
  return {
    async calculateRoute(from, to) {
      for (const pack of filterCoveringPacks(packs, from, to)) {
        const graph = await loadRoadGraph(pack);
        const route = graph === null ? null : planRoute(graph, from, to);
        if (route !== null) return route;
      }
      return null;
    },
  };
}
