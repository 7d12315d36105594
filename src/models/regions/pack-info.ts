import { z } from 'zod';

/** Stored in the file header as `PRAGMA user_version`. Increment it when a pack table changes. */
export const PACK_FORMAT_VERSION = 1;

/** Stored in the file header as `PRAGMA application_id`; the ASCII bytes "STRB". */
export const PACK_APPLICATION_ID = 0x53545242;

/** Also part of file names and URLs. */
export const packIdSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,63}$/);

const packSourceSchema = z.object({
  kind: z.enum(['osm', 'officialAddresses', 'precincts', 'kilometrePoints', 'timetable']),
  attribution: z.string(),
  /** The day that the data describes or was retrieved; null if the source does not state it. */
  dataDate: z.iso.date().nullable(),
});

export const packInfoSchema = z.object({
  id: packIdSchema,
  name: z.string().min(1).max(100),
  /** The build time. A later one is an update. */
  version: z.iso.datetime(),
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  sources: z.array(packSourceSchema),
});

export type PackSource = z.infer<typeof packSourceSchema>;
export type PackSourceKind = PackSource['kind'];
export type PackInfo = z.infer<typeof packInfoSchema>;

export function hasSource(info: Pick<PackInfo, 'sources'>, kind: PackSourceKind): boolean {
  return info.sources.some((source) => source.kind === kind);
}
