import { openNodeConnection } from '../../../tools/lib/node-database';
import type { FakeContext } from '../fake-context';
import { createRegionFakes, type RegionFakes } from './fakes';

export function createTestRegionFakes(context: FakeContext): RegionFakes {
  return createRegionFakes(context, {
    openPackFile: async (path) => openNodeConnection(Buffer.from(await context.fileStore.readBytes(path))),
    readHostFile: (fileName) => Promise.reject(new Error(`fileName "${fileName}" was not published`)),
    waitForNextChunk: async () => undefined,
  });
}
