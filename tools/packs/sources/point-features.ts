import { z } from 'zod';

import type { IsoDate } from '@/lib/berlin-time';
import type { Coordinates } from '@/models/maps/coordinates';

import { assertInGermany } from './projection';

export interface DatedRecords<Item> {
  records: Item[];
  dataDate: IsoDate | null;
}

const positionSchema = z.tuple([z.number(), z.number()], z.number());

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.array(positionSchema).min(1) }),
]);

/** A GeoJSON collection of points, with the members that WFS and OGC API Features add. */
const pointCollectionSchema = z.object({
  timeStamp: z.string().optional(),
  numberMatched: z.union([z.number(), z.literal('unknown')]).optional(),
  features: z.array(z.object({ geometry: geometrySchema.nullable(), properties: z.record(z.string(), z.unknown()) })),
});

export type PointCollection = z.infer<typeof pointCollectionSchema>;

/** Returns a property as text with single spaces, or "". Names are compared in lower case. */
type GetProperty = (lowerCaseName: string) => string;

export function parsePointCollection(text: string): PointCollection {
  const result = pointCollectionSchema.safeParse(JSON.parse(text));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(`not a GeoJSON collection of points: ${issue.path.join('.')}: ${issue.message}`);
  }
  return result.data;
}

/** Converts each feature that has a geometry. `toRecord` returns null to leave one out. */
export function parsePointFeatures<Item>(
  text: string,
  toRecord: (point: Coordinates, getProperty: GetProperty) => Item | null,
): DatedRecords<Item> {
  const { features, timeStamp } = parsePointCollection(text);
  const records = features.flatMap(({ geometry, properties }) => {
    if (geometry === null) {
      return [];
    }
    const [lng, lat] = geometry.type === 'Point' ? geometry.coordinates : geometry.coordinates[0];
    const values = new Map(Object.entries(properties).map(([name, value]) => [name.toLowerCase(), value]));
    return (
      toRecord(assertInGermany({ lat, lng }), (name) =>
        String(values.get(name) ?? '')
          .replace(/\s+/g, ' ')
          .trim(),
      ) ?? []
    );
  });
  return { records, dataDate: timeStamp?.slice(0, 10) ?? null };
}
