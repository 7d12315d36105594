import { z } from 'zod';

const envSchema = z.object({
  /** Without a token, the map is blank and shows a notice. */
  mapboxAccessToken: z.string().startsWith('pk.').optional(),
  /** The static host of the region packs. Without it, packs can only be imported from a file. */
  regionPackUrl: z.url({ protocol: /^https$/ }).optional(),
});

// Expo inlines these variables only where they are written out in full.
export const env = envSchema.parse({
  mapboxAccessToken: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN || undefined,
  regionPackUrl: process.env.EXPO_PUBLIC_REGION_PACK_URL || undefined,
});
