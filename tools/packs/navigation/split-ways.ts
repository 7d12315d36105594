import type { Coordinates } from '@/models/maps/coordinates';
import type { RoadLabel } from '@/models/navigation/network/street-network';

import type { OsmData, OsmTags } from '../osm/osm-data';
import type { AccessRules, WayProfile } from './access-rules';

/** The part of an OSM way between two junctions. */
export interface SourceEdge {
  wayId: number;
  startNodeId: number;
  endNodeId: number;
  startNode: number;
  endNode: number;
  coordinates: Coordinates[];
  profile: WayProfile;
  label: RoadLabel;
}

/** Smaller groups of edges without a link to the rest, such as a yard behind a locked gate, are dropped. */
const MIN_ISLAND_EDGE_COUNT = 100;
const MAX_SIGNPOST_NAME_COUNT = 2;

function readLabel(tags: OsmTags): RoadLabel {
  const splitValues = (value = '') => value.split(/\s*;\s*/).filter((part) => part !== '');
  return {
    name: tags.name ?? '',
    ref: splitValues(tags.ref ?? tags['destination:ref'])[0] ?? '',
    destination: splitValues(tags.destination).slice(0, MAX_SIGNPOST_NAME_COUNT).join(', '),
  };
}

interface NodeRun {
  nodeIds: number[];
  coordinates: Coordinates[];
}

/** Splits `nodeIds` at the nodes that the extract lacks. */
function findCompleteRuns(osm: OsmData, nodeIds: number[]): NodeRun[] {
  const runs: NodeRun[] = [{ nodeIds: [], coordinates: [] }];
  nodeIds.forEach((nodeId, index) => {
    const point = osm.getCoordinates(nodeId);
    if (point === undefined) {
      runs.push({ nodeIds: [], coordinates: [] });
    } else if (nodeId !== nodeIds[index - 1]) {
      runs[runs.length - 1].nodeIds.push(nodeId);
      runs[runs.length - 1].coordinates.push(point);
    }
  });
  return runs.filter((run) => run.nodeIds.length >= 2);
}

function removeSmallIslands(edges: SourceEdge[], nodeCount: number): SourceEdge[] {
  const parents = Uint32Array.from({ length: nodeCount }, (_, node) => node);
  function findRoot(startNode: number): number {
    let node = startNode;
    while (parents[node] !== node) {
      parents[node] = parents[parents[node]];
      node = parents[node];
    }
    return node;
  }
  for (const edge of edges) parents[findRoot(edge.startNode)] = findRoot(edge.endNode);

  const edgeCounts = new Uint32Array(nodeCount);
  for (const edge of edges) edgeCounts[findRoot(edge.startNode)] += 1;
  const largestEdgeCount = edgeCounts.reduce((largest, count) => Math.max(largest, count), 0);
  const minEdgeCount = Math.min(MIN_ISLAND_EDGE_COUNT, largestEdgeCount / 10);
  return edges.filter((edge) => edgeCounts[findRoot(edge.startNode)] >= minEdgeCount);
}

/** Returns the edges of the ways that `rules` accept, in way order. At a barrier, each edge ends in a node of its own. */
export function splitWays(osm: OsmData, rules: AccessRules): { edges: SourceEdge[]; nodeCount: number } {
  const blockedNodeIds = new Set(osm.nodes.filter(({ tags }) => rules.isNodeBlocked(tags)).map(({ id }) => id));
  const wayParts = osm.ways.flatMap((way) => {
    const profile = rules.getWayProfile(way.tags);
    if (profile === null) return [];
    const label = readLabel(way.tags);
    return findCompleteRuns(osm, way.nodeIds).map((run) => ({ wayId: way.id, profile, label, run }));
  });

  const visitedNodeIds = new Set<number>();
  const sharedNodeIds = new Set<number>();
  for (const { run } of wayParts) {
    for (const nodeId of run.nodeIds) (visitedNodeIds.has(nodeId) ? sharedNodeIds : visitedNodeIds).add(nodeId);
  }

  const nodesById = new Map<number, number>();
  let nodeCount = 0;
  function assignNode(nodeId: number): number {
    const node = nodesById.get(nodeId) ?? nodeCount++;
    if (!blockedNodeIds.has(nodeId)) nodesById.set(nodeId, node);
    return node;
  }

  const edges: SourceEdge[] = [];
  for (const { wayId, profile, label, run } of wayParts) {
    const { nodeIds } = run;
    let startIndex = 0;
    for (let index = 1; index < nodeIds.length; index += 1) {
      const endNodeId = nodeIds[index];
      if (index < nodeIds.length - 1 && !sharedNodeIds.has(endNodeId) && !blockedNodeIds.has(endNodeId)) continue;
      const startNodeId = nodeIds[startIndex];
      const coordinates = run.coordinates.slice(startIndex, index + 1);
      const [startNode, endNode] = [assignNode(startNodeId), assignNode(endNodeId)];
      edges.push({ wayId, profile, label, startNodeId, endNodeId, startNode, endNode, coordinates });
      startIndex = index;
    }
  }
  return { edges: removeSmallIslands(edges, nodeCount), nodeCount };
}
