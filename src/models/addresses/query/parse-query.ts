import type { HouseNumber } from '@/models/addresses/house-number';
import { getSoundKey } from '@/models/addresses/matching/sound-key';
import { getRangeMask, type TokenMask } from '@/models/addresses/query/token-mask';
import { type Token, tokenizeText } from '@/models/addresses/query/tokenize';
import {
  ALTERNATIVE_SPELLINGS,
  CONNECTOR_WORDS,
  DETAIL_WORDS,
  DIRECTION_WORDS,
  FLOOR_WORDS,
  POSITION_WORDS,
} from '@/models/addresses/query/vocabulary';

export const MAX_QUERY_LENGTH = 200;
/** Later tokens count as details. The limit keeps token masks within 31 bits. */
const MAX_TOKEN_COUNT = 20;
/** A phrase of this length takes no further token; longer names match as several phrases. */
const COMPLETE_PHRASE_LENGTH = 13;
const MAX_HOUSE_NUMBER_DIGITS = 4;
const PHRASE_BOUNDARY = /[,;/&+]/;
const CONNECTOR_SIGN = /[/&+]/;
const RANGE_SIGN = /^\s*[-–—]\s*$/;
const RANGE_WORD = 'bis';
const ROMAN_NUMERAL = /^(i{1,3}|iv|vi{0,3})$/;
const SUB_NUMBER_SIGN = /^\s*\/\s*$/;

export interface TokenSpan {
  firstToken: number;
  lastToken: number;
  mask: TokenMask;
}

/** Consecutive tokens joined without spaces, so that split and joined compounds compare as equal. */
export interface Phrase extends TokenSpan {
  text: string;
  soundKey: string;
  maxEditCount: number;
  /** True when the phrase ends where a word ends, so that it is not the beginning of a longer one. */
  isWholeWord: boolean;
}

export interface QueryNumber extends TokenSpan, HouseNumber {
  /** The end of a typed range; equals `number` otherwise. */
  lastNumber: number;
  /** For display, such as "12c" or "20-24". */
  label: string;
}

export interface SearchQuery {
  source: string;
  tokens: Token[];
  phrases: Phrase[];
  /** The numbers that can be a house number. Which one is depends on the name, as in "Straße des 17. Juni 100". */
  numbers: QueryNumber[];
  /** The first token of details such as "3. OG links", or the token count. */
  detailStart: number;
  /** The tokens from `detailStart` on, and words such as "gegenüber" before it. */
  detailMask: TokenMask;
  /** The index after a connector such as "Ecke" or "/"; the token count while nothing follows it; null without one. */
  crossStreetStart: number | null;
}

function createSpan(firstToken: number, lastToken: number): TokenSpan {
  return { firstToken, lastToken, mask: getRangeMask(firstToken, lastToken) };
}

function canBeHouseNumber({ isNumber, text }: Token): boolean {
  return isNumber && text.length <= MAX_HOUSE_NUMBER_DIGITS;
}

/** Details follow a name and its house number. A floor, as in "Steindamm 3. OG", and a direction need no house number. */
function findDetailStart(tokens: Token[]): number {
  const firstWord = tokens.findIndex(({ isNumber }) => !isNumber);
  const houseNumber = tokens.findIndex((token, index) => index > firstWord && canBeHouseNumber(token));
  const start = tokens.findIndex((token, index) => {
    const next = tokens.at(index + 1);
    if (index <= firstWord || next?.isCompoundSuffix) {
      return false;
    }
    const followsHouseNumber = houseNumber >= 0 && index > houseNumber;
    if (next !== undefined && (canBeHouseNumber(token) || ROMAN_NUMERAL.test(token.text))) {
      const isOrdinal = next.separator.includes('.');
      return FLOOR_WORDS.has(next.text)
        ? followsHouseNumber || isOrdinal
        : followsHouseNumber && isOrdinal && DETAIL_WORDS.has(next.text);
    }
    return DIRECTION_WORDS.has(token.text) || (followsHouseNumber && DETAIL_WORDS.has(token.text));
  });
  return start < 0 ? tokens.length : start;
}

function findDetailMask(tokens: Token[], detailStart: number): TokenMask {
  return tokens.reduce(
    (mask, { text }, index) => (index >= detailStart || POSITION_WORDS.has(text) ? mask | (1 << index) : mask),
    0,
  );
}

function isLetterSuffix(token: Token | undefined): boolean {
  return token !== undefined && !token.isNumber && token.text.length === 1 && /^[\s-]*$/.test(token.separator);
}

