import type { SqlReader } from '@/api/database';
import type { TermLookup, TermPrefix } from '@/models/addresses/matching/index-terms';
import type { TokenMask } from '@/models/addresses/query/token-mask';
import type {
  AreaKind,
  FeatureAddress,
  Intersection,
  SearchArea,
  SearchFeature,
  StreetPoint,
} from '@/models/addresses/search-feature';
import type { Coordinates } from '@/models/maps/coordinates';
import { LOCALITY_COLUMNS, WHOLE_PACK_AREA_ID } from '@/repositories/addresses/pack-schema';

// Every range scan has a limit, so the work per keystroke does not grow with the size of the pack.
const TERMS_PER_VARIANT = 8;
const CORRECTIONS_PER_PHRASE = 6;
const AREAS_PER_PREFIX = 12;
const STREETS_PER_RANGE = 32;
const POIS_PER_RANGE = 6;
const NEAR_AREAS_PER_KIND = 2;

/** An area to search in, and the tokens of the query that name it. */
export interface SearchScope {
  areaId: number;
  mask: TokenMask;
}

export interface Vocabulary {
  /** Terms that may be what a misspelt phrase means. */
  corrections: TermPrefix[];
  areas: SearchArea[];
}

export interface NumberRequest {
  featureId: number;
  number: number | null;
}

/** Selects the rows whose `column` begins with `prefix`. U+FFFF sorts after every letter of a term. */
const buildPrefixCondition = (column: string, prefix: string) =>
  `${column} >= ${prefix} AND ${column} < ${prefix} || char(65535)`;

/** Orders by distance from the row of `origin`. A degree of longitude is about 0.63 degrees of latitude in Germany. */
const DISTANCE_ORDER = '(lat - origin_lat) * (lat - origin_lat) + (lng - origin_lng) * (lng - origin_lng) * 0.4';
const WITH_ORIGIN = 'WITH origin (origin_lat, origin_lng) AS (VALUES (?, ?))';

const buildNearAreaQuery = (kind: AreaKind) =>
  `SELECT * FROM (SELECT id FROM origin, search_areas WHERE kind = '${kind}'
   ORDER BY ${DISTANCE_ORDER} LIMIT ${NEAR_AREAS_PER_KIND})`;

const NEAR_AREAS_SQL = `${WITH_ORIGIN}
  ${buildNearAreaQuery('city')} UNION ALL ${buildNearAreaQuery('postcode')} UNION ALL ${buildNearAreaQuery('district')}`;

export async function findNearAreaIds(database: SqlReader, { lat, lng }: Coordinates): Promise<number[]> {
  const rows = await database.runQuery<{ id: number }>(NEAR_AREAS_SQL, [lat, lng]);
  return rows.map(({ id }) => id);
}

// Corrections rank by an equal variant of the spelling (sound variants sort before 'a'), then by an equal
// variant of the sound, then by the number of variants that begin alike.
const VOCABULARY_SQL = `
  ${WITH_ORIGIN},
  lookups AS MATERIALIZED (
    SELECT value ->> 'prefix' AS prefix, value ->> 'mask' AS mask, value -> 'variants' AS variants FROM json_each(?)
  ),
  similar AS (
    SELECT prefix, mask, term, row_number() OVER (
      PARTITION BY prefix ORDER BY max(found.variant = query_variant.value AND found.variant >= 'a') DESC,
        max(found.variant = query_variant.value) DESC, count(*) DESC
    ) AS rank
    FROM lookups CROSS JOIN json_each(variants) AS query_variant CROSS JOIN term_variants AS found
    WHERE (found.variant, term) IN (
      SELECT variant, term FROM term_variants
      WHERE ${buildPrefixCondition('variant', 'query_variant.value')} LIMIT ${TERMS_PER_VARIANT}
    ) AND NOT (${buildPrefixCondition('term', 'prefix')})
    GROUP BY prefix, term
  ),
  corrections AS MATERIALIZED (SELECT term, mask FROM similar WHERE rank <= ${CORRECTIONS_PER_PHRASE}),
  area_ids AS (
    SELECT search_areas.id FROM lookups JOIN search_areas ON search_areas.id IN (
      SELECT area_id FROM origin, area_terms JOIN search_areas ON id = area_id
      WHERE ${buildPrefixCondition('term', 'prefix')}
      ORDER BY kind = 'district', ${DISTANCE_ORDER} LIMIT ${AREAS_PER_PREFIX}
    )
    UNION SELECT area_id FROM corrections CROSS JOIN area_terms USING (term)
  )
  SELECT
    (SELECT json_group_array(json_object('prefix', term, 'mask', mask)) FROM corrections) AS corrections,
    (SELECT json_group_array(json_object('id', id, 'kind', kind, 'words', words))
     FROM area_ids CROSS JOIN search_areas USING (id)) AS areas`;

/** Finds the terms that the phrases of `lookups` may be misspellings of, and the areas that they may name. */
export async function findVocabulary(
  database: SqlReader,
  lookups: TermLookup[],
  { lat, lng }: Coordinates,
): Promise<Vocabulary> {
  const [row] = await database.runQuery<{ corrections: string; areas: string }>(VOCABULARY_SQL, [
    lat,
    lng,
    JSON.stringify(lookups),
  ]);
  return { corrections: JSON.parse(row.corrections), areas: JSON.parse(row.areas) };
}

const buildTermScan = (areaId: string | number, isStreet: 0 | 1) => `
  SELECT feature_id FROM feature_terms
  WHERE area_id = ${areaId} AND is_street = ${isStreet} AND ${buildPrefixCondition('term', 'prefix')}`;

