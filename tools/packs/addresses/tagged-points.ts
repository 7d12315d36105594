import { type Coordinates, getEnclosingBounds } from '@/models/maps/coordinates';

import type { OsmData, OsmRelation, OsmTags, OsmWay } from '../osm/osm-data';

export interface TaggedPoint extends Coordinates {
  /** Such as "way/42". */
  key: string;
  tags: OsmTags;
}

/** Returns the tag's value with single spaces, or an empty string. */
export function readTag(tags: OsmTags, key: string): string {
  return tags[key]?.normalize('NFC').replace(/\s+/g, ' ').trim() ?? '';
}

/** Returns undefined for each member way that the extract lacks. */
export function getMemberWays(osm: OsmData, relation: OsmRelation): (OsmWay | undefined)[] {
  return relation.members.filter(({ type }) => type === 'way').map(({ ref }) => osm.getWay(ref));
}

/** Returns the nodes, ways and multipolygons whose tags pass `isSelected`, each reduced to its centre. */
export function findTaggedPoints(osm: OsmData, isSelected: (tags: OsmTags) => boolean): TaggedPoint[] {
  const points: TaggedPoint[] = [];
  const addPoint = (key: string, tags: OsmTags, outline: Coordinates[]) => {
    if (outline.length > 0) {
      const { south, west, north, east } = getEnclosingBounds(outline);
      points.push({ key, tags, lat: (south + north) / 2, lng: (west + east) / 2 });
    }
  };
  for (const node of osm.nodes.filter(({ tags }) => isSelected(tags))) {
    addPoint(`node/${node.id}`, node.tags, [node]);
  }
  for (const way of osm.ways.filter(({ tags }) => isSelected(tags))) {
    addPoint(`way/${way.id}`, way.tags, osm.getWayCoordinates(way));
  }
  for (const relation of osm.relations.filter(({ tags }) => tags.type === 'multipolygon' && isSelected(tags))) {
    const outline = getMemberWays(osm, relation).flatMap((way) => (way ? osm.getWayCoordinates(way) : []));
    addPoint(`relation/${relation.id}`, relation.tags, outline);
  }
  return points;
}
