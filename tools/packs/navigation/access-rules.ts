import { EdgeFlag, RoadClass } from '@/models/navigation/network/street-network';

import type { OsmTags } from '../osm/osm-data';

/** How one network treats an OSM way. */
export interface WayProfile {
  roadClass: number;
  speedKmh: number;
  flags: number;
  /** Multiplies the travel time in the route search, to keep through traffic on main roads. */
  costFactor: number;
}

export interface AccessRules {
  /** Returns null for a way that the network leaves out. */
  getWayProfile(tags: OsmTags): WayProfile | null;
  isNodeBlocked(tags: OsmTags): boolean;
}

interface HighwayDefaults {
  roadClass: number;
  /** The assumed speed limit of a way without a `maxspeed` tag. */
  limitKmh: number;
  costFactor: number;
}

const CAR_HIGHWAYS: Record<string, HighwayDefaults | undefined> = {
  motorway: { roadClass: RoadClass.motorway, limitKmh: 130, costFactor: 1 },
  trunk: { roadClass: RoadClass.trunk, limitKmh: 100, costFactor: 1 },
  primary: { roadClass: RoadClass.primary, limitKmh: 70, costFactor: 1 },
  secondary: { roadClass: RoadClass.secondary, limitKmh: 60, costFactor: 1.1 },
  tertiary: { roadClass: RoadClass.tertiary, limitKmh: 50, costFactor: 1.2 },
  unclassified: { roadClass: RoadClass.residential, limitKmh: 50, costFactor: 1.4 },
  residential: { roadClass: RoadClass.residential, limitKmh: 30, costFactor: 1.5 },
  road: { roadClass: RoadClass.residential, limitKmh: 30, costFactor: 1.5 },
  living_street: { roadClass: RoadClass.residential, limitKmh: 10, costFactor: 1.5 },
  service: { roadClass: RoadClass.service, limitKmh: 20, costFactor: 2 },
};

/** Ways that carry cars only where a tag says so. */
const CAR_BY_PERMISSION_HIGHWAYS = new Set(['track', 'pedestrian']);
const PATH_HIGHWAYS = new Set(['track', 'pedestrian', 'footway', 'path', 'cycleway', 'bridleway', 'steps', 'platform']);

const OPEN_ACCESS = new Set(['yes', 'designated', 'permissive']);
const LOCAL_ACCESS = new Set(['destination', 'delivery', 'customers']);
const LOCAL_ACCESS_COST_FACTOR = 4;

const CAR_PASSABLE_BARRIERS = new Set([
  'no',
  'gate',
  'lift_gate',
  'swing_gate',
  'sliding_gate',
  'entrance',
  'toll_booth',
  'border_control',
  'cattle_grid',
  'height_restrictor',
  'kerb',
]);

const IMPLICIT_LIMITS_KMH: Record<string, number | undefined> = {
  'DE:urban': 50,
  'DE:rural': 100,
  'DE:living_street': 10,
  'DE:zone30': 30,
  'DE:zone:30': 30,
  walk: 10,
};
const MAX_LIMIT_KMH = 130;
const MAX_LINK_LIMIT_KMH = 60;

/** The mean speed as a share of the limit; it accounts for traffic and signals. */
const MEAN_SPEED_RATIO = 0.85;

const CYCLING_SPEED_KMH = 20;
const STEPS_CYCLING_SPEED_KMH = 3;

/** The most specific tag decides. Of a list such as "agricultural;destination", the most open value counts. */
function getCarAccess(tags: OsmTags): 'open' | 'local' | 'closed' | 'untagged' {
  const values = (tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access)?.split(/\s*;\s*/);
  if (values === undefined || values.includes('unknown')) return 'untagged';
  if (values.some((value) => OPEN_ACCESS.has(value))) return 'open';
  return values.some((value) => LOCAL_ACCESS.has(value)) ? 'local' : 'closed';
}

function isRoundabout(tags: OsmTags): boolean {
  return tags.junction === 'roundabout' || tags.junction === 'circular';
}

