import type { Database } from 'better-sqlite3-multiple-ciphers';

import { getIndexTerms, type IndexTerm } from '@/models/addresses/matching/index-terms';
import { getNameWords } from '@/models/addresses/matching/indexed-name';
import type { AreaKind } from '@/models/addresses/search-feature';
import { WHOLE_PACK_AREA_ID } from '@/repositories/addresses/pack-schema';

import type { LocatedPoint, NamedPoint } from './address-data';
import type { LocalityIdLookup } from './locality-writer';
import { getCentroid } from './point-index';

export interface FeatureRecord extends NamedPoint {
  id: number;
  /** The points whose cities, postcodes and districts the feature lies in. */
  parts: LocatedPoint[];
  /** Further districts to find it by. */
  informalDistricts: string[];
}

interface Area {
  id: number;
  kind: AreaKind;
  name: string;
  features: FeatureRecord[];
}

/** The order in which ranking assigns words of the query to areas. */
const AREA_KINDS: AreaKind[] = ['city', 'postcode', 'district'];

function registerAreas(areas: Map<string, Area>, feature: FeatureRecord): number[] {
  return AREA_KINDS.flatMap((kind) => {
    const names = [
      ...feature.parts.map((part) => part[kind]),
      ...(kind === 'district' ? feature.informalDistricts : []),
    ];
    return [...new Set(names)].filter(Boolean).map((name) => {
      const key = `${kind}\n${name}\n${kind === 'district' ? feature.city : ''}`;
      const area = areas.get(key) ?? { id: WHOLE_PACK_AREA_ID + 1 + areas.size, kind, name, features: [] };
      areas.set(key, area);
      area.features.push(feature);
      return area.id;
    });
  });
}

/** Returns a function that gives the index terms of a name, and inserts their variants on first use. */
function createTermWriter(database: Database): (words: string) => IndexTerm[] {
  const insertVariant = database.prepare('INSERT OR IGNORE INTO term_variants VALUES (?, ?)');
  const termsByWords = new Map<string, IndexTerm[]>();
  return (words) => {
    const knownTerms = termsByWords.get(words);
    if (knownTerms !== undefined) {
      return knownTerms;
    }
    const terms = getIndexTerms(words);
    for (const { term, variants } of terms) {
      variants.forEach((variant) => insertVariant.run(variant, term));
    }
    termsByWords.set(words, terms);
    return terms;
  };
}

/** Writes the features, their areas, and the terms under which queries find both. */
export function writeNameIndex(database: Database, features: FeatureRecord[], getLocalityId: LocalityIdLookup): void {
  const insertFeature = database.prepare('INSERT INTO search_features VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const insertFeatureTerm = database.prepare('INSERT OR IGNORE INTO feature_terms VALUES (?, ?, ?, ?)');
  const writeTerms = createTermWriter(database);
  const areas = new Map<string, Area>();
  for (const feature of features) {
    const { id, category, lat, lng, name, street, houseNumber, lines } = feature;
    const words = getNameWords(name);
    const areaIds = registerAreas(areas, feature);
    insertFeature.run(
      id,
      category,
      words,
      JSON.stringify(areaIds),
      lat,
      lng,
      name,
      street,
      houseNumber,
      lines.join(', '),
      getLocalityId(feature),
    );
    for (const { longTerm } of writeTerms(words)) {
      for (const areaId of [WHOLE_PACK_AREA_ID, ...areaIds]) {
        insertFeatureTerm.run(areaId, category === 'street' ? 1 : 0, longTerm, id);
      }
    }
  }

  const insertArea = database.prepare('INSERT INTO search_areas VALUES (?, ?, ?, ?, ?)');
  const insertAreaTerm = database.prepare('INSERT OR IGNORE INTO area_terms VALUES (?, ?)');
  for (const area of areas.values()) {
    const words = getNameWords(area.name);
    const { lat, lng } = getCentroid(area.features);
    insertArea.run(area.id, area.kind, words, lat, lng);
    writeTerms(words).forEach(({ term }) => insertAreaTerm.run(term, area.id));
  }
}
