import type { VariantDimension } from '../variants';
import { replaceNumberWords } from './number-words';

/** The values in a query, in the units of the dimensions. `bloodAlcohol` is in per mille. */
export type Measures = Partial<Record<VariantDimension | 'bloodAlcohol', number>>;

export interface ParsedMeasures {
  measures: Measures;
  /** The query without the values, and with the words that they imply. */
  text: string;
}

const NUMBER = String.raw`\d+(?:,\d+)?`;
const COMPARISON = String.raw`(?:(uber|mehr als|langer als|>)|(unter|weniger als|<))? ?`;
/** Moves "über 1 Sekunde" and "unter 5/10" off the limit. */
const COMPARISON_OFFSET = 0.01;
const PER_MILLE_PER_MILLIGRAM = 2;
const MIN_PER_MILLE_FOR_ALL_DRIVERS = 0.5;
const MIN_DRIVER_AGE = 14;
const ALCOHOL_BAN_AGE = 21;
const GENERAL_LIMITS = { urban: 50, rural: 100 };

interface Unit {
  pattern: string;
  /** Stores the value and returns the words that replace it in the query. */
  read(value: number, measures: Measures): string;
}

function createUnit(pattern: string, dimension: keyof Measures, factor: number, impliedWords = ''): Unit {
  return {
    pattern,
    read(value, measures) {
      measures[dimension] = value * factor;
      return impliedWords;
    },
  };
}

function createAlcoholUnit(pattern: string, factor: number, impliedWords: string): Unit {
  return {
    pattern,
    read(value, measures) {
      measures.bloodAlcohol = value * factor;
      return measures.bloodAlcohol < MIN_PER_MILLE_FOR_ALL_DRIVERS ? 'alkohol alkoholverbot' : impliedWords;
    },
  };
}

const UNITS: Unit[] = [
  createAlcoholUnit('‰|prom\\w*|bak', 1, 'alkohol promille'),
  createAlcoholUnit('mg(?: ?/ ?l)?|milligramm|aak', PER_MILLE_PER_MILLIGRAM, 'alkohol atemalkohol'),
  { pattern: 'ng(?: ?/ ?ml)?|nanogramm', read: () => 'thc ng' },
  createUnit('s|sek\\w*|sec', 'redPhase', 1),
  createUnit('min|minuten?', 'duration', 1),
  createUnit('h|std|stunden?', 'duration', 60),
  createUnit('wochen?', 'overdue', 12 / 52, 'wochen'),
  createUnit('mon|monat\\w*', 'overdue', 1),
  createUnit('%|proz\\w*', 'overload', 1),
  createUnit('zehntel|/ ?10', 'gap', 1, 'abstand'),
  { pattern: 'mm|millimeter', read: () => 'profil' },
  {
    pattern: 't|to|tonnen|tonner',
    read(value, measures) {
      measures.weightClass = value;
      return value > 3.5 ? 'lkw' : value.toFixed(1).replace('.', ',');
    },
  },
  {
    pattern: 'jahr\\w*',
    read(value, measures) {
      if (value < MIN_DRIVER_AGE) {
        measures.overdue = value * 12;
        return '';
      }
      return value < ALCOHOL_BAN_AGE ? `${Math.round(value)} junger` : '';
    },
  },
];
const UNIT_PATTERNS = UNITS.map(
  ({ pattern }) => new RegExp(`${COMPARISON}(${NUMBER})[ -]?(?:${pattern})(?![a-z0-9])`, 'g'),
);

const SPEED_UNIT = String.raw`(?: ?(?:km ?/ ?h|kmh|km|stundenkilometer|sachen)\b)`;
const SPEED_CONTEXT =
  /schnell|geschw|tempo|\bras|gerast|geblitzt|gelasert|gemessen|km ?\/?h|statt|erlaubt|zu ?viel|druber|orts\b|\b[ia]go\b|0 ?er\b|\d\d zone|\bmit (?:[4-9]\d|[12]\d\d)\b(?! ?(?:cm|m|kg|ps|ccm)\b)|\b(?:[4-9]\d|[12]\d\d) (?!(?:cm|m|kg|ps|ccm)\b).*gefahren|^\+\d/;
const SPEED_LIMIT =
  /(?:statt|anstatt|erlaubt\w*|zulassig\w*|limit|zone) (\d{1,2}0)\b|\b(\d{1,2}0)(?:[ -]?er\b|[ -]zone| erlaubt)|tempo[ -]?(\d{1,2}0)\b(?! gefahren)/;
const EXPLICIT_EXCESS = new RegExp(
  String.raw`(?:\+|um )(\d{1,3})\b|\b(\d{1,3})${SPEED_UNIT}? ?(?:zu ?schn|zu ?viel|druber|mehr)`,
);
const SPEED_VALUE = new RegExp(String.raw`(?<![\d,])\d{1,3}(?![\d,])(?:${SPEED_UNIT}|[ -]?er\b)?`, 'g');
const DISTANCE_CONTEXT = /abstand|drangel|dicht auf/;
const METERS = new RegExp(String.raw`(${NUMBER}) ?(?:m|meter\w*)\b`);
const ALCOHOL_VALUE = /(?<![\d,])\d,\d+/;
const BREATH_CONTEXT = /\baak\b|atem|pust/;
const ALCOHOL_CONTEXT = /alk|\bbak\b|promille|trunken|soffen|blut/;

