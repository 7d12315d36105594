import type { Coordinates } from '@/models/maps/coordinates';

import type { OsmNode, OsmWay } from '../../tools/packs/osm/osm-data';

export type Tags = Record<string, string>;

/** Metres east and north of a region's origin. */
export type Point = readonly [east: number, north: number];

export interface OsmDraft {
  nodes: OsmNode[];
  ways: OsmWay[];
  addNode(point: Point, tags: Tags): void;
  addWay(points: readonly Point[], tags: Tags): void;
  addArea(ring: readonly Point[], tags: Tags): void;
}

/** Collects OSM elements. Ways that pass through the same point share its node, which connects them. */
export function createOsmDraft(projectPoint: (point: Point) => Coordinates): OsmDraft {
  const nodes: OsmNode[] = [];
  const ways: OsmWay[] = [];
  const nodesByPoint = new Map<string, OsmNode>();

  function getNode(point: Point): OsmNode {
    const key = `${Math.round(point[0] * 10)},${Math.round(point[1] * 10)}`;
    let node = nodesByPoint.get(key);
    if (!node) {
      node = { id: nodes.length + 1, ...projectPoint(point), tags: {} };
      nodes.push(node);
      nodesByPoint.set(key, node);
    }
    return node;
  }

  function addWay(points: readonly Point[], tags: Tags): void {
    ways.push({ id: ways.length + 1, nodeIds: points.map((point) => getNode(point).id), tags });
  }

  return {
    nodes,
    ways,
    addWay,
    addNode: (point, tags) => void Object.assign(getNode(point).tags, tags),
    addArea: (ring, tags) => addWay([...ring, ring[0]], tags),
  };
}
