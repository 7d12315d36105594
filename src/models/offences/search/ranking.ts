import type { Offence, OffenceFrequency } from '../offence';
import { isInRange, type VariantOption } from '../variants';
import type { Clause } from './clauses';
import type { Term } from './lexicon';
import type { Measures } from './measures';
import { getSignTerm, type IndexedGroup, type SearchIndex } from './search-index';

export interface ScoredOffence {
  offence: Offence;
  score: number;
}

export const FREQUENCY_FACTORS: Record<OffenceFrequency, number> = { common: 1, occasional: 0.9, rare: 0.78 };

/** Applies to the second and later meanings of an ambiguous word. */
const ALTERNATIVE_WEIGHT = 0.85;
const VARIANT_WEIGHT = 0.9;
/** The share of a title or synonym's terms that is added when the query contains all of them. */
const PHRASE_BONUS = 0.5;
/** Within a phrase even weak words matter: "keine Rettungsgasse" is not "Rettungsgasse benutzt". */
const MIN_PHRASE_TERM_IMPORTANCE = 1.2;
const RANGE_BONUS = 2;
const RANGE_MISMATCH_FACTOR = 0.6;
const RARITY_PENALTY = 0.02;
/** Groups below this share of the best group's score are left out. */
const MIN_RELATIVE_SCORE = 0.45;

interface WeightedClause extends Clause {
  importance: number;
}

interface GroupMatch {
  indexedGroup: IndexedGroup;
  /** The score of the title and synonyms. */
  textScore: number;
  /** For each clause, what an offence gains when one of its options or signs satisfies it. */
  variantGains: number[];
  maxScore: number;
}

interface OptionMatch {
  /** Bit n is set when the option satisfies clause n. */
  clauseBits: number;
  bonus: number;
  factor: number;
  /** 0 when the query asks for the option. */
  rarity: number;
}

/** The bits of a 32-bit integer, less the sign. */
const MAX_CLAUSE_COUNT = 31;

function weighClauses(index: SearchIndex, clauses: Clause[]): WeightedClause[] {
  return clauses.slice(0, MAX_CLAUSE_COUNT).flatMap((clause) => {
    const terms = clause.terms.filter((term) => index.termImportances.has(term));
    const importance = (index.termImportances.get(terms[0]) ?? 0) * clause.confidence;
    return terms.length > 0 ? [{ ...clause, terms, importance }] : [];
  });
}

function scoreBestPhrase(index: SearchIndex, phrases: Term[][], confidencesByTerm: Map<Term, number>): number {
  let bestScore = 0;
  for (const phrase of phrases) {
    let matchedImportance = 0;
    let totalImportance = 0;
    for (const term of phrase) {
      const importance = Math.max(MIN_PHRASE_TERM_IMPORTANCE, index.termImportances.get(term) ?? 0);
      matchedImportance += importance * (confidencesByTerm.get(term) ?? 0);
      totalImportance += importance;
    }
    if (matchedImportance > 0) {
      bestScore = Math.max(bestScore, matchedImportance * (matchedImportance / totalImportance) ** 2);
    }
  }
  return bestScore * PHRASE_BONUS;
}

function matchGroup(indexedGroup: IndexedGroup, clauses: WeightedClause[]): GroupMatch {
  const match: GroupMatch = { indexedGroup, textScore: 0, variantGains: [], maxScore: 0 };
  for (const { terms, importance } of clauses) {
    let textWeight = 0;
    let variantWeight = 0;
    for (let termIndex = 0; termIndex < terms.length; termIndex += 1) {
      const weight = termIndex === 0 ? 1 : ALTERNATIVE_WEIGHT;
      textWeight = Math.max(textWeight, weight * (indexedGroup.termWeights.get(terms[termIndex]) ?? 0));
      if (variantWeight === 0 && indexedGroup.variantTerms.has(terms[termIndex])) {
        variantWeight = weight * VARIANT_WEIGHT;
      }
    }
    // A term of a synonym must still lift the offence that it asks for. A term of the title applies to all offences.
    const variantGain = importance * Math.max(variantWeight - textWeight, textWeight < 1 ? variantWeight * 0.1 : 0);
    match.textScore += importance * textWeight;
    match.variantGains.push(variantGain);
    match.maxScore += importance * textWeight + variantGain;
  }
  return match;
}

