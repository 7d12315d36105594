import { NUMBER, parseNumber } from './numbers';

/** `weightClass` in tonnes; `overload` in percent of it. */
interface WeightMeasures {
  weightClass?: number;
  overload?: number;
}

const WEIGHT_CONTEXT = /uberlad|gewicht|last\b|\bzg[gm]\b|gewogen|wiegt|zu schwer/;
const WEIGHT_WITH_UNIT = String.raw`${NUMBER}[ -]?(?:kg|kilo\w*|t|to|tonne[nr])\b`;
const LOADED_WITH = new RegExp(`${WEIGHT_WITH_UNIT} mit ${WEIGHT_WITH_UNIT}`);
const WEIGHT = new RegExp(String.raw`${WEIGHT_WITH_UNIT}|\b\d{3,5}\b|\b\d{1,2},\d{3}\b`, 'g');
/** A lower value is in tonnes whatever its unit, because "4.200 kg" arrives here as "4,200 kg". */
const MIN_VALUE_IN_KILOGRAMS = 100;

export function mentionsWeight(text: string): boolean {
  return WEIGHT_CONTEXT.test(text);
}

function parseKilograms(weightText: string): number {
  const value = parseNumber(weightText.replace(/[^\d,]/g, ''));
  return value < MIN_VALUE_IN_KILOGRAMS ? Math.round(value * 1000) : value;
}

/** Reads a permitted and an actual weight, "zGG 3500 gewogen 4100", or an excess, "3,5 t, 700 kg zu viel". */
export function readWeightPair(text: string, measures: WeightMeasures): string {
  const weights = (text.match(WEIGHT) ?? []).map(parseKilograms);
  if (weights.length !== 2 || weights.includes(0) || !(mentionsWeight(text) || LOADED_WITH.test(text))) {
    return text;
  }
  const [lowerKg, higherKg] = weights.sort((first, second) => first - second);
  const isLowerTheExcess = lowerKg < higherKg / 2;
  const permittedKg = isLowerTheExcess ? higherKg : lowerKg;
  const excessKg = isLowerTheExcess ? lowerKg : higherKg - lowerKg;
  measures.weightClass = permittedKg / 1000;
  measures.overload = (excessKg * 100) / permittedKg;
  return `uberladen ${text.replace(WEIGHT, ' ')}`;
}