function parseNumber(text: string): number {
  return Number(text.replace(',', '.'));
}

function findFirstCapture(match: RegExpMatchArray | null): number | undefined {
  const capture = match?.slice(1).find((group) => group !== undefined);
  return capture === undefined ? undefined : Number(capture);
}

function findSpeeds(text: string): number[] {
  return (text.match(SPEED_VALUE) ?? []).map((value) => parseInt(value, 10));
}

/** Reads "20 m Abstand bei 130": the speed, and the distance in tenths of half of it. */
function readDistance(text: string, measures: Measures): string {
  const meters = text.match(METERS)?.[1];
  const textWithoutMeters = text.replace(METERS, ' ');
  const speed = Math.max(0, ...findSpeeds(textWithoutMeters));
  if (speed === 0) {
    return text;
  }
  measures.speed = speed;
  if (meters !== undefined) {
    measures.gap = (parseNumber(meters) * 10) / (speed / 2);
  }
  return textWithoutMeters.replace(SPEED_VALUE, ' ').replace(/\btempo\b/, ' ');
}

/** Reads "27 zu schnell", "77 statt 50", "55 in der 30er-Zone" and "mit 90 innerorts". */
function readExcess(queryText: string, measures: Measures): string {
  const text = queryText.replace(/\b(inner|ausser)halb\b(?: (?:der |einer )?(?:geschl\S* )?ortschaft\w*)?/, '$1orts');
  const speeds = findSpeeds(text);
  const explicitExcess = findFirstCapture(text.match(EXPLICIT_EXCESS));
  const otherSpeeds = speeds.filter((speed) => speed !== explicitExcess);
  const limit = findFirstCapture(text.match(SPEED_LIMIT)) ?? (speeds.length > 1 ? Math.min(...otherSpeeds) : undefined);
  const drivenSpeed = otherSpeeds.find((speed) => speed !== limit);
  const isUrban = /innerorts|\bigo\b|stadt|\bort\b|ortschaft/.test(text);
  const assumedLimit = limit ?? (isUrban ? GENERAL_LIMITS.urban : GENERAL_LIMITS.rural);

  if (explicitExcess !== undefined) {
    measures.excess = explicitExcess;
  } else if (drivenSpeed !== undefined) {
    measures.excess = drivenSpeed > assumedLimit ? drivenSpeed - assumedLimit : drivenSpeed;
  }
  const impliedWords = ['schnell'];
  if (limit !== undefined && Number.isFinite(limit)) {
    if (!/orts\b|\b[ia]go\b|stadt|autobahn|\bbab\b|landstr/.test(text)) {
      impliedWords.push(limit <= GENERAL_LIMITS.urban ? 'innerorts' : 'ausserorts');
    }
    if (!Object.values(GENERAL_LIMITS).includes(limit)) {
      impliedWords.push('temposchild');
    }
  }
  const remainingText = text
    .replace(SPEED_VALUE, ' ')
    .replace(/\b(?:an)?statt\b|erlaubt\w*|zu ?viel|druber|gemessen|\bzone\b/g, ' ');
  return `${impliedWords.join(' ')} ${remainingText}`;
}

/** "A7" and "B 75" name the kind of road; their numbers are no values. "B17" is accompanied driving. */
function replaceRoadNumbers(text: string): string {
  return text
    .replace(/\b(?:a|bab(?= ?\d+ \d)) ?\d{1,3}\b/g, 'autobahn')
    .replace(/\b(?!b ?17\b)[blk] ?\d{1,4}\b/g, 'landstrasse');
}

function readUnits(text: string, measures: Measures): string {
  return UNITS.reduce(
    (remainingText, unit, unitIndex) =>
      remainingText.replace(UNIT_PATTERNS[unitIndex], (_match, over?: string, under?: string, value = '') => {
        const offset = over ? COMPARISON_OFFSET : under ? -COMPARISON_OFFSET : 0;
        return ` ${unit.read(parseNumber(value) + offset, measures)} `;
      }),
    text,
  );
}

/** Takes the measured values out of a normalised query. */
export function parseMeasures(normalizedText: string): ParsedMeasures {
  const measures: Measures = {};
  let text = replaceRoadNumbers(replaceNumberWords(normalizedText)).replace(/(\d)\.(\d)/g, '$1,$2');
  text = readUnits(text, measures);

  if (measures.bloodAlcohol === undefined && (BREATH_CONTEXT.test(text) || ALCOHOL_CONTEXT.test(text))) {
    text = readUnits(text.replace(ALCOHOL_VALUE, BREATH_CONTEXT.test(text) ? '$& mg' : '$& promille'), measures);
  }
  if (DISTANCE_CONTEXT.test(text)) {
    return { measures, text: readDistance(text, measures) };
  }
  const [firstNumber] = findSpeeds(text);
  if (firstNumber === undefined) {
    return { measures, text };
  }
  if (/\b(?:hu|tuv|sp)\b|untersuchung/.test(text)) {
    measures.overdue ??= firstNumber;
  } else if (/uberlad|gewicht|last\b/.test(text)) {
    // A weight in kilograms says nothing about the percentage.
    measures.overload ??= /\d ?(?:kg|kilo)/.test(text) ? undefined : firstNumber;
  } else if (SPEED_CONTEXT.test(text)) {
    text = readExcess(text, measures);
  }
  return { measures, text };
}
