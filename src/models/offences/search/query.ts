import type { IsoDate } from '@/lib/berlin-time';
import { normalizeText } from '@/lib/text/normalize-text';

import { type Citation, parseCitation } from './citations';
import { type Clause, parseClauses } from './clauses';
import { type Measures, parseMeasures } from './measures';
import { getSignTerm, type SearchIndex } from './search-index';

export interface ParsedQuery {
  /** A TBNR or its first digits. */
  codePrefix: string | null;
  citation: Citation | null;
  measures: Measures;
  clauses: Clause[];
}

/** Longer input is cut off. The search field accepts no more either. */
const MAX_QUERY_LENGTH = 200;

const CODE_ONLY = /^(?:tb-?nr\.?:? ?|tatbestand\w* )?(\d{1,6}|\d{3}[ .]\d{2,3})$/;
const FULL_CODE = /\b\d{6}\b/;
const SIGN =
  /(?:\b(verkehrszeichen|zeichen|schild|vkz|vz|z)\.? ?|(?<![\d,.]))(\d{3,4})(?:[.-]\d{1,2})?(?![\d,]| ?(?:k[mg]|kilo|statt|euro|€|m\b))/g;
/** Lower numbers without "Zeichen" are speeds. */
const MIN_BARE_SIGN_NUMBER = 201;
const SPEED_WORDS = /schnell|geschw|abstand|tempo|geblitzt|km|erlaubt/;

function parseSigns(index: SearchIndex, text: string): { clauses: Clause[]; text: string } {
  const clauses: Clause[] = [];
  const remainingText = text.replace(SIGN, (matchedText, marker: string | undefined, signNumber: string) => {
    const term = getSignTerm(signNumber);
    const isSpeed = Number(signNumber) < MIN_BARE_SIGN_NUMBER || (Number(signNumber) < 274 && SPEED_WORDS.test(text));
    if (!index.groupsByTerm.has(term) || (marker === undefined && isSpeed)) {
      return matchedText;
    }
    clauses.push({ terms: [term], confidence: 1 });
    return ' ';
  });
  return { clauses, text: remainingText };
}

/** Keeps the most confident of the clauses with the same first term, so that a repeated word counts once. */
function removeRepetitions(clauses: Clause[]): Clause[] {
  return [...clauses]
    .sort((first, second) => second.confidence - first.confidence)
    .filter((clause, index, sorted) => sorted.findIndex(({ terms }) => terms[0] === clause.terms[0]) === index);
}

const NEGATED_CONSEQUENCE = /\b(?:ohne|keine?n?|nicht|niemand(?:en)?) (?:behinder|gefahrd|unfall\b)\w*/g;

export function parseQuery(index: SearchIndex, query: string, today: IsoDate): ParsedQuery {
  const text = normalizeText(query.slice(0, MAX_QUERY_LENGTH));
  const codePrefix = text.match(CODE_ONLY)?.[1].replace(/\D/, '') ?? text.match(FULL_CODE)?.[0] ?? null;
  const cited = parseCitation(text.replace(FULL_CODE, ' ').replace(NEGATED_CONSEQUENCE, ' '));
  const signs = parseSigns(index, cited.text);
  const measured = parseMeasures(signs.text, today);
  const textClauses = CODE_ONLY.test(text) ? [] : parseClauses(index, measured.text);
  return {
    codePrefix,
    citation: cited.citation,
    measures: measured.measures,
    clauses: removeRepetitions([...signs.clauses, ...textClauses]),
  };
}
