import type { IsoDate } from '@/lib/berlin-time';

import type { VariantDimension } from '../variants';
import { mentionsInspection, readDueDate } from './due-dates';
import { NUMBER, parseNumber, replaceNumberWords } from './numbers';
import { findIntegers, mentionsDistance, mentionsSpeed, readDistance, readExcess, readTimeGap } from './speeds';
import { mentionsWeight, readWeightPair } from './weights';

/** The values in a query, in the units of the dimensions. `bloodAlcohol` is in per mille, `speedLimit` in km/h. */
export type Measures = Partial<Record<VariantDimension | 'bloodAlcohol' | 'speedLimit', number>>;

export interface ParsedMeasures {
  measures: Measures;
  /** The query without the values, and with the words that they imply. */
  text: string;
}

const COMPARISON = String.raw`(?:(uber|mehr als|langer als|>)|(unter|weniger als|<))? ?`;
/** Moves "über 1 Sekunde" and "unter 5/10" off the limit. */
const COMPARISON_OFFSET = 0.01;
const PER_MILLE_PER_MILLIGRAM = 2;
const MIN_PER_MILLE_FOR_ALL_DRIVERS = 0.5;
const MIN_DRIVER_AGE = 14;
const ALCOHOL_BAN_AGE = 21;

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
      return measures.bloodAlcohol < MIN_PER_MILLE_FOR_ALL_DRIVERS ? 'alkohol alkoholverbot wirkung' : impliedWords;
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
  {
    pattern: 'zehntel|/ ?10',
    read(value, measures) {
      // "3/10" names the range "unter 3/10".
      measures.gap = value - COMPARISON_OFFSET;
      return 'abstand';
    },
  },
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

const DECIMAL_VALUE = /(?<![\d,])\d,\d+/;
const RED_LIGHT_CONTEXT = /\brot|ampel/;
const BREATH_CONTEXT = /\baak\b|atem|pust/;
const ALCOHOL_CONTEXT = /alk|\bbak\b|promille|trunken|soffen|blut/;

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
export function parseMeasures(normalizedText: string, today: IsoDate): ParsedMeasures {
  const measures: Measures = {};
  let text = replaceRoadNumbers(replaceNumberWords(normalizedText)).replace(/(\d)\.(\d)/g, '$1,$2');
  if (mentionsInspection(text)) {
    text = readDueDate(text, today, measures);
  } else if (mentionsDistance(text)) {
    text = readTimeGap(text, measures);
  }
  text = readUnits(readWeightPair(text, measures), measures);

  if (measures.bloodAlcohol === undefined && (BREATH_CONTEXT.test(text) || ALCOHOL_CONTEXT.test(text))) {
    text = readUnits(text.replace(DECIMAL_VALUE, BREATH_CONTEXT.test(text) ? '$& mg' : '$& promille'), measures);
  } else if (measures.redPhase === undefined && RED_LIGHT_CONTEXT.test(text)) {
    text = readUnits(text.replace(DECIMAL_VALUE, '$& s'), measures);
  }
  if (mentionsDistance(text)) {
    return { measures, text: readDistance(text, measures) };
  }
  const [firstNumber] = findIntegers(text);
  if (firstNumber === undefined) {
    return { measures, text };
  }
  if (mentionsInspection(text)) {
    measures.overdue ??= firstNumber;
  } else if (mentionsWeight(text)) {
    // A weight in kilograms says nothing about the percentage.
    measures.overload ??= /\d ?(?:kg|kilo)/.test(text) ? undefined : firstNumber;
  } else if (mentionsSpeed(text)) {
    text = readExcess(text, measures);
  }
  return { measures, text };
}
