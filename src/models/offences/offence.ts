import type { OffenceVariant, VariantOption } from './variants';

/** In the order of the topic list. */
export const OFFENCE_TOPICS = [
  'speed',
  'parking',
  'driver',
  'signals',
  'alcohol',
  'occupants',
  'rightOfWay',
  'turning',
  'overtaking',
  'distance',
  'lanes',
  'restrictions',
  'motorway',
  'accidents',
  'bicycle',
  'scooter',
  'licence',
  'registration',
  'inspection',
  'lights',
  'equipment',
  'load',
  'overload',
  'busStops',
  'pedestrian',
  'roadUse',
] as const;

export type OffenceTopic = (typeof OFFENCE_TOPICS)[number];

/** How often patrols meet an offence group. Model-labelled; it only orders lists and search results. */
export type OffenceFrequency = 'common' | 'occasional' | 'rare';

/** During the probationary period, one A offence or two B offences lead to measures (§ 2a StVG). */
type ProbationCategory = 'A' | 'B';

type OffenceRow = [
  code: string,
  variant: OffenceVariant,
  fineCents: number,
  points: number,
  drivingBanMonths: number,
  probationCategory: ProbationCategory | null,
  signIds: string[],
  /** The legal basis, split at its semicolons: the bundle then stores each recurring part once. */
  legalBasisParts: string[],
];

/** The format of the files in src/data/offences/groups. The first row is the basic offence. */
export interface OffenceGroupDefinition {
  title: string;
  frequency: OffenceFrequency;
  synonyms: string[];
  rows: OffenceRow[];
}

export interface OffenceGroup {
  topic: OffenceTopic;
  title: string;
  frequency: OffenceFrequency;
  synonyms: string[];
  /** The basic offence comes first. */
  offences: Offence[];
}

export interface Offence {
  /** The six-digit Tatbestandsnummer (TBNR). */
  code: string;
  group: OffenceGroup;
  /** What sets the offence apart within its group, at most one option per dimension. */
  options: VariantOption[];
  fineCents: number;
  points: number;
  drivingBanMonths: number;
  probationCategory: ProbationCategory | null;
  signIds: string[];
  legalBasis: string;
}

/** The highest amount that can be settled as a Verwarnungsgeld (§ 56 Abs. 1 OWiG). */
const MAX_WARNING_FINE_CENTS = 5500;

/** A few halved fines for cyclists are this low but carry a point, which takes a Bußgeldbescheid. */
export function isWarningFine(offence: Offence): boolean {
  return offence.fineCents <= MAX_WARNING_FINE_CENTS && offence.points === 0;
}

/** Returns the labels of the offence's options, or an empty string for an offence without any. */
export function formatVariant(offence: Offence): string {
  return offence.options.map((option) => option.label).join(', ');
}

/** Returns the full title, which is unique in the catalogue. */
export function formatOffenceTitle(offence: Offence): string {
  return [offence.group.title, ...offence.options.map((option) => option.label)].join(', ');
}
