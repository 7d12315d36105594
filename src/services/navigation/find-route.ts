import type { Route, RouteDestination, RouteOrigin } from '@/models/navigation/routing/route';
import { runOnlineLookup } from '@/services/online-lookup';

import type { NavigationContext } from './navigation-context';
import { filterCoveringPacks } from './pack-networks';
import { createPackRouter } from './pack-router';

export type RouteResult = { route: Route } | { failure: 'noPack' | 'noRoute' };

/** Asks the packs that cover both ends, or without one the online router. An unreadable pack counts as one without a route. */
export async function findRoute(
  { regions, onlineRouter }: NavigationContext,
  from: RouteOrigin,
  to: RouteDestination,
): Promise<RouteResult> {
  const packs = filterCoveringPacks(await regions.getOpenPacks().catch(() => []), from, to);
  const packRoute = await createPackRouter(packs)
    .calculateRoute(from, to)
    .catch(() => null);
  if (packRoute !== null) return { route: packRoute };
  if (packs.length > 0) return { failure: 'noRoute' };

  const result = onlineRouter === null ? null : await runOnlineLookup(() => onlineRouter.calculateRoute(from, to));
  return result?.isOffline === false && result.value !== null ? { route: result.value } : { failure: 'noPack' };
}
