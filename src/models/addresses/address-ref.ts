import { z } from 'zod';

export const addressRefSchema = z.object({
  kind: z.enum(['address', 'street', 'intersection', 'stop', 'poi', 'motorway', 'point']),
  /** The display line, such as "Osterstraße 12" or "A7 km 150,2 Ri. Flensburg". */
  label: z.string(),
  street: z.string(),
  houseNumber: z.string(),
  postcode: z.string(),
  city: z.string(),
  district: z.string(),
  /** Trailing details of the query, such as "Hinterhaus 3. OG". */
  detail: z.string(),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  /** The number of the Hamburg precinct, such as "23"; null outside Hamburg. */
  precinctId: z.string().nullable(),
  /** The direction of travel for a motorway position; null otherwise. */
  headingDegrees: z.number().nullable(),
});

/** An incident location. Unknown text fields are empty strings. */
export type AddressRef = z.infer<typeof addressRefSchema>;

type RequiredFields = Pick<AddressRef, 'kind' | 'label' | 'lat' | 'lng'>;

export function createAddressRef(fields: RequiredFields & Partial<AddressRef>): AddressRef {
  return {
    street: '',
    houseNumber: '',
    postcode: '',
    city: '',
    district: '',
    detail: '',
    precinctId: null,
    headingDegrees: null,
    ...fields,
  };
}
