import type { FeatureClass } from '@/models/maps/base-tile';
import { fromLngLat, type LngLat, toLngLat } from '@/models/maps/geometry-encoding';
import { isInsideRings } from '@/models/maps/polygon';

import type { OsmData, OsmRelation, OsmTags } from '../osm/osm-data';
import { classifyArea, classifyLine, classifyPoi, classifyPoint } from './classify-tags';
import { joinWays } from './join-ways';
import { getPathCenter, getRingSizeMeters } from './path-geometry';

export interface SourceFeature {
  featureClass: FeatureClass;
  name: string;
  isOneWay: boolean;
  /** The closed rings of an area (outer ring first), one line, or one path of a single point. */
  paths: LngLat[][];
  /** For an area and its label, the side of a square of equal area; 0 otherwise. */
  sizeMeters: number;
}

/** A tagged node, or the centre of a tagged area. */
export interface TaggedPoint {
  tags: OsmTags;
  point: LngLat;
  sizeMeters: number;
}

interface Area {
  tags: OsmTags;
  rings: LngLat[][];
}

const isClosed = (nodeIds: number[]) => nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1);

function getPath(osm: OsmData, nodeIds: number[]): LngLat[] {
  return nodeIds
    .map(osm.getCoordinates)
    .filter((point) => point !== undefined)
    .map(toLngLat);
}

/** Closes the ring even where the extract lacks some of its nodes or ways. */
function getRing(osm: OsmData, nodeIds: number[]): LngLat[] {
  const path = getPath(osm, isClosed(nodeIds) ? nodeIds.slice(1) : nodeIds);
  return path.length < 3 ? [] : [...path, path[0]];
}

function getRelationAreas(osm: OsmData, { members, tags }: OsmRelation): Area[] {
  const getRings = (isInner: boolean) => {
    const ways = members.filter(({ type, role }) => type === 'way' && (role === 'inner') === isInner);
    const sequences = ways.map(({ ref }) => osm.getWay(ref)?.nodeIds).filter((nodeIds) => nodeIds !== undefined);
    return joinWays(sequences, false)
      .map((nodeIds) => getRing(osm, nodeIds))
      .filter((ring) => ring.length > 0);
  };
  const holes = getRings(true);
  return getRings(false).map((outer) => {
    const outline = [outer.map(fromLngLat)];
    return { tags, rings: [outer, ...holes.filter((hole) => isInsideRings(fromLngLat(hole[0]), outline))] };
  });
}

function* iterateAreas(osm: OsmData, isRelevant: (tags: OsmTags) => boolean): Generator<Area> {
  for (const { nodeIds, tags } of osm.ways) {
    const ring = isClosed(nodeIds) && isRelevant(tags) ? getRing(osm, nodeIds) : [];
    if (ring.length > 0) {
      yield { tags, rings: [ring] };
    }
  }
  for (const relation of osm.relations) {
    if (relation.tags.type === 'multipolygon' && isRelevant(relation.tags)) {
      yield* getRelationAreas(osm, relation);
    }
  }
}

export function collectTaggedPoints(osm: OsmData): TaggedPoint[] {
  const isRelevant = (tags: OsmTags) => classifyPoint(tags) !== null || classifyPoi(tags) !== null;
  return [
    ...osm.nodes
      .filter(({ tags }) => isRelevant(tags))
      .map((node) => ({ tags: node.tags, point: toLngLat(node), sizeMeters: 0 })),
    ...Array.from(iterateAreas(osm, isRelevant), ({ tags, rings: [outer] }) => ({
      tags,
      point: getPathCenter(outer),
      sizeMeters: getRingSizeMeters(outer),
    })),
  ];
}

function getLineName(featureClass: FeatureClass, tags: OsmTags): string {
  if (featureClass === 'motorway') {
    return tags.ref?.split(';')[0] ?? '';
  }
  return featureClass === 'rail' || featureClass === 'ramp' ? '' : (tags.name ?? '');
}

/** Joins the ways of each street, because a label needs a line that is longer than its text. */
function* iterateLines(osm: OsmData): Generator<SourceFeature> {
  const groups = new Map<
    string,
    { featureClass: FeatureClass; name: string; isOneWay: boolean; sequences: number[][] }
  >();
  for (const { nodeIds, tags } of osm.ways) {
    const featureClass = classifyLine(tags);
    if (featureClass !== null) {
      const name = getLineName(featureClass, tags);
      const isOneWay = featureClass !== 'path' && (tags.oneway === 'yes' || tags.oneway === '-1');
      const key = `${featureClass} ${isOneWay} ${name}`;
      const group = groups.get(key) ?? { featureClass, name, isOneWay, sequences: [] };
      group.sequences.push(tags.oneway === '-1' ? nodeIds.toReversed() : nodeIds);
      groups.set(key, group);
    }
  }
  for (const { sequences, ...properties } of groups.values()) {
    for (const path of joinWays(sequences, properties.isOneWay).map((nodeIds) => getPath(osm, nodeIds))) {
      if (path.length >= 2) {
        yield { ...properties, paths: [path], sizeMeters: 0 };
      }
    }
  }
}

export function* iterateFeatures(osm: OsmData, taggedPoints: TaggedPoint[]): Generator<SourceFeature> {
  for (const { tags, rings } of iterateAreas(osm, (areaTags) => classifyArea(areaTags) !== null)) {
    const featureClass = classifyArea(tags);
    if (featureClass !== null) {
      yield { featureClass, name: '', isOneWay: false, paths: rings, sizeMeters: getRingSizeMeters(rings[0]) };
    }
  }
  yield* iterateLines(osm);
  for (const { tags, point, sizeMeters } of taggedPoints) {
    const featureClass = classifyPoint(tags);
    if (featureClass !== null) {
      yield { featureClass, name: tags.name ?? '', isOneWay: false, paths: [[point]], sizeMeters };
    }
  }
}
