import { COSTS, MAX_COST_ABOVE_BEST } from '@/models/addresses/matching/costs';
import { createCostEstimator } from '@/models/addresses/matching/estimate-cost';
import type { TermPrefix } from '@/models/addresses/matching/index-terms';
import { getNameWords } from '@/models/addresses/matching/indexed-name';
import { matchAreas } from '@/models/addresses/matching/interpret-query';
import { createNameMatcher } from '@/models/addresses/matching/match-name';
import { rankFeatures } from '@/models/addresses/matching/rank-results';
import { parseQuery } from '@/models/addresses/query/parse-query';
import type { SearchFeature } from '@/models/addresses/search-feature';

const HAMBURG_ID = 1;
const OTHER_CITY_ID = 2;

function createContext(text: string) {
  const query = parseQuery(text);
  const matchName = createNameMatcher(query);
  const areaMatches = matchAreas(query, matchName, [{ id: HAMBURG_ID, kind: 'city', words: 'hamburg' }]);
  return { query, matchName, areaMatches, origin: null };
}

function createStreet(name: string, areaId = HAMBURG_ID): SearchFeature {
  return { id: 1, category: 'street', words: getNameWords(name), areaIds: [areaId], lat: 53.5, lng: 10 };
}

function estimateCost(text: string, feature: SearchFeature, corrections: TermPrefix[] = []) {
  return createCostEstimator(createContext(text), corrections)(feature).cost;
}

describe('createCostEstimator', () => {
  it.each([
    ['osterstr 12 hamburg', 'Osterstraße'],
    ['maxbrauerallee 40', 'Max-Brauer-Allee'],
    ['bgm weichmann str', 'Bürgermeister-Weichmann-Straße'],
    ['steindamm 21 hinterhaus', 'Steindamm'],
  ])('estimates no cost for "%s" as %s', (text, name) => {
    expect(estimateCost(text, createStreet(name))).toBe(0);
  });

  it('estimates the cheapest correction for a misspelt word whose correction occurs in the name', () => {
    expect(estimateCost('maierweg', createStreet('Meyerweg'), [{ prefix: 'meyerweg', mask: 0b11 }])).toBe(
      COSTS.soundAlike,
    );
  });

  it('counts a typed city that the feature does not lie in', () => {
    const street = createStreet('Osterstraße', OTHER_CITY_ID);
    expect(estimateCost('osterstr 12 hamburg', street)).toBeGreaterThan(MAX_COST_ABOVE_BEST);
  });
});

describe('rankFeatures', () => {
  it('skips a namesake in another city when a street explains the whole query', () => {
    const expected = createStreet('Osterstraße');
    const features = [createStreet('Osterstraße', OTHER_CITY_ID), expected];
    const ranked = rankFeatures(createContext('osterstr 12 hamburg'), features, []);
    expect(ranked.map(({ feature }) => feature)).toEqual([expected]);
  });

  it('keeps the best street when no correction covers the typo in a long word', () => {
    const expected = createStreet('Wilhelmsburger Reichsstraße');
    const features = [createStreet('Alte Wilhelmsburger Reichsstraße'), expected];
    const ranked = rankFeatures(createContext('wilhelmsburgeer reichsstr 28'), features, []);
    expect(ranked[0].feature).toBe(expected);
  });

  it('keeps both streets of an intersection', () => {
    const features = [createStreet('Max-Brauer-Allee'), createStreet('Oweg')];
    expect(rankFeatures(createContext('max brauer allee oweg'), features, [])).toHaveLength(2);
  });
});
