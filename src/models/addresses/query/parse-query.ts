import type { HouseNumber } from '@/models/addresses/house-number';
import { getSoundKey } from '@/models/addresses/matching/sound-key';
import { getRangeMask, type TokenMask } from '@/models/addresses/query/token-mask';
import { type Token, tokenizeText } from '@/models/addresses/query/tokenize';
import { ALTERNATIVE_SPELLINGS, CONNECTOR_WORDS, DETAIL_WORDS, FLOOR_WORDS } from '@/models/addresses/query/vocabulary';

export const MAX_QUERY_LENGTH = 200;
/** Later tokens count as details. The limit keeps token masks within 31 bits. */
const MAX_TOKEN_COUNT = 20;
/** A phrase of this length takes no further token; longer names match as several phrases. */
const COMPLETE_PHRASE_LENGTH = 13;
const MAX_HOUSE_NUMBER_DIGITS = 4;
const PHRASE_BOUNDARY = /[,;/&+]/;
const CONNECTOR_SIGN = /[/&+]/;
const RANGE_SIGN = /^\s*[-–—]\s*$/;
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
  /** True when a street type follows without a space, so that the phrase is a whole word and no prefix. */
  isCompoundStem: boolean;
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
  /** The index after a connector such as "Ecke" or "/"; the token count while nothing follows it; null without one. */
  crossStreetStart: number | null;
}

function createSpan(firstToken: number, lastToken: number): TokenSpan {
  return { firstToken, lastToken, mask: getRangeMask(firstToken, lastToken) };
}

function canBeHouseNumber({ isNumber, text }: Token): boolean {
  return isNumber && text.length <= MAX_HOUSE_NUMBER_DIGITS;
}

/** Details follow a name and its house number. Only a floor, as in "Steindamm 3. OG", needs no house number before it. */
function findDetailStart(tokens: Token[]): number {
  const firstWord = tokens.findIndex(({ isNumber }) => !isNumber);
  const houseNumber = tokens.findIndex((token, index) => index > firstWord && canBeHouseNumber(token));
  const start = tokens.findIndex((token, index) => {
    const next = tokens.at(index + 1);
    if (houseNumber < 0 || index < houseNumber || next?.isCompoundSuffix) {
      return false;
    }
    const isFloor = token.isNumber && next !== undefined && FLOOR_WORDS.has(next.text);
    return isFloor ? index > houseNumber || next.separator.includes('.') : DETAIL_WORDS.has(token.text);
  });
  return start < 0 ? tokens.length : start;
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
  if (next !== undefined && canBeHouseNumber(next)) {
    const span = createSpan(index, index + 1);
    if (RANGE_SIGN.test(next.separator)) {
      return { ...plain, ...span, lastNumber: Number(next.text), label: `${number}-${next.text}` };
    }
    if (SUB_NUMBER_SIGN.test(next.separator)) {
      return { ...plain, ...span, suffix: `/${next.text}`, label: `${number}/${next.text}` };
    }
  }
  return { ...plain, ...createSpan(index, index), label: String(number) };
}

function findNumbers(tokens: Token[], detailStart: number): QueryNumber[] {
  return tokens
    .slice(0, detailStart)
    .flatMap((token, index) => (canBeHouseNumber(token) ? [readNumber(tokens, index)] : []));
}

function getMaxEditCount(text: string): number {
  if (text.length < 4 || /\d/.test(text)) {
    return 0;
  }
  return text.length < 9 ? 1 : 2;
}

function createPhrase(text: string, span: TokenSpan, isCompoundStem: boolean): Phrase {
  const maxEditCount = getMaxEditCount(text);
  return { ...span, text, isCompoundStem, maxEditCount, soundKey: maxEditCount > 0 ? getSoundKey(text) : '' };
}

/** Returns whether a sign or a connector word after a name stands before the token at `index`. */
function isPhraseBoundary(tokens: Token[], index: number): boolean {
  const isConnector = (position: number) => position > 0 && CONNECTOR_WORDS.has(tokens[position].text);
  return PHRASE_BOUNDARY.test(tokens[index].separator) || isConnector(index) || isConnector(index - 1);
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
      const isCompoundStem = tokens.at(last + 1)?.isCompoundSuffix ?? false;
      phrases.push(createPhrase(text, span, isCompoundStem));
      if (alternativeText !== text) {
        phrases.push(createPhrase(alternativeText, span, isCompoundStem));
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
    numbers: findNumbers(tokens, detailStart),
    detailStart,
    crossStreetStart: findCrossStreetStart(source, tokens),
  };
}
