import { EdgeFlag, getEdge, type StreetNetwork } from '@/models/navigation/network/street-network';
import type { RoadGraph } from '@/models/navigation/routing/turn-graph';

import type { OsmData } from '../osm/osm-data';
import { CAR_RULES, PATH_RULES } from './access-rules';
import { buildNetwork } from './build-network';
import { buildTurnLists } from './build-turn-lists';
import { computeLandmarks } from './landmarks';
import { type SourceEdge, splitWays } from './split-ways';
import { findForbiddenSequences } from './turn-restrictions';

/** Returns the graph for cars with the OSM origin of each edge, or null if `osm` has no road. */
export function buildRoadGraph(osm: OsmData): (RoadGraph & { edges: SourceEdge[] }) | null {
  const { edges, nodeCount } = splitWays(osm, CAR_RULES);
  if (edges.length === 0) return null;
  const network = buildNetwork(edges, nodeCount);
  const turnLists = buildTurnLists(network, edges, findForbiddenSequences(osm.relations, edges, network));
  const { connectedStates, landmarkPotentials } = computeLandmarks(turnLists);
  for (const state of connectedStates) network.edgeFlags[getEdge(turnLists.stateArcs[state])] |= EdgeFlag.connected;
  return { network, turns: { ...turnLists, landmarkPotentials }, edges };
}

/** Returns the network for walking and cycling, or null if `osm` has no such way. */
export function buildPathNetwork(osm: OsmData): StreetNetwork | null {
  const { edges, nodeCount } = splitWays(osm, PATH_RULES);
  return edges.length === 0 ? null : buildNetwork(edges, nodeCount);
}
