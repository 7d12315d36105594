import { z } from 'zod';

import { t } from '@/lib/i18n';
import { normalizeText, splitNormalizedWords } from '@/lib/text/normalize-text';
import { type AddressRef, addressRefSchema } from '@/models/addresses/address-ref';
import { type Coordinates, getBearingDifference, getDistanceMeters } from '@/models/maps/coordinates';
import { createMapShape, type MapShape, MAX_SHAPE_LABEL_LENGTH } from '@/models/maps/map-shape';

export const MAX_TEMPLATE_NAME_LENGTH = 100;
export const MAX_TEMPLATE_NOTES_LENGTH = 10_000;
export const MAX_STAGING_POSITION_COUNT = 50;

const stagingPositionSchema = z.object({
  label: z.string().trim().max(MAX_SHAPE_LABEL_LENGTH),
  lat: z.number(),
  lng: z.number(),
});

export const templateFieldsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, { error: () => t('templates.errors.nameMissing') })
    .max(MAX_TEMPLATE_NAME_LENGTH),
  address: z
    .custom<AddressRef | null>()
    .refine((address) => address !== null, { error: () => t('templates.errors.addressMissing') })
    .pipe(addressRefSchema),
  notes: z.string().trim().max(MAX_TEMPLATE_NOTES_LENGTH),
  stagingPositions: z.array(stagingPositionSchema).max(MAX_STAGING_POSITION_COUNT),
});

export type StagingPosition = z.infer<typeof stagingPositionSchema>;
/** The values of the form, before validation. */
export type TemplateInput = z.input<typeof templateFieldsSchema>;
type TemplateFields = z.output<typeof templateFieldsSchema>;

export interface LocationTemplate extends TemplateFields {
  id: string;
}

/** Tells a namesake in another town from the same address in another data source. */
const SAME_ADDRESS_RADIUS_METERS = 300;
const SAME_POINT_RADIUS_METERS = 50;

export function isSameLocation(first: AddressRef, second: AddressRef): boolean {
  const distanceMeters = getDistanceMeters(first, second);
  if (first.kind === 'address' && second.kind === 'address') {
    const getKey = ({ street, houseNumber }: AddressRef) => splitNormalizedWords(`${street} ${houseNumber}`).join('');
    return distanceMeters <= SAME_ADDRESS_RADIUS_METERS && getKey(first) === getKey(second);
  }
  const isOppositeCarriageway =
    first.headingDegrees !== null &&
    second.headingDegrees !== null &&
    getBearingDifference(first.headingDegrees, second.headingDegrees) > 90;
  return distanceMeters <= SAME_POINT_RADIUS_METERS && !isOppositeCarriageway;
}

/** Two addresses match by street and number, so that a neighbour never does. Other locations match within 50 m. */
export function matchTemplate(templates: readonly LocationTemplate[], location: AddressRef): LocationTemplate | null {
  const matches = templates
    .filter(({ address }) => isSameLocation(address, location))
    .sort((first, second) => getDistanceMeters(first.address, location) - getDistanceMeters(second.address, location));
  return matches[0] ?? null;
}

/** Keeps the templates whose name or address contains every word of `query`. */
export function filterTemplates(templates: readonly LocationTemplate[], query: string): LocationTemplate[] {
  const words = splitNormalizedWords(query);
  return templates.filter(({ name, address }) => {
    const text = normalizeText(`${name} ${address.label} ${address.district} ${address.city}`);
    return words.every((word) => text.includes(word));
  });
}

/** Returns unsaved shapes for drawing `positions` on a map. The id of each is its index. */
export function toStagingShapes(positions: readonly StagingPosition[]): MapShape[] {
  return positions.map(({ label, ...point }, index) =>
    createMapShape({ id: String(index), kind: 'staging', label, points: [point], createdAt: '' }),
  );
}

/** Appends a position with the lowest default label that is not in use. */
export function addStagingPosition(
  positions: readonly StagingPosition[],
  { lat, lng }: Coordinates,
): StagingPosition[] {
  const getLabel = (number: number) => t('templates.staging.defaultLabel', { number });
  let number = 1;
  while (positions.some(({ label }) => label === getLabel(number))) {
    number += 1;
  }
  return [...positions, { label: getLabel(number), lat, lng }];
}
