import { NUMBER, parseNumber } from './numbers';

/** Speeds in km/h; `gap` in tenths of half the speedometer reading. */
interface SpeedMeasures {
  speed?: number;
  gap?: number;
  excess?: number;
  /** The typed or assumed limit from which `excess` was calculated. */
  speedLimit?: number;
}

/** § 3 (3) and § 18 (5) StVO. `truck` is the limit above 7.5 t; `heavy` is that of buses and combinations. */
const GENERAL_LIMITS = { urban: 50, rural: 100, truck: 60, heavy: 80 };

const MOTORWAY = /autobahn|\bbab\b/;
const WALKING_PACE_AREA = /spielstr|verkehrsberuhigt|fussgangerzone/;
const TRUCK = /lkw|laster|sattel/;
const OTHER_HEAVY_VEHICLE = /gespann|wohnwagen|anhanger|bus\b/;

const SPEED_UNIT = String.raw`(?: ?(?:km ?/ ?h|kmh|km|stundenkilometer|sachen)\b)`;
/** A number from 40 to 299 that no other unit follows. */
const PLAUSIBLE_SPEED = String.raw`(?:[4-9]\d|[12]\d\d)\b(?! ?(?:cm|m|kg|ps|ccm)\b)`;
const SPEED_CONTEXTS = [
  /schnell|geschw|tempo|\bras|gerast|geblitzt|gelasert|gemessen|km ?\/?h/,
  /statt|erlaubt|zu ?viel|druber|^\+\d/,
  /orts\b|\b[ia]go\b|0 ?er\b|\d\d zone/,
  new RegExp(String.raw`\bmit ${PLAUSIBLE_SPEED}|\b${PLAUSIBLE_SPEED}.*gefahren`),
  new RegExp(String.raw`^(?=.*(?:autobahn|\bbab\b|landstr)).*\b${PLAUSIBLE_SPEED}`),
  new RegExp(String.raw`^(?=.*(?:${WALKING_PACE_AREA.source})).*\bmit \d\d\b`),
  /\b\d{2,3} ?(?:\/|bei|in|in der) ?\d{1,2}0\b(?! ?m\b)/,
];
const SPEED_LIMIT =
  /(?:statt|anstatt|erlaubt\w*|zulassig\w*|limit|zone) (\d{1,2}0)\b|\b(\d{1,2}0)(?:[ -]?er\b|[ -]zone| erlaubt)|tempo[ -]?(\d{1,2}0)\b(?! gefahren)/;
const EXPLICIT_EXCESS = new RegExp(
  String.raw`(?:\+|um )(\d{1,3})\b|\b(\d{1,3})${SPEED_UNIT}? ?(?:zu ?schn|zu ?viel|druber|mehr)`,
);
const SPEED_VALUE = new RegExp(String.raw`(?<![\d,])\d{1,3}(?![\d,])(?:${SPEED_UNIT}|[ -]?er\b)?`, 'g');
const DISTANCE_CONTEXT = /abstand|drang(?:el|ler)|dicht auf/;
const METERS = new RegExp(String.raw`(${NUMBER}) ?(?:m|meter\w*)\b`);

const SECONDS = new RegExp(String.raw`(${NUMBER}) ?(?:s|sek\w*)\b`);
/** Half the speedometer reading, in metres, is the distance covered in this time. */
const HALF_SPEEDOMETER_SECONDS = 1.8;

export function mentionsSpeed(text: string): boolean {
  return SPEED_CONTEXTS.some((pattern) => pattern.test(text));
}

export function mentionsDistance(text: string): boolean {
  return DISTANCE_CONTEXT.test(text);
}

function findFirstCapture(match: RegExpMatchArray | null): number | undefined {
  const capture = match?.slice(1).find((group) => group !== undefined);
  return capture === undefined ? undefined : Number(capture);
}

export function findIntegers(text: string): number[] {
  return (text.match(SPEED_VALUE) ?? []).map((value) => parseInt(value, 10));
}

