import { normalizeHouseNumber } from '@/models/addresses/house-number';
import { COSTS, findCheapest } from '@/models/addresses/matching/costs';
import type { QueryNumber, SearchQuery } from '@/models/addresses/query/parse-query';
import { getRangeMask } from '@/models/addresses/query/token-mask';
import { tokenizeText } from '@/models/addresses/query/tokenize';
import type { FeatureAddress } from '@/models/addresses/search-feature';

/** A neighbour further away than this says less about the position than the street does. */
const MAX_NEIGHBOUR_DIFFERENCE = 20;

export interface HouseNumberMatch {
  address: FeatureAddress;
  /** The tokens that stand for the house number. */
  number: QueryNumber;
  cost: number;
  /** True when the typed number does not exist. */
  isSubstitute: boolean;
}

/** Returns `typed` with the following tokens, if together they spell an unusual label such as "13 HH" or "43 Haus 2". */
function extendNumber({ tokens }: SearchQuery, typed: QueryNumber, label: string): QueryNumber | null {
  const labelTokens = /^\d+[a-z]?$/i.test(label) ? [] : tokenizeText(label);
  const lastToken = typed.firstToken + labelTokens.length - 1;
  const isSpelledOut =
    lastToken > typed.lastToken &&
    labelTokens.every(({ text }, index) => tokens.at(typed.firstToken + index)?.text === text);
  return isSpelledOut ? { ...typed, lastToken, mask: getRangeMask(typed.firstToken, lastToken) } : null;
}

function getMatchCost(typed: QueryNumber, { houseNumber }: FeatureAddress): number {
  if (normalizeHouseNumber(houseNumber) === typed.label) {
    return 0;
  }
  return typed.lastNumber === typed.number ? COSTS.coveringRange : COSTS.partOfRange;
}

/** Prefers the same number with another suffix, then the nearest neighbour, then the street itself. */
function getSubstituteCost(typed: QueryNumber, { number, suffix }: FeatureAddress): number {
  const suffixCost = suffix === '' ? 0 : COSTS.neighbourStep / 2;
  if (number === typed.number) {
    return COSTS.otherSuffix + suffixCost;
  }
  const difference = number === null ? MAX_NEIGHBOUR_DIFFERENCE + 1 : Math.abs(number - typed.number);
  return COSTS.missingNumber + difference * COSTS.neighbourStep + suffixCost;
}

/** Returns the addresses with the typed number, followed by its suffixes, or else the one best substitute. */
export function matchHouseNumber(
  query: SearchQuery,
  typed: QueryNumber,
  addresses: FeatureAddress[],
): HouseNumberMatch[] {
  const spelledOut = addresses.flatMap((address) => {
    const number = extendNumber(query, typed, address.houseNumber);
    return number ? [{ address, number, cost: 0, isSubstitute: false }] : [];
  });
  if (spelledOut.length > 0) {
    return spelledOut;
  }

  const sameNumber = addresses.filter(({ number }) => number === typed.number);
  if (sameNumber.some(({ suffix }) => suffix === typed.suffix)) {
    return sameNumber
      .filter(({ suffix }) => suffix === typed.suffix || typed.suffix === '')
      .map((address) => {
        const cost = address.suffix === typed.suffix ? getMatchCost(typed, address) : COSTS.otherSuffix;
        return { address, number: typed, cost, isSubstitute: false };
      });
  }

  const substitute = findCheapest(addresses.map((address) => ({ address, cost: getSubstituteCost(typed, address) })));
  return substitute ? [{ ...substitute, number: typed, isSubstitute: true }] : [];
}
