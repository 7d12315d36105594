import { EdgeFlag, hasEdgeFlag } from '../network/street-network';
import { buildRoute } from './build-route';
import { findPath, type Path } from './find-path';
import type { Route, RouteDestination, RouteOrigin } from './route';
import { snapDestination, snapOrigin } from './snapping';
import type { RoadGraph } from './turn-graph';

/** Snaps both ends and searches. If the nearest roads are cut off, it uses the nearest connected ones. */
export function planPath({ network, turns }: RoadGraph, from: RouteOrigin, to: RouteDestination): Path | null {
  function findPathOnEdges(isEligible: (edge: number) => boolean): Path | null {
    const origins = snapOrigin(network, from, isEligible);
    const destinations = snapDestination(network, to, isEligible);
    return origins.length > 0 && destinations.length > 0 ? findPath(turns, origins, destinations) : null;
  }

  return findPathOnEdges(() => true) ?? findPathOnEdges((edge) => hasEdgeFlag(network, edge, EdgeFlag.connected));
}

/** Returns the quickest route by car, or null if there is none or an end is more than 1 km from any road. */
export function planRoute(graph: RoadGraph, from: RouteOrigin, to: RouteDestination): Route | null {
  const path = planPath(graph, from, to);
  return path === null ? null : buildRoute(graph.network, path, to);
}
