import { TEMPORARY_DIRECTORY } from '@/api/files';
import type { PackInfo } from '@/models/regions/pack-info';

import type { FakeApp } from '../fake-app';

/** Installs the content of a pack file through the app's own verification, even if the simulated storage is full. */
export async function installPack({ fakes, services }: FakeApp, content: Uint8Array): Promise<PackInfo> {
  const path = `${TEMPORARY_DIRECTORY}/${fakes.random.createId()}.sqlite`;
  const { isStorageFull } = fakes.conditions.getState();
  fakes.conditions.setState({ isStorageFull: false });
  const writing = fakes.fileStore.writeBytes(path, content);
  fakes.conditions.setState({ isStorageFull });
  await writing;
  return services.regions.installPackFile(path);
}