function dropWeakMatches(matches: GroupMatch[], minRelativeScore: number): GroupMatch[] {
  const getScore = (match: GroupMatch) => match.maxScore * FREQUENCY_FACTORS[match.indexedGroup.group.frequency];
  const minScore = Math.max(...matches.map(getScore)) * minRelativeScore;
  return matches.filter((match) => getScore(match) >= minScore);
}

function matchGroups(index: SearchIndex, clauses: WeightedClause[]): GroupMatch[] {
  const confidencesByTerm = new Map<Term, number>();
  for (const { terms, confidence } of [...clauses].reverse()) {
    terms.forEach((term, termIndex) =>
      confidencesByTerm.set(term, termIndex === 0 ? confidence : confidence * ALTERNATIVE_WEIGHT),
    );
  }
  // A group that shares only words such as "ohne" or "Auto" with the query is no candidate.
  const queryTerms = [...confidencesByTerm.keys()];
  const strongTerms = queryTerms.filter((term) => !index.lexicon.weakTerms.has(term));
  const candidates = new Set(
    (strongTerms.length > 0 ? strongTerms : queryTerms).flatMap((term) => index.groupsByTerm.get(term) ?? []),
  );

  const matches = dropWeakMatches(
    [...candidates].map((candidate) => matchGroup(candidate, clauses)),
    MIN_RELATIVE_SCORE,
  );
  for (const match of matches) {
    const phraseScore = scoreBestPhrase(index, match.indexedGroup.phrases, confidencesByTerm);
    match.textScore += phraseScore;
    match.maxScore += phraseScore;
  }
  return dropWeakMatches(matches, MIN_RELATIVE_SCORE);
}

function getClauseBits(clauses: Clause[], terms: Term[]): number {
  return clauses.reduce(
    (bits, clause, clauseIndex) =>
      clause.terms.some((term) => terms.includes(term)) ? bits | (1 << clauseIndex) : bits,
    0,
  );
}

function matchOption(option: VariantOption, clauseBits: number, measures: Measures): OptionMatch {
  const value = measures[option.dimension];
  if (value === undefined || option.range === undefined) {
    return { clauseBits, bonus: 0, factor: 1, rarity: clauseBits === 0 ? option.rarity : option.rarity / 10 };
  }
  return isInRange(value, option.range)
    ? { clauseBits, bonus: RANGE_BONUS + option.index / 100, factor: 1, rarity: 0 }
    : { clauseBits: 0, bonus: 0, factor: RANGE_MISMATCH_FACTOR, rarity: option.rarity };
}

/** Scores the offences of every group that matches. Returns one array for each group, in the order of its offences. */
export function scoreOffences(index: SearchIndex, queryClauses: Clause[], measures: Measures): ScoredOffence[][] {
  const clauses = weighClauses(index, queryClauses);
  const hasSignClause = clauses.some(({ terms }) => terms[0].startsWith('sign:'));
  const matchesByOption = new Map<VariantOption, OptionMatch>();

  function scoreOffence(offence: Offence, { textScore, variantGains }: GroupMatch): number {
    let clauseBits = hasSignClause ? getClauseBits(clauses, offence.signIds.map(getSignTerm)) : 0;
    let score = textScore;
    let factor = FREQUENCY_FACTORS[offence.group.frequency];
    for (const option of offence.options) {
      let match = matchesByOption.get(option);
      if (match === undefined) {
        match = matchOption(option, getClauseBits(clauses, index.termsByOption.get(option) ?? []), measures);
        matchesByOption.set(option, match);
      }
      clauseBits |= match.clauseBits;
      score += match.bonus;
      factor *= match.factor * (1 - match.rarity * RARITY_PENALTY);
    }
    for (let clauseIndex = 0; clauseBits >> clauseIndex > 0; clauseIndex += 1) {
      score += (clauseBits >> clauseIndex) & 1 ? variantGains[clauseIndex] : 0;
    }
    return score * factor;
  }

  return matchGroups(index, clauses).map((match) =>
    match.indexedGroup.group.offences
      .map((offence) => ({ offence, score: scoreOffence(offence, match) }))
      .filter(({ score }) => score > 0),
  );
}
