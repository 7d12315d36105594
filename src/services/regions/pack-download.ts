import type { AppLifecycle } from '@/api/device';
import type { FileStore } from '@/api/files';
import type { DownloadOptions, PackHost } from '@/api/regions/dependencies';
import type { PackIndexEntry } from '@/models/regions/pack-index';

import { PackError } from './pack-error';

export const STALL_TIMEOUT_MS = 30_000;

/** Downloads the file of `entry` to `path`. Rejects with a PackError, also when `options.signal` aborts. */
export async function downloadPackFile(
  { packHost, fileStore, appLifecycle }: { packHost: PackHost; fileStore: FileStore; appLifecycle: AppLifecycle },
  entry: PackIndexEntry,
  path: string,
  options: DownloadOptions,
): Promise<void> {
  const { fileName, sizeBytes } = entry;
  if ((await fileStore.getFreeByteCount()) < sizeBytes) {
    throw new PackError('storageFull', fileName);
  }
  const controller = new AbortController();
  const abortDownload = () => controller.abort();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let receivedBytes = 0;

  // iOS suspends JavaScript in the background while the download continues.
  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = appLifecycle.isInForeground() ? setTimeout(abortDownload, STALL_TIMEOUT_MS) : undefined;
  }

  function handleProgress(receivedByteCount: number): void {
    receivedBytes = receivedByteCount;
    restartStallTimer();
    if (receivedBytes > sizeBytes) {
      abortDownload();
    } else {
      options.onProgress(receivedBytes);
    }
  }

  const unsubscribe = appLifecycle.subscribe(restartStallTimer);
  restartStallTimer();
  options.signal.addEventListener('abort', abortDownload);
  try {
    if (options.signal.aborted) {
      throw new Error('options.signal was aborted before the download started');
    }
    await packHost.downloadFile(fileName, path, { signal: controller.signal, onProgress: handleProgress });
  } catch (cause) {
    if (receivedBytes > sizeBytes) {
      throw new PackError('outdatedIndex', fileName, { cause });
    }
    // The native download has no error code for a full disk.
    const isStorageFull = (await fileStore.getFreeByteCount()) <= sizeBytes - receivedBytes;
    throw new PackError(isStorageFull ? 'storageFull' : 'downloadFailed', fileName, { cause });
  } finally {
    unsubscribe();
    clearTimeout(stallTimer);
  }
}