/** Reads "0,4 s Abstand" as tenths of half the speedometer reading. */
export function readTimeGap(text: string, measures: SpeedMeasures): string {
  return text.replace(SECONDS, (_match, seconds: string) => {
    measures.gap = (parseNumber(seconds) * 10) / HALF_SPEEDOMETER_SECONDS;
    return ' ';
  });
}

/** Reads "20 m Abstand bei 130": the speed, and the distance in tenths of half of it. */
export function readDistance(text: string, measures: SpeedMeasures): string {
  const meters = text.match(METERS)?.[1];
  const textWithoutMeters = text.replace(METERS, ' ');
  const speed = Math.max(0, ...findIntegers(textWithoutMeters));
  if (speed === 0) {
    return text;
  }
  measures.speed = speed;
  if (meters !== undefined) {
    measures.gap = (parseNumber(meters) * 10) / (speed / 2);
  }
  return textWithoutMeters.replace(SPEED_VALUE, ' ').replace(/\btempo\b/, ' ');
}

/** Returns the limit that applies without a sign. Cars have none on a motorway, and walking pace has no figure. */
function findGeneralLimit(text: string): number | undefined {
  const isTruck = TRUCK.test(text);
  const isHeavy = isTruck || OTHER_HEAVY_VEHICLE.test(text);
  if (WALKING_PACE_AREA.test(text)) {
    return undefined;
  }
  if (/innerorts|\bigo\b|stadt|\bort\b|ortschaft/.test(text)) {
    return GENERAL_LIMITS.urban;
  }
  if (MOTORWAY.test(text)) {
    return isHeavy ? GENERAL_LIMITS.heavy : undefined;
  }
  return isTruck ? GENERAL_LIMITS.truck : isHeavy ? GENERAL_LIMITS.heavy : GENERAL_LIMITS.rural;
}

/** Reads "27 zu schnell", "77 statt 50", "77/50", "55 in der 30er-Zone" and "mit 90 innerorts". */
export function readExcess(queryText: string, measures: SpeedMeasures): string {
  const text = queryText.replace(/\b(inner|ausser)halb\b(?: (?:der |einer )?(?:geschl\S* )?ortschaft\w*)?/, '$1orts');
  const speeds = findIntegers(text);
  const explicitExcess = findFirstCapture(text.match(EXPLICIT_EXCESS));
  const otherSpeeds = speeds.filter((speed) => speed !== explicitExcess);
  const limit = findFirstCapture(text.match(SPEED_LIMIT)) ?? (speeds.length > 1 ? Math.min(...otherSpeeds) : undefined);
  const drivenSpeed = otherSpeeds.find((speed) => speed !== limit);
  const assumedLimit = limit ?? findGeneralLimit(text);

  if (explicitExcess !== undefined) {
    measures.excess = explicitExcess;
  } else if (drivenSpeed !== undefined && assumedLimit !== undefined) {
    // A value within the limit can only be the excess itself.
    const isAboveLimit = drivenSpeed > assumedLimit;
    measures.excess = isAboveLimit ? drivenSpeed - assumedLimit : drivenSpeed;
    measures.speedLimit = isAboveLimit ? assumedLimit : undefined;
  }
  const impliedWords = ['schnell'];
  if (limit !== undefined && Number.isFinite(limit)) {
    if (!/orts\b|\b[ia]go\b|stadt|autobahn|\bbab\b|landstr/.test(text)) {
      impliedWords.push(limit <= GENERAL_LIMITS.urban ? 'innerorts' : 'ausserorts');
    }
    if (limit !== GENERAL_LIMITS.urban && limit !== GENERAL_LIMITS.rural) {
      impliedWords.push('temposchild');
    }
  } else if (MOTORWAY.test(text) && assumedLimit === GENERAL_LIMITS.heavy) {
    impliedWords.push('fahrzeugbezogenes');
  }
  const remainingText = text
    .replace(SPEED_VALUE, ' ')
    .replace(/\b(?:an)?statt\b|erlaubt\w*|zu ?viel|druber|gemessen|\bzone\b/g, ' ');
  return `${impliedWords.join(' ')} ${remainingText}`;
}
