import type { SharedDependencies } from '@/api/dependencies';
import { TEMPORARY_DIRECTORY } from '@/api/files';

type SharingContext = Pick<SharedDependencies, 'fileStore' | 'sharing'>;

export interface SharedFileInfo {
  /** The name that the recipient sees; see `buildFileName`. */
  fileName: string;
  mimeType: string;
}

export async function shareBytes(context: SharingContext, bytes: Uint8Array, info: SharedFileInfo): Promise<void> {
  const sharedPath = `${TEMPORARY_DIRECTORY}/${info.fileName}`;
  await context.fileStore.writeBytes(sharedPath, bytes);
  await context.sharing.shareFile(sharedPath, info.mimeType);
}
