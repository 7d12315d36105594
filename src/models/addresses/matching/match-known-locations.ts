import type { AddressRef } from '@/models/addresses/address-ref';
import { expandHouseNumber } from '@/models/addresses/house-number';
import { getNameWords } from '@/models/addresses/matching/indexed-name';
import { createNameMatcher, type NameMatch } from '@/models/addresses/matching/match-name';
import { parseQuery, type SearchQuery } from '@/models/addresses/query/parse-query';
import { doMasksOverlap, hasIndex } from '@/models/addresses/query/token-mask';
import { CONNECTOR_WORDS, FILLER_WORDS } from '@/models/addresses/query/vocabulary';
import type { SearchDeviation } from '@/models/addresses/search-result';

/** Returns how a location differs from the query, or null if it does not match. */
export type LocationMatcher = (address: AddressRef, name?: string) => SearchDeviation[] | null;

function coversQuery({ tokens, detailMask }: SearchQuery, { kind }: AddressRef, matches: NameMatch[]): boolean {
  const mask = matches.reduce((union, match) => union | match.mask, detailMask);
  return tokens.every(
    ({ text }, index) =>
      hasIndex(mask, index) || FILLER_WORDS.has(text) || (kind === 'intersection' && CONNECTOR_WORDS.has(text)),
  );
}

/** Matches locations that no pack indexes, such as templates and recent locations. Every word of `text` must occur. */
export function createLocationMatcher(text: string): LocationMatcher {
  const query = parseQuery(text);
  const matchName = createNameMatcher(query);
  const matchAll = (names: string[]) => names.filter(Boolean).flatMap((name) => matchName(getNameWords(name)));
  return (address, name = '') => {
    const nameMatches = matchAll([name, address.label]);
    const matches = [...nameMatches, ...matchAll([address.postcode, address.district, address.city])];
    if (nameMatches.length === 0 || !coversQuery(query, address, matches)) {
      return null;
    }
    const isExact = coversQuery(
      query,
      address,
      matches.filter(({ isCorrected }) => !isCorrected),
    );
    return isExact ? [] : [{ kind: 'correctedName', text: query.source }];
  };
}

/** Returns the end of `text` from its first detail on, such as "3. OG links". */
export function findTrailingDetail(text: string): string {
  const { source, tokens, detailStart } = parseQuery(text);
  return detailStart < tokens.length ? source.slice(tokens[detailStart].start) : '';
}

/** An online geocoder answers with its best guess and does not say what it changed, so this works that out. */
export function findOnlineDeviations(text: string, address: AddressRef): SearchDeviation[] {
  const query = parseQuery(text);
  const street = createNameMatcher(query)(getNameWords(address.street || address.label))
    .sort((first, second) => first.cost - second.cost)
    .at(0);
  const typed = query.numbers.find(({ mask }) => !doMasksOverlap(mask, street?.mask ?? 0));
  const hasNumber = expandHouseNumber(address.houseNumber).some(
    ({ number, suffix }) => number === typed?.number && suffix === typed.suffix,
  );
  if (street === undefined || street.isCorrected) {
    return [{ kind: 'approximateMatch', text: query.source }];
  }
  return typed === undefined || hasNumber ? [] : [{ kind: 'missingHouseNumber', text: typed.label }];
}