/** The areas are scanned only if the whole pack has more than `limit` terms with the prefix; otherwise they add none. */
const buildFeatureIdQuery = (isStreet: 0 | 1, limit: number) => `
  SELECT id FROM prefixes CROSS JOIN search_features
  WHERE id IN (${buildTermScan(WHOLE_PACK_AREA_ID, isStreet)} LIMIT ${limit})
  UNION
  SELECT id FROM prefixes CROSS JOIN scopes CROSS JOIN search_features
  WHERE (${buildTermScan(WHOLE_PACK_AREA_ID, isStreet)} LIMIT 1 OFFSET ${limit}) IS NOT NULL
    AND prefixes.mask & scopes.mask = 0
    AND id IN (${buildTermScan('scopes.area_id', isStreet)} LIMIT ${limit})`;

const FEATURES_SQL = `
  WITH prefixes AS MATERIALIZED (SELECT value ->> 'prefix' AS prefix, value ->> 'mask' AS mask FROM json_each(?)),
  scopes AS MATERIALIZED (SELECT value ->> 'areaId' AS area_id, value ->> 'mask' AS mask FROM json_each(?)),
  ids AS (${buildFeatureIdQuery(1, STREETS_PER_RANGE)} UNION ${buildFeatureIdQuery(0, POIS_PER_RANGE)})
  SELECT json_group_array(
    json_object('id', id, 'category', category, 'words', words, 'areaIds', json(area_ids), 'lat', lat, 'lng', lng)
  ) AS features
  FROM ids CROSS JOIN search_features USING (id)`;

/** Finds the features with a term that begins with one of `prefixes`, in the whole pack and in each scope that other tokens name. */
export async function findFeatures(
  database: SqlReader,
  prefixes: TermPrefix[],
  scopes: SearchScope[],
): Promise<SearchFeature[]> {
  // One JSON value crosses the native boundary faster than a few hundred rows.
  const [row] = await database.runQuery<{ features: string }>(FEATURES_SQL, [
    JSON.stringify(prefixes),
    JSON.stringify(scopes),
  ]);
  return JSON.parse(row.features);
}

const buildNeighbourQuery = (comparison: string, order: string) => `(
  SELECT number FROM house_numbers
  WHERE feature_id = requests.feature_id AND number ${comparison} requests.number AND (number - requests.number) % 2 = 0
  ORDER BY number ${order} LIMIT 1
)`;

const FEATURE_ADDRESSES_SQL = `
  WITH requests AS MATERIALIZED (
    SELECT value ->> 'featureId' AS feature_id, value ->> 'number' AS number FROM json_each(?)
  )
  SELECT feature.id AS featureId, name, street, house_number AS houseNumber, lines,
    NULL AS number, '' AS suffix, lat, lng, ${LOCALITY_COLUMNS}
  FROM requests
  CROSS JOIN search_features AS feature ON feature.id = requests.feature_id
  CROSS JOIN localities ON localities.id = locality_id
  UNION ALL
  SELECT feature.id, name, name, address.house_number, '',
    found.number, suffix, address.lat, address.lng, ${LOCALITY_COLUMNS}
  FROM requests
  CROSS JOIN house_numbers AS found ON found.feature_id = requests.feature_id
    AND found.number IN (${buildNeighbourQuery('<=', 'DESC')}, ${buildNeighbourQuery('>=', 'ASC')})
  CROSS JOIN addresses AS address ON address.id = address_id
  CROSS JOIN search_features AS feature ON feature.id = requests.feature_id
  CROSS JOIN localities ON localities.id = address.locality_id`;

/** Returns each feature itself, and its addresses with the requested number or else the next ones on that side. */
export function findFeatureAddresses(database: SqlReader, requests: NumberRequest[]): Promise<FeatureAddress[]> {
  return database.runQuery<FeatureAddress>(FEATURE_ADDRESSES_SQL, [JSON.stringify(requests)]);
}

const STREET_POINTS_SQL = `
  SELECT street_id AS streetId, point.id AS featureId, point.category, point.words, point.name,
    iif(point.street = '', street.name, point.street) AS street, point.house_number AS houseNumber, point.lines,
    NULL AS number, '' AS suffix, point.lat, point.lng, ${LOCALITY_COLUMNS}
  FROM json_each(?) AS request
  CROSS JOIN street_points ON street_id = request.value
  CROSS JOIN search_features AS street ON street.id = street_id
  CROSS JOIN search_features AS point ON point.id = feature_id
  CROSS JOIN localities ON localities.id = point.locality_id`;

export function findStreetPoints(database: SqlReader, streetIds: number[]): Promise<StreetPoint[]> {
  return database.runQuery<StreetPoint>(STREET_POINTS_SQL, [JSON.stringify(streetIds)]);
}

const INTERSECTIONS_SQL = `
  SELECT feature_id AS featureId, street.name, crossing.name AS crossStreet, crossing.words AS crossWords,
    intersections.lat, intersections.lng, ${LOCALITY_COLUMNS}
  FROM json_each(?) AS request
  CROSS JOIN intersections ON feature_id = request.value
    AND (request.key < ? OR cross_feature_id IN (SELECT value FROM json_each(?)))
  CROSS JOIN search_features AS street ON street.id = feature_id
  CROSS JOIN search_features AS crossing ON crossing.id = cross_feature_id
  CROSS JOIN localities ON localities.id = intersections.locality_id`;

/** Returns all intersections of the first `leadingCount` streets, and those of the other streets with each other. */
export function findIntersections(database: SqlReader, streetIds: number[], leadingCount = 1): Promise<Intersection[]> {
  const ids = JSON.stringify(streetIds);
  return database.runQuery<Intersection>(INTERSECTIONS_SQL, [ids, leadingCount, ids]);
}
