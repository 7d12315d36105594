import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { normalizeHouseNumber } from '@/models/addresses/house-number';

const postalAddressSchema = z.object({
  street: z.string(),
  houseNumber: z.string(),
  postcode: z.string(),
  city: z.string(),
});

export const addressCaseSchema = z.object({
  query: z.string(),
  kind: z.string().optional(),
  /** The position of the user. */
  origin: z.object({ lat: z.number(), lng: z.number() }).optional(),
  expected: postalAddressSchema.optional(),
});

export type PostalAddress = z.infer<typeof postalAddressSchema>;
export type AddressCase = z.infer<typeof addressCaseSchema>;

/** All four fields must agree; only the spelling of the house number may differ, as in "26A" and "26 a". */
export function isExpectedAddress(actual: PostalAddress | undefined, expected: PostalAddress | undefined): boolean {
  return (
    actual !== undefined &&
    actual.street === expected?.street &&
    normalizeHouseNumber(actual.houseNumber) === normalizeHouseNumber(expected.houseNumber) &&
    actual.postcode === expected.postcode &&
    actual.city === expected.city
  );
}

export function readAddressCases(path: string): AddressCase[] {
  return readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map((line) => addressCaseSchema.parse(JSON.parse(line)));
}
