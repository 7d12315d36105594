import type { FeatureClass } from '@/models/maps/base-tile';
import type { PoiKind } from '@/models/maps/poi';

import type { OsmTags } from '../osm/osm-data';

/** Rules in order of precedence: a class, a tag key, and the tag values that select the class. */
type Rules<Result> = [result: Result, key: string, values: string[]][];

const LINE_RULES: Rules<FeatureClass> = [
  ['motorway', 'highway', ['motorway']],
  ['ramp', 'highway', ['motorway_link']],
  ['primary', 'highway', ['trunk', 'primary']],
  ['secondary', 'highway', ['secondary', 'tertiary', 'trunk_link', 'primary_link']],
  ['street', 'highway', ['residential', 'unclassified', 'living_street', 'road', 'secondary_link', 'tertiary_link']],
  ['service', 'highway', ['service', 'pedestrian', 'busway']],
  ['path', 'highway', ['footway', 'cycleway', 'path', 'steps', 'track', 'bridleway']],
  ['rail', 'railway', ['rail', 'light_rail', 'subway']],
  ['waterway', 'waterway', ['river', 'canal', 'stream']],
];

const AREA_RULES: Rules<FeatureClass> = [
  ['water', 'natural', ['water']],
  ['water', 'waterway', ['riverbank', 'dock']],
  ['water', 'landuse', ['reservoir', 'basin']],
  ['forest', 'landuse', ['forest']],
  ['forest', 'natural', ['wood', 'scrub']],
  ['grass', 'leisure', ['park', 'golf_course', 'pitch', 'playground', 'sports_centre', 'stadium']],
  ['grass', 'landuse', ['grass', 'meadow', 'cemetery', 'allotments', 'recreation_ground', 'village_green']],
  ['grass', 'natural', ['grassland', 'heath', 'wetland']],
  ['site', 'landuse', ['industrial', 'railway']],
  ['site', 'amenity', ['hospital', 'school', 'university', 'parking']],
  ['site', 'aeroway', ['aerodrome']],
];

const POINT_RULES: Rules<FeatureClass> = [
  ['city', 'place', ['city', 'town']],
  ['district', 'place', ['suburb', 'village', 'quarter']],
  ['station', 'railway', ['station', 'halt']],
  ['stop', 'highway', ['bus_stop']],
  ['stop', 'railway', ['tram_stop']],
  ['stop', 'amenity', ['ferry_terminal']],
  ['hospital', 'amenity', ['hospital']],
  ['police', 'amenity', ['police']],
  ['fuel', 'amenity', ['fuel']],
  ['parking', 'amenity', ['parking']],
  ['parkName', 'leisure', ['park', 'sports_centre']],
  ['parkName', 'landuse', ['forest', 'cemetery', 'allotments', 'recreation_ground']],
  ['waterName', 'natural', ['water']],
];

const POI_RULES: Rules<PoiKind> = [
  ['transit', 'railway', ['station', 'halt', 'tram_stop']],
  ['transit', 'highway', ['bus_stop']],
  ['transit', 'amenity', ['ferry_terminal']],
  ['park', 'leisure', ['park']],
  ['parking', 'amenity', ['parking']],
  ['fuel', 'amenity', ['fuel']],
  ['hospital', 'amenity', ['hospital']],
];

const TUNNEL_ROAD_CLASSES: FeatureClass[] = ['motorway', 'ramp', 'primary', 'secondary', 'street'];

function applyRules<Result>(rules: Rules<Result>, tags: OsmTags): Result | null {
  return rules.find(([, key, values]) => values.includes(tags[key] ?? ''))?.[0] ?? null;
}

/** Parking that is private or part of the carriageway is of no use as a meeting point. */
function isMinorParking(tags: OsmTags): boolean {
  const isRestricted = ['private', 'no', 'permit'].includes(tags.access ?? '');
  return tags.amenity === 'parking' && (isRestricted || ['street_side', 'lane'].includes(tags.parking ?? ''));
}

export function classifyLine(tags: OsmTags): FeatureClass | null {
  const isClutter =
    tags.area === 'yes' ||
    tags.indoor === 'yes' ||
    ['sidewalk', 'crossing'].includes(tags.footway ?? tags.cycleway ?? '') ||
    ['driveway', 'parking_aisle', 'yard'].includes(tags.service ?? '');
  const lineClass = isClutter ? null : applyRules(LINE_RULES, tags);
  if (lineClass !== null && (tags.tunnel === 'yes' || tags.tunnel === 'culvert')) {
    return TUNNEL_ROAD_CLASSES.includes(lineClass) ? 'tunnel' : null;
  }
  return lineClass;
}

export function classifyArea(tags: OsmTags): FeatureClass | null {
  if (tags.location === 'underground' || tags.parking === 'underground') {
    return null;
  }
  return tags.building && tags.building !== 'no' ? 'building' : applyRules(AREA_RULES, tags);
}

/** Only fuel stations and parking get a symbol without a name. */
export function classifyPoint(tags: OsmTags): FeatureClass | null {
  const pointClass = isMinorParking(tags) ? null : applyRules(POINT_RULES, tags);
  return tags.name || pointClass === 'fuel' || pointClass === 'parking' ? pointClass : null;
}

export function classifyPoi(tags: OsmTags): PoiKind | null {
  return isMinorParking(tags) ? null : applyRules(POI_RULES, tags);
}
