import type { Coordinates } from '@/models/maps/coordinates';

import { NodeTable } from './node-table';

export type OsmTags = Record<string, string | undefined>;

export interface OsmNode extends Coordinates {
  id: number;
  tags: OsmTags;
}

export interface OsmWay {
  id: number;
  nodeIds: number[];
  tags: OsmTags;
}

export interface OsmMember {
  type: 'node' | 'way' | 'relation';
  ref: number;
  role: string;
}

export interface OsmRelation {
  id: number;
  members: OsmMember[];
  tags: OsmTags;
}

/** Generated OSM content. `nodes` includes the untagged nodes of ways. */
export interface OsmElements {
  nodes: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
}

export interface OsmData {
  /** Only the nodes that have tags. */
  nodes: OsmNode[];
  /** All ways, including untagged members of relations. */
  ways: OsmWay[];
  relations: OsmRelation[];
  /** The day of the extract, if its header states one. */
  dataDate: string | null;
  /** Returns undefined for a node that the extract lacks. */
  getCoordinates(nodeId: number): Coordinates | undefined;
  getWay(wayId: number): OsmWay | undefined;
  /** Returns the positions of the nodes of `way`, without those that the extract lacks. */
  getWayCoordinates(way: OsmWay): Coordinates[];
}

/** `elements.nodes` holds the tagged nodes; `nodeTable` holds the positions of all nodes. */
export function indexOsmData(elements: OsmElements, nodeTable: NodeTable, dataDate: string | null): OsmData {
  const waysById = new Map(elements.ways.map((way) => [way.id, way]));
  const getCoordinates = nodeTable.createLookup();
  return {
    ...elements,
    dataDate,
    getCoordinates,
    getWay: (wayId) => waysById.get(wayId),
    getWayCoordinates: (way) => way.nodeIds.map(getCoordinates).filter((point) => point !== undefined),
  };
}

export function createOsmData({ nodes = [], ways = [], relations = [] }: Partial<OsmElements>): OsmData {
  const nodeTable = new NodeTable();
  for (const node of nodes) {
    nodeTable.addNode(node.id, node.lat, node.lng);
  }
  const taggedNodes = nodes.filter((node) => Object.keys(node.tags).length > 0);
  return indexOsmData({ nodes: taggedNodes, ways, relations }, nodeTable, null);
}
