import { type DestinationName, DESTINATIONS, MOTORWAY_DESTINATIONS } from '@/data/motorway-destinations';
import { t } from '@/lib/i18n';
import { getEditDistance } from '@/lib/text/edit-distance';
import { splitNormalizedWords } from '@/lib/text/normalize-text';
import {
  type Coordinates,
  getBearingDegrees,
  getBearingDifference,
  getDistanceMeters,
} from '@/models/maps/coordinates';
import type { MotorwaySection } from '@/models/regions/motorway';

/** A bearing nearer to a right angle than this says nothing about the carriageway. */
const MAX_AHEAD_DEGREES = 75;

/** Inside a city, signs name the next one. */
const CITY_RADIUS_METERS = 15_000;
const MIN_TYPO_LENGTH = 5;
const COMPASS_POINTS = ['north', 'east', 'south', 'west'] as const;

/** The usual abbreviations that are not the beginning of their city's name. */
const CITY_ABBREVIATIONS = new Map([
  ['hh', 'Hamburg'],
  ['hb', 'Bremen'],
  ['hl', 'Lübeck'],
  ['hro', 'Rostock'],
  ['ffm', 'Frankfurt'],
]);

function getCentre(name: DestinationName): Coordinates {
  const [lat, lng] = DESTINATIONS[name];
  return { lat, lng };
}

function isAhead(section: MotorwaySection, bearingDegrees: number): boolean {
  return getBearingDifference(section.courseDegrees, bearingDegrees) <= MAX_AHEAD_DEGREES;
}

/** Returns the main destinations of the road that a vehicle on `section` approaches, the nearest first. */
function getDestinationsAhead(section: MotorwaySection): DestinationName[] {
  const names = MOTORWAY_DESTINATIONS[section.road] ?? [];
  const [point] = section.path;
  const legs = names.slice(1).map((name, index) => {
    const [start, end] = [getCentre(names[index]), getCentre(name)];
    const detourMeters =
      getDistanceMeters(start, point) + getDistanceMeters(point, end) - getDistanceMeters(start, end);
    return { index, detourMeters, bearingDegrees: getBearingDegrees(start, end) };
  });
  const [leg] = legs.sort((first, second) => first.detourMeters - second.detourMeters);
  if (leg && isAhead(section, leg.bearingDegrees)) {
    return names.slice(leg.index + 1);
  }
  return leg && isAhead(section, leg.bearingDegrees + 180) ? names.slice(0, leg.index + 1).reverse() : [];
}

/** Names the direction by the road's next main destination, else by its signs, else by the compass. */
export function getDirectionName(section: MotorwaySection): string {
  const destinations = getDestinationsAhead(section);
  return (
    destinations.find((name) => getDistanceMeters(section.path[0], getCentre(name)) > CITY_RADIUS_METERS) ??
    destinations.at(0) ??
    section.signedDestinations.at(0) ??
    t(`regions.motorway.compass.${COMPASS_POINTS[Math.round(section.courseDegrees / 90) % 4]}`)
  );
}

function toSearchKey(text: string): string {
  return splitNormalizedWords(text).join('');
}

function getCompassNamesAhead(section: MotorwaySection): string[] {
  return COMPASS_POINTS.filter((_, index) => isAhead(section, index * 90)).map((point) =>
    t(`regions.motorway.compass.${point}`),
  );
}

function getCitiesAhead(section: MotorwaySection): DestinationName[] {
  return (Object.keys(DESTINATIONS) as DestinationName[]).filter((name) =>
    isAhead(section, getBearingDegrees(section.path[0], getCentre(name))),
  );
}

export interface DirectionMatch {
  name: string;
  /** Lower is more certain. */
  rank: number;
}

/** Returns the direction of `section` that `typedText` names, also as a prefix or with one typo. */
export function matchDirection(section: MotorwaySection, typedText: string): DirectionMatch | null {
  const typedKey = toSearchKey(CITY_ABBREVIATIONS.get(toSearchKey(typedText)) ?? typedText);
  if (typedKey === '') {
    return null;
  }
  const namesByCertainty = [
    getDestinationsAhead(section),
    getCompassNamesAhead(section),
    section.signedDestinations,
    getCitiesAhead(section),
  ];
  const comparisons = [
    (key: string) => key === typedKey,
    (key: string) => key.startsWith(typedKey),
    (key: string) => typedKey.length >= MIN_TYPO_LENGTH && getEditDistance(key, typedKey, 1) <= 1,
  ];
  const candidates = comparisons.flatMap((isMatch) =>
    namesByCertainty.map((names) => names.find((name) => isMatch(toSearchKey(name)))),
  );
  const rank = candidates.findIndex((name) => name !== undefined);
  const name = candidates[rank];
  return name === undefined ? null : { name, rank };
}
