import { z } from 'zod';

import { packInfoSchema } from '@/models/regions/pack-info';

export const PACK_INDEX_FILE_NAME = 'index.json';

const packIndexEntrySchema = packInfoSchema.extend({
  formatVersion: z.int(),
  /** A file next to the index. */
  fileName: z.string().regex(/^[\w-][\w.-]*$/),
  sizeBytes: z.int().positive(),
});

export const packIndexSchema = z.object({ packs: z.array(packIndexEntrySchema) });

export type PackIndexEntry = z.infer<typeof packIndexEntrySchema>;
