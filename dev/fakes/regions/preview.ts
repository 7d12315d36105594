import { openMemoryDatabase } from '../../preview/memory-database';
import type { FakeContext } from '../fake-context';
import { createRegionFakes, type RegionFakes } from './fakes';

/** Slow enough to watch the progress and to cancel. */
const CHUNK_INTERVAL_MS = 100;

/** Reads a file of dev/public/packs, whatever the simulated network does. */
export async function fetchPreviewPackFile(fileName: string): Promise<Uint8Array> {
  const response = await fetch(`/packs/${fileName}`, { cache: 'no-store' });
  return new Uint8Array(await response.arrayBuffer());
}

export function createPreviewRegionFakes(context: FakeContext): RegionFakes {
  return createRegionFakes(context, {
    // The browser's SQLite can keep only a few files, so packs are opened in memory.
    openPackFile: async (path) => openMemoryDatabase(await context.fileStore.readBytes(path)),
    readHostFile: fetchPreviewPackFile,
    waitForNextChunk: () => new Promise((resolve) => setTimeout(resolve, CHUNK_INTERVAL_MS)),
  });
}
