import type { OffenceCatalogue } from '../catalogue';
import type { OffenceGroup } from '../offence';
import type { VariantOption } from '../variants';
import type { Lexicon, Term, Token } from './lexicon';

const TITLE_WEIGHT = 1;
const SYNONYM_WEIGHT = 0.9;
const COMPOUND_PART_WEIGHT = 0.7;
const ROAD_USER_TERM_WEIGHT = 0.8;
const WEAK_TERM_WEIGHT = 0.35;

export interface IndexedGroup {
  group: OffenceGroup;
  /** The terms of the title and of each synonym. */
  phrases: Term[][];
  /** How well each term describes the group, from 0 to 1. */
  termWeights: Map<Term, number>;
  /** The terms that ask for some of its offences: those of their options and signs. */
  variantTerms: Set<Term>;
}

export interface SearchIndex {
  catalogue: OffenceCatalogue;
  lexicon: Lexicon;
  groups: IndexedGroup[];
  groupsByTerm: Map<Term, IndexedGroup[]>;
  termsByOption: Map<VariantOption, Term[]>;
  /** The inverse document frequency of each term, over the groups. */
  termImportances: Map<Term, number>;
  /** The known words by their first letter, shortest first. */
  wordsByInitial: Map<string, string[]>;
}

/** "242", "242.1" and "242.2" are one term, since officers leave out the suffix. */
export function getSignTerm(signId: string): Term {
  return `sign:${parseInt(signId, 10)}`;
}

export function getPrimaryTerms(tokens: Token[]): Term[] {
  return [...new Set(tokens.map((token) => token.terms[0]))];
}

function appendValue<Value>(valuesByKey: Map<string, Value[]>, key: string, value: Value): void {
  const values = valuesByKey.get(key);
  if (values) {
    values.push(value);
  } else {
    valuesByKey.set(key, [value]);
  }
}

/** Returns the terms of a text, and for a text with compounds also the terms with these split up. */
function getPhrases(tokens: Token[], findCompoundTerms: (word: string) => Term[]): Term[][] {
  const splitTerms = tokens.flatMap(({ terms, plainWord }) => {
    const partTerms = plainWord === null ? [] : findCompoundTerms(plainWord);
    return partTerms.length > 0 ? partTerms : terms[0];
  });
  return splitTerms.length > tokens.length ? [getPrimaryTerms(tokens), splitTerms] : [getPrimaryTerms(tokens)];
}

function weighTerms(phraseTokens: Token[][], findCompoundTerms: (word: string) => Term[]): Map<Term, number> {
  const termWeights = new Map<Term, number>();
  const raiseWeight = (term: Term, weight: number) =>
    termWeights.set(term, Math.max(weight, termWeights.get(term) ?? 0));
  phraseTokens.forEach((tokens, phraseIndex) => {
    for (const { terms, plainWord } of tokens) {
      raiseWeight(terms[0], phraseIndex === 0 ? TITLE_WEIGHT : SYNONYM_WEIGHT);
      if (plainWord !== null) {
        findCompoundTerms(plainWord).forEach((term) => raiseWeight(term, COMPOUND_PART_WEIGHT));
      }
    }
  });
  return termWeights;
}

/** Indexes groups and options, not offences, which are four times as many. */
export function buildSearchIndex(catalogue: OffenceCatalogue, lexicon: Lexicon): SearchIndex {
  const tokensByGroup = catalogue.groups.map((group) =>
    [group.title, ...group.synonyms].map((text) => lexicon.addText(text)),
  );

  const termsByOption = new Map<VariantOption, Term[]>();
  for (const option of new Set(catalogue.offences.flatMap((offence) => offence.options))) {
    const terms = getPrimaryTerms(lexicon.addText(option.keywords ?? ''));
    termsByOption.set(
      option,
      terms.filter((term) => !lexicon.weakTerms.has(term)),
    );
  }

  new Set(tokensByGroup.flat(2).flatMap((token) => token.plainWord ?? [])).forEach((word) =>
    lexicon.addCompoundHead(word),
  );
  const compoundTermsByWord = new Map<string, Term[]>();
  function findCompoundTerms(word: string): Term[] {
    const terms =
      compoundTermsByWord.get(word) ?? lexicon.splitCompound(word).map((part) => lexicon.findTerms(part)[0]);
    compoundTermsByWord.set(word, terms);
    return terms;
  }

  const groupsByTerm = new Map<Term, IndexedGroup[]>();
  const groups = catalogue.groups.map((group, groupIndex) => {
    const options = new Set(group.offences.flatMap((offence) => offence.options));
    const signIds = new Set(group.offences.flatMap((offence) => offence.signIds));
    const indexedGroup: IndexedGroup = {
      group,
      phrases: tokensByGroup[groupIndex].flatMap((tokens) => getPhrases(tokens, findCompoundTerms)),
      termWeights: weighTerms(tokensByGroup[groupIndex], findCompoundTerms),
      variantTerms: new Set([
        ...[...options].flatMap((option) => termsByOption.get(option) ?? []),
        ...[...signIds].map(getSignTerm),
      ]),
    };
    new Set([...indexedGroup.termWeights.keys(), ...indexedGroup.variantTerms]).forEach((term) =>
      appendValue(groupsByTerm, term, indexedGroup),
    );
    return indexedGroup;
  });

  const termImportances = new Map<Term, number>();
  groupsByTerm.forEach(({ length: groupCount }, term) => {
    // The constant keeps a word that happens to occur once from outweighing the subject of the query.
    const importance = Math.log(1 + groups.length / (groupCount + 4));
    const weight = lexicon.weakTerms.has(term)
      ? WEAK_TERM_WEIGHT
      : lexicon.roadUserTerms.has(term)
        ? ROAD_USER_TERM_WEIGHT
        : 1;
    termImportances.set(term, importance * weight);
  });

  const wordsByInitial = new Map<string, string[]>();
  lexicon
    .getWords()
    .sort((first, second) => first.length - second.length)
    .forEach((word) => appendValue(wordsByInitial, word[0], word));

  return { catalogue, lexicon, groups, groupsByTerm, termsByOption, termImportances, wordsByInitial };
}