function readNumber(tokens: Token[], index: number): QueryNumber {
  const number = Number(tokens[index].text);
  const next = tokens.at(index + 1);
  const plain = { number, lastNumber: number, suffix: '' };
  if (next !== undefined && isLetterSuffix(next)) {
    const endsLetterRange = isLetterSuffix(tokens[index + 2]) && RANGE_SIGN.test(tokens[index + 2].separator);
    return {
      ...plain,
      ...createSpan(index, index + (endsLetterRange ? 2 : 1)),
      suffix: next.text,
      label: number + next.text,
    };
  }
  const hasRangeWord = next?.text === RANGE_WORD;
  const span = createSpan(index, index + (hasRangeWord ? 2 : 1));
  const second = tokens.at(span.lastToken);
  if (second !== undefined && canBeHouseNumber(second)) {
    if (hasRangeWord || RANGE_SIGN.test(second.separator)) {
      return { ...plain, ...span, lastNumber: Number(second.text), label: `${number}-${second.text}` };
    }
    if (SUB_NUMBER_SIGN.test(second.separator)) {
      return { ...plain, ...span, suffix: `/${second.text}`, label: `${number}/${second.text}` };
    }
  }
  return { ...plain, ...createSpan(index, index), label: String(number) };
}

function findNumbers(tokens: Token[]): QueryNumber[] {
  return tokens.flatMap((token, index) => (canBeHouseNumber(token) ? [readNumber(tokens, index)] : []));
}

function getMaxEditCount(text: string): number {
  if (text.length < 4 || /\d/.test(text)) {
    return 0;
  }
  return text.length < 9 ? 1 : 2;
}

function createPhrase(text: string, span: TokenSpan, isWholeWord: boolean): Phrase {
  const maxEditCount = getMaxEditCount(text);
  return { ...span, text, isWholeWord, maxEditCount, soundKey: maxEditCount > 0 ? getSoundKey(text) : '' };
}

/** Returns whether a sign or a connector word after a name stands before the token at `index`. */
function isPhraseBoundary(tokens: Token[], index: number): boolean {
  const isConnector = (position: number) => position > 0 && CONNECTOR_WORDS.has(tokens[position].text);
  return PHRASE_BOUNDARY.test(tokens[index].separator) || isConnector(index) || isConnector(index - 1);
}

/** Returns whether a token is joined to a street type, as in "Oststraße", or is the letter of a code: "A5", "B 3". */
function isStem(tokens: Token[], index: number): boolean {
  const next = tokens.at(index + 1);
  const isCode = tokens[index].text.length === 1 && next?.isNumber && (index === 0 || next.separator === '');
  return Boolean(isCode || next?.isCompoundSuffix);
}

function findPhrases(tokens: Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (let first = 0; first < tokens.length; first += 1) {
    let text = '';
    let alternativeText = '';
    for (let last = first; last < tokens.length && text.length < COMPLETE_PHRASE_LENGTH; last += 1) {
      const token = tokens[last];
      if (last > first && isPhraseBoundary(tokens, last)) {
        break;
      }
      text += token.text;
      alternativeText += ALTERNATIVE_SPELLINGS.get(token.text) ?? token.literalText;
      const span = createSpan(first, last);
      const isWholeWord = isStem(tokens, last);
      phrases.push(createPhrase(text, span, isWholeWord));
      if (alternativeText !== text) {
        phrases.push(createPhrase(alternativeText, span, isWholeWord || ALTERNATIVE_SPELLINGS.has(token.text)));
      }
      // Numbers in names are matched on their own, so a phrase never has to continue past one that follows a word.
      if (token.isNumber && last > first) {
        break;
      }
    }
  }
  return phrases;
}

function findCrossStreetStart(source: string, tokens: Token[]): number | null {
  const separators = [...tokens.map(({ separator }) => separator), source.slice(tokens.at(-1)?.end)];
  const start = separators.findIndex((separator, index) => {
    const followsWord = index > 0 && !tokens[index - 1].isNumber;
    return (
      followsWord && (CONNECTOR_SIGN.test(separator) || (index > 1 && CONNECTOR_WORDS.has(tokens[index - 1].text)))
    );
  });
  return start < 0 ? null : start;
}

export function parseQuery(text: string): SearchQuery {
  const source = text.slice(0, MAX_QUERY_LENGTH).normalize('NFKC').replace(/\s+/g, ' ').trim();
  const tokens = tokenizeText(source).slice(0, MAX_TOKEN_COUNT);
  const detailStart = findDetailStart(tokens);
  return {
    source,
    tokens,
    phrases: findPhrases(tokens),
    numbers: findNumbers(tokens.slice(0, detailStart)),
    detailStart,
    detailMask: findDetailMask(tokens, detailStart),
    crossStreetStart: findCrossStreetStart(source, tokens),
  };
}