/** Returns 0 for a road whose direction changes with the time of day. */
function getCarDirectionFlags(tags: OsmTags): number {
  const impliedValue = tags.highway === 'motorway' || isRoundabout(tags) ? 'yes' : 'no';
  const value = tags['oneway:motorcar'] ?? tags['oneway:motor_vehicle'] ?? tags.oneway ?? impliedValue;
  if (['yes', 'true', '1'].includes(value)) return EdgeFlag.forward;
  if (['-1', 'reverse'].includes(value)) return EdgeFlag.backward;
  return value === 'reversible' ? 0 : EdgeFlag.forward | EdgeFlag.backward;
}

function getStructureFlags(tags: OsmTags): number {
  const isTunnel = tags.tunnel !== undefined && tags.tunnel !== 'no' && tags.tunnel !== 'building_passage';
  const isBridge = tags.bridge !== undefined && tags.bridge !== 'no';
  return (
    (isTunnel ? EdgeFlag.tunnel : 0) |
    (isBridge ? EdgeFlag.bridge : 0) |
    (isRoundabout(tags) ? EdgeFlag.roundabout : 0) |
    (tags.highway?.endsWith('_link') ? EdgeFlag.link : 0)
  );
}

function getHighwayDefaults(highway: string): HighwayDefaults | undefined {
  return CAR_HIGHWAYS[highway.replace(/_link$/, '')];
}

function getLimitKmh({ maxspeed = '', highway = '' }: OsmTags, defaults: HighwayDefaults): number {
  const taggedKmh = IMPLICIT_LIMITS_KMH[maxspeed] ?? Number.parseInt(maxspeed, 10);
  if (taggedKmh >= 5) return Math.min(taggedKmh, MAX_LIMIT_KMH);
  return highway.endsWith('_link') ? Math.min(defaults.limitKmh, MAX_LINK_LIMIT_KMH) : defaults.limitKmh;
}

export const CAR_RULES: AccessRules = {
  getWayProfile(tags) {
    const { highway } = tags;
    if (highway === undefined || tags.area === 'yes') return null;
    const access = getCarAccess(tags);
    const hasCarPermission = access !== 'untagged' && (tags.motorcar ?? tags.motor_vehicle) !== undefined;
    const isPermittedPath = hasCarPermission && CAR_BY_PERMISSION_HIGHWAYS.has(highway);
    const defaults = getHighwayDefaults(isPermittedPath ? 'service' : highway);
    const directionFlags = getCarDirectionFlags(tags);
    if (defaults === undefined || access === 'closed' || directionFlags === 0) return null;
    return {
      roadClass: defaults.roadClass,
      speedKmh: Math.round(getLimitKmh(tags, defaults) * MEAN_SPEED_RATIO),
      flags: directionFlags | getStructureFlags(tags),
      costFactor: defaults.costFactor * (access === 'local' || isPermittedPath ? LOCAL_ACCESS_COST_FACTOR : 1),
    };
  },
  isNodeBlocked(tags) {
    if (tags.barrier === undefined) return false;
    const access = getCarAccess(tags);
    if (access === 'closed' || tags.locked === 'yes') return true;
    return access === 'untagged' && !CAR_PASSABLE_BARRIERS.has(tags.barrier);
  },
};

/** A fleeing person ignores one-way streets, bans and gates, so these rules leave out only motorways and the like. */
export const PATH_RULES: AccessRules = {
  getWayProfile(tags) {
    const { highway = '' } = tags;
    const roadClass = PATH_HIGHWAYS.has(highway) ? RoadClass.path : getHighwayDefaults(highway)?.roadClass;
    const isCarTunnel = tags.tunnel === 'yes' && tags.foot === 'no' && roadClass !== RoadClass.path;
    if (roadClass === undefined || roadClass === RoadClass.motorway || tags.motorroad === 'yes' || isCarTunnel) {
      return null;
    }
    return {
      roadClass,
      speedKmh: highway === 'steps' ? STEPS_CYCLING_SPEED_KMH : CYCLING_SPEED_KMH,
      flags: EdgeFlag.forward | EdgeFlag.backward | getStructureFlags(tags),
      costFactor: 1,
    };
  },
  isNodeBlocked: () => false,
};
