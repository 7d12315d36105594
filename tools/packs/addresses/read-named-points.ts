import { groupBy } from '@/lib/group-by';
import { getNameKey, getNameWords } from '@/models/addresses/matching/indexed-name';
import type { FeatureCategory } from '@/models/addresses/search-feature';
import { getDistanceMeters } from '@/models/maps/coordinates';

import type { BuildContext } from '../build-context';
import type { OsmData, OsmTags } from '../osm/osm-data';
import { getMotorwayNames } from '../regions/carriageways';
import { type NamedPoint, UNKNOWN_LOCALITY } from './address-data';
import { readAddressTags } from './read-addresses';
import { findTaggedPoints, readTag } from './tagged-points';

/** The platforms of a stop, or the parts of a campus, share one name. */
const DUPLICATE_METERS = 250;

const ALIAS_KEYS = ['name:de', 'short_name', 'alt_name', 'loc_name', 'old_name'];

/** The first rule whose tag matches decides. */
const CATEGORY_RULES: [key: string, values: RegExp, category: FeatureCategory][] = [
  ['highway', /^bus_stop$/, 'stop'],
  ['railway', /^(station|halt|tram_stop)$/, 'stop'],
  ['amenity', /^(bus_station|ferry_terminal)$/, 'stop'],
  ['highway', /^(motorway_junction|services|rest_area)$/, 'junction'],
  ['amenity', /^(hospital|clinic)$/, 'hospital'],
  ['amenity', /^(school|kindergarten|college|university)$/, 'school'],
  ['amenity', /^police$/, 'police'],
  ['amenity', /^fuel$/, 'fuel'],
  ['amenity', /^parking$/, 'parking'],
  ['amenity', /^(restaurant|cafe|fast_food|bar|pub|biergarten|nightclub)$/, 'restaurant'],
  ['leisure', /^(park|garden|playground|nature_reserve)$/, 'park'],
  ['landuse', /^(cemetery|allotments)$/, 'park'],
  ['tourism', /^(hotel|hostel|guest_house|motel)$/, 'hotel'],
  ['shop', /./, 'shop'],
  [
    'amenity',
    /^(?!bench|post_box|vending_machine|recycling|waste_|telephone|charging_station|bicycle_|parking_)/,
    'other',
  ],
  ['tourism', /^(attraction|museum|zoo|camp_site|theme_park|viewpoint)$/, 'other'],
  ['leisure', /./, 'other'],
  ['office', /./, 'other'],
  ['historic', /^(castle|monument|city_gate|ruins)$/, 'other'],
  ['natural', /^(water|beach|peak)$/, 'other'],
  ['man_made', /^(bridge|tower|works)$/, 'other'],
  ['aeroway', /^(aerodrome|terminal)$/, 'other'],
  ['place', /^(city|town|village|borough|suburb|quarter|neighbourhood)$/, 'place'],
  ['place', /^(square|hamlet|isolated_dwelling|farm)$/, 'other'],
];

function getCategory(tags: OsmTags): FeatureCategory | undefined {
  return CATEGORY_RULES.find(([key, values]) => tags[key] !== undefined && values.test(tags[key]))?.[2];
}

function readAliases(tags: OsmTags, name: string): string[] {
  const aliases = ALIAS_KEYS.flatMap((key) => readTag(tags, key).split(';')).map((alias) => alias.trim());
  return [...new Set(aliases)].filter((alias) => !name.includes(alias));
}

/** Maps the key of each node of a motorway to its roads, such as "A5". */
function readMotorwayNodes(osm: OsmData): Map<string, string[]> {
  return new Map(
    osm.ways.flatMap((way) => {
      const roads = getMotorwayNames(way);
      return roads.length > 0 ? way.nodeIds.map((nodeId) => [`node/${nodeId}`, roads] as const) : [];
    }),
  );
}

function readOsmPoints({ osm }: BuildContext): NamedPoint[] {
  const roadsByNode = readMotorwayNodes(osm);
  return findTaggedPoints(osm, (tags) => (tags.name ?? tags.brand) !== undefined).flatMap((point) => {
    const category = getCategory(point.tags);
    const name = readTag(point.tags, 'name') || readTag(point.tags, 'brand');
    const lines = roadsByNode.get(point.key) ?? [];
    return category
      ? [{ ...readAddressTags(point), name, aliases: readAliases(point.tags, name), category, lines }]
      : [];
  });
}

/** Returns the stops of the timetable, then the stops and POIs of OSM that do not repeat one. */
export function readNamedPoints(context: BuildContext): NamedPoint[] {
  const stops = context.stops.map<NamedPoint>(({ name, lat, lng, lines }) => ({
    ...UNKNOWN_LOCALITY,
    name,
    lat,
    lng,
    lines,
    aliases: [],
    category: 'stop',
    street: '',
    houseNumber: '',
  }));
  const groups = groupBy(
    [...stops, ...readOsmPoints(context)],
    ({ category, name }) => `${category} ${getNameKey(getNameWords(name))}`,
  );
  return [...groups.values()].flatMap((group) =>
    group.filter(
      (point, index) => group.findIndex((other) => getDistanceMeters(point, other) < DUPLICATE_METERS) === index,
    ),
  );
}
