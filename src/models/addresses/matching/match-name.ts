import { COSTS } from '@/models/addresses/matching/costs';
import { createIndexedName, type IndexedName } from '@/models/addresses/matching/indexed-name';
import { matchPhrase, type PhraseMatch } from '@/models/addresses/matching/match-phrase';
import type { SearchQuery, TokenSpan } from '@/models/addresses/query/parse-query';
import { doMasksOverlap, getRangeMask, hasIndex, type TokenMask } from '@/models/addresses/query/token-mask';
import { isGenericWord } from '@/models/addresses/query/vocabulary';

/** Bounds the work when a query and a name both repeat words; real names need fewer than 40 chains. */
const MAX_CHAIN_COUNT = 100;

/** Consecutive tokens of the query read as one name. */
export interface NameMatch extends TokenSpan {
  cost: number;
  isCorrected: boolean;
  letterCount: number;
}

export type NameMatcher = (nameWords: string) => NameMatch[];

interface PartialMatch extends NameMatch {
  wordMask: TokenMask;
  lastWord: number;
}

function findPhraseMatches(query: SearchQuery, name: IndexedName): PhraseMatch[] {
  const matches: PhraseMatch[] = [];
  for (const phrase of query.phrases) {
    for (let word = 0; word < name.words.length; word += 1) {
      const match = matchPhrase(phrase, name, word);
      if (match !== null) {
        matches.push(match);
      }
    }
  }
  return matches;
}

function appendPhrase(previous: PartialMatch | null, match: PhraseMatch): PartialMatch {
  const { phrase, firstWord, lastWord } = match;
  const orderCost = previous !== null && firstWord < previous.lastWord ? COSTS.wordOrder : 0;
  return {
    firstToken: previous?.firstToken ?? phrase.firstToken,
    lastToken: phrase.lastToken,
    mask: (previous?.mask ?? 0) | phrase.mask,
    wordMask: (previous?.wordMask ?? 0) | getRangeMask(firstWord, lastWord),
    lastWord,
    cost: (previous?.cost ?? 0) + match.cost + orderCost,
    isCorrected: match.isCorrected || (previous?.isCorrected ?? false),
    letterCount: (previous?.letterCount ?? 0) + phrase.text.length,
  };
}

function getOmittedWordCost(wordMask: TokenMask, index: number): number {
  if (wordMask >> index === 0) {
    return COSTS.omittedTrailingWord;
  }
  return doMasksOverlap(wordMask, getRangeMask(0, index)) ? COSTS.omittedInnerWord : COSTS.omittedLeadingWord;
}

/** Returns Infinity when only generic words match, as "Straße" alone identifies no "Osterstraße", and "B" no "B 26". */
function getOmissionCost(name: IndexedName, wordMask: TokenMask): number {
  if (wordMask === 1 && name.words[0].length === 1 && name.words.length > 1) {
    return Infinity;
  }
  let cost = 0;
  let hasDistinctiveMatch = false;
  let hasDistinctiveOmission = false;
  for (let index = 0; index < name.words.length; index += 1) {
    const isGeneric = isGenericWord(name.words[index]);
    if (hasIndex(wordMask, index)) {
      hasDistinctiveMatch ||= !isGeneric;
    } else if (isGeneric) {
      cost += COSTS.omittedGenericWord;
    } else {
      hasDistinctiveOmission = true;
      cost += getOmittedWordCost(wordMask, index);
    }
  }
  return hasDistinctiveMatch || !hasDistinctiveOmission || hasIndex(wordMask, 0) ? cost : Infinity;
}

/** Chains phrase matches over adjacent tokens, and keeps the cheapest chain for each span of tokens. */
function matchName(query: SearchQuery, name: IndexedName): NameMatch[] {
  const chains: PartialMatch[] = [];
  const addChain = (chain: PartialMatch) => {
    const index = chains.findIndex((other) => other.mask === chain.mask && other.wordMask === chain.wordMask);
    if (index < 0) {
      chains.push(chain);
    } else if (chain.cost < chains[index].cost) {
      chains[index] = chain;
    }
  };
  // Phrases are ordered by their first token, so every chain that a phrase can continue exists before it.
  for (const match of findPhraseMatches(query, name)) {
    const wordMask = getRangeMask(match.firstWord, match.lastWord);
    for (let index = chains.length - 1; index >= 0 && chains.length < MAX_CHAIN_COUNT; index -= 1) {
      const chain = chains[index];
      if (chain.lastToken + 1 === match.phrase.firstToken && !doMasksOverlap(chain.wordMask, wordMask)) {
        addChain(appendPhrase(chain, match));
      }
    }
    addChain(appendPhrase(null, match));
  }

  const cheapestByMask = new Map<TokenMask, NameMatch>();
  for (const chain of chains) {
    chain.cost += getOmissionCost(name, chain.wordMask);
    if (chain.cost < (cheapestByMask.get(chain.mask)?.cost ?? Infinity)) {
      cheapestByMask.set(chain.mask, chain);
    }
  }
  return [...cheapestByMask.values()];
}

/** Returns a function that lists the ways in which `query` can mean a name. It matches each distinct name once. */
export function createNameMatcher(query: SearchQuery): NameMatcher {
  const matchesByName = new Map<string, NameMatch[]>();
  return (nameWords) => {
    const matches = matchesByName.get(nameWords) ?? matchName(query, createIndexedName(nameWords));
    matchesByName.set(nameWords, matches);
    return matches;
  };
}
