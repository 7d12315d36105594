import type { Coordinates } from '@/models/maps/coordinates';

const DECIMAL = String.raw`-?\d{1,3}[.,]\d{2,}`;
const DECIMAL_PAIR = new RegExp(String.raw`(?<![\d.])(${DECIMAL})\s*°?\s*n?\s*[,;/ ]\s*[eo]?\s*(${DECIMAL})`, 'i');

/** Degrees, minutes and optional seconds, such as 53°34'30.4" or 53° 34,507'. */
const SEXAGESIMAL = String.raw`(\d{1,3})\s*°\s*(\d{1,2}(?:[.,]\d+)?)\s*['′’´]?\s*(?:(\d{1,2}(?:[.,]\d+)?)\s*(?:["″”“]|''))?`;
const SEXAGESIMAL_PAIR = new RegExp(String.raw`${SEXAGESIMAL}\s*n?[\s,;/]*[eo]?\s*${SEXAGESIMAL}\s*([sw])?`, 'i');

/** Central Europe, where a latitude and a longitude cannot be mistaken for each other. */
const LATITUDES = { min: 45, max: 58 };
const LONGITUDES = { min: 2, max: 20 };

const parseDecimal = (text = '0') => Number(text.replace(',', '.'));

function parseSexagesimal([degrees, minutes, seconds]: string[]): number {
  const isValid = parseDecimal(minutes) < 60 && parseDecimal(seconds) < 60;
  return isValid ? parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600 : NaN;
}

function readPair(text: string): number[] {
  const sexagesimal = SEXAGESIMAL_PAIR.exec(text);
  if (sexagesimal !== null) {
    return sexagesimal[7] ? [] : [parseSexagesimal(sexagesimal.slice(1, 4)), parseSexagesimal(sexagesimal.slice(4, 7))];
  }
  return DECIMAL_PAIR.exec(text)?.slice(1).map(parseDecimal) ?? [];
}

/** Reads WGS 84 coordinates in or near Germany, in either order, also from a map link. Returns null for other text. */
export function parseCoordinates(text: string): Coordinates | null {
  const pair = readPair(text);
  const lat = pair.find((value) => value >= LATITUDES.min && value <= LATITUDES.max);
  const lng = pair.find((value) => value >= LONGITUDES.min && value <= LONGITUDES.max);
  return lat === undefined || lng === undefined ? null : { lat, lng };
}
