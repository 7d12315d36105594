import { ROAD_USER_THESAURUS, STOP_WORDS, THESAURUS, WEAK_THESAURUS } from '@/data/offences/thesaurus';

import { splitWords, stemWord } from './words';

/** What the search compares: a thesaurus entry, or the stem of a word that has none. */
export type Term = string;

interface Phrase {
  stems: string[];
  terms: Term[];
}

/** One word or thesaurus phrase of a text. */
export interface Token {
  /** The position of its first word. */
  wordIndex: number;
  /** Its possible meanings, the likeliest first. Empty for an unknown word. */
  terms: Term[];
  /** The word, when it is not in the thesaurus and so may be a compound. */
  plainWord: string | null;
}

const MIN_COMPOUND_PART_LENGTH = 3;
const MIN_NEW_HEAD_LENGTH = 4;
const LINKING_ELEMENTS = ['', 's', 'n', 'en'];

function addTerm(termsByKey: Map<string, Term[]>, key: string, term: Term): void {
  const terms = termsByKey.get(key) ?? [];
  termsByKey.set(key, terms.includes(term) ? terms : [...terms, term]);
}

/** The words that the search knows, and their meanings. */
export class Lexicon {
  readonly roadUserTerms = new Set<Term>();
  readonly weakTerms = new Set<Term>();
  private readonly stemsByStopWord = new Map(splitWords(STOP_WORDS).map((word) => [word, stemWord(word)]));
  private readonly termsByWord = new Map<string, Term[]>();
  private readonly termsByStem = new Map<string, Term[]>();
  private readonly phrasesByFirstStem = new Map<string, Phrase[]>();
  /** Holds every known word, including those that occur only in phrases. */
  private readonly stemsByWord = new Map<string, string>();

  constructor() {
    ROAD_USER_THESAURUS.forEach((entry) => this.roadUserTerms.add(this.addThesaurusEntry(entry)));
    THESAURUS.forEach((entry) => this.addThesaurusEntry(entry));
    WEAK_THESAURUS.forEach((entry) => this.weakTerms.add(this.addThesaurusEntry(entry)));
  }

  /** Adds the words of a catalogue text and returns its tokens. */
  addText(text: string): Token[] {
    const words = splitWords(text);
    for (const word of words) {
      if (!this.termsByWord.has(word) && !this.stemsByStopWord.has(word)) {
        const stem = this.addWord(word);
        const terms = this.termsByStem.get(stem) ?? [stem];
        this.termsByStem.set(stem, terms);
        this.termsByWord.set(word, terms);
      }
    }
    return this.tokenize(words);
  }

  /** Groups normalised `words` into tokens, longest phrase first, and drops the stop words. */
  tokenize(words: string[]): Token[] {
    const stems = words.map((word) => this.getStem(word));
    const tokens: Token[] = [];
    for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
      const word = words[wordIndex];
      const phrase = this.phrasesByFirstStem
        .get(stems[wordIndex])
        ?.find((candidate) => candidate.stems.every((stem, offset) => stem === stems[wordIndex + offset]));
      if (phrase) {
        tokens.push({ wordIndex, terms: phrase.terms, plainWord: null });
        wordIndex += phrase.stems.length - 1;
      } else if (!this.stemsByStopWord.has(word)) {
        const terms = this.findTerms(word);
        tokens.push({ wordIndex, terms, plainWord: terms[0]?.startsWith('#') ? null : word });
      }
    }
    return tokens;
  }

  findTerms(word: string): Term[] {
    return this.termsByWord.get(word) ?? this.termsByStem.get(this.getStem(word)) ?? [];
  }

  isKnownWord(word: string): boolean {
    return this.stemsByStopWord.has(word) || this.stemsByWord.has(word) || this.findTerms(word).length > 0;
  }

  /** Whether exactly this spelling occurs in the thesaurus or the catalogue. */
  hasSpelling(word: string): boolean {
    return this.termsByWord.has(word);
  }

  getWords(): string[] {
    return [...this.stemsByWord.keys()];
  }

  /** Splits `word` into two or three known words, as in "Kennzeichen|beleuchtung". Returns none if there is no split. */
  splitCompound(word: string, maxPartCount = 3): string[] {
    for (let index = word.length - MIN_COMPOUND_PART_LENGTH; index >= MIN_COMPOUND_PART_LENGTH; index -= 1) {
      const head = word.slice(0, index);
      if (!this.termsByWord.has(head) && !this.termsByStem.has(head)) {
        continue;
      }
      for (const link of LINKING_ELEMENTS) {
        const tail = word.slice(index + link.length);
        if (tail.length < MIN_COMPOUND_PART_LENGTH || !word.startsWith(link, index)) {
          continue;
        }
        const isKnownTail = this.termsByWord.has(tail) || this.termsByStem.has(tail);
        const tailParts = isKnownTail ? [tail] : maxPartCount > 2 ? this.splitCompound(tail, maxPartCount - 1) : [];
        if (tailParts.length > 0) {
          return [head, ...tailParts];
        }
      }
    }
    return [];
  }

  /** Makes the first part of a catalogue compound searchable when only its last part is known: "Wald" in "Waldweg". */
  addCompoundHead(word: string): void {
    if (this.splitCompound(word).length > 0) {
      return;
    }
    for (let index = MIN_NEW_HEAD_LENGTH; index <= word.length - MIN_COMPOUND_PART_LENGTH; index += 1) {
      if (this.termsByWord.has(word.slice(index))) {
        this.addText(word.slice(0, index));
        return;
      }
    }
  }

  private getStem(word: string): string {
    return this.stemsByWord.get(word) ?? this.stemsByStopWord.get(word) ?? stemWord(word);
  }

  private addWord(word: string): string {
    const stem = this.getStem(word);
    this.stemsByWord.set(word, stem);
    return stem;
  }

  private addThesaurusEntry(entry: string): Term {
    const expressions = entry.split(', ');
    const term = `#${expressions[0]}`;
    for (const words of expressions.map(splitWords)) {
      const stems = words.map((word) => this.addWord(word));
      if (words.length > 1) {
        this.addPhrase(stems, term);
      } else if (words[0].endsWith('er')) {
        // The stem of such a noun is often another word's: "Halter" and "halten", "Laster" and "Last".
        ['', 'n', 's'].forEach((ending) => addTerm(this.termsByWord, words[0] + ending, term));
      } else {
        addTerm(this.termsByWord, words[0], term);
        addTerm(this.termsByStem, stems[0], term);
      }
    }
    return term;
  }

  private addPhrase(stems: string[], term: Term): void {
    const phrases = [...(this.phrasesByFirstStem.get(stems[0]) ?? []), { stems, terms: [term] }];
    phrases.sort((first, second) => second.stems.length - first.stems.length);
    this.phrasesByFirstStem.set(stems[0], phrases);
  }
}
