import { createStore, type StoreApi } from 'zustand/vanilla';

import { TEMPORARY_DIRECTORY } from '@/api/files';
import { getUserMessage, isStorageFullError } from '@/lib/errors';
import { type InstalledPack, selectOffers } from '@/models/regions/installed-pack';
import { type PackIndexEntry, packIndexSchema } from '@/models/regions/pack-index';
import type { PackInfo } from '@/models/regions/pack-info';
import { type OnlineResult, runOnlineLookup } from '@/services/online-lookup';
import type { ServiceContext } from '@/services/service-context';

import { downloadPackFile } from './pack-download';
import { PackError } from './pack-error';
import { verifyPackFile } from './pack-files';
import type { PackRegistry } from './pack-registry';

export type PackTask =
  { phase: 'downloading' | 'verifying'; percent: number; cancel?(): void } | { phase: 'failed'; message: string };

/** The key of the task that imports a file; no pack id contains a colon. */
export const IMPORT_TASK_KEY = ':import';

export interface PackManager {
  /** The running or failed task of each pack id. Tasks continue when their screen closes. */
  taskStore: StoreApi<Record<string, PackTask | undefined>>;
  /** Resolves with null if the build names no host. */
  fetchOffers(): Promise<OnlineResult<PackIndexEntry[]> | null>;
  /** These three report a failure through `taskStore`, and resolve with null after a failure or cancellation. */
  downloadPack(entry: PackIndexEntry): Promise<PackInfo | null>;
  importPack(): Promise<PackInfo | null>;
  verifyPack(pack: InstalledPack): Promise<PackInfo | null>;
  /** Verifies and installs a file of the file store, which is then gone. Rejects with a PackError. */
  installPackFile(path: string): Promise<PackInfo>;
  deletePack(id: string): Promise<void>;
  cancelDownloads(): void;
  clearFailedTasks(): void;
}

type ReportProgress = (phase: 'downloading' | 'verifying', fraction: number) => void;

function cancelDownload(task: PackTask | undefined): void {
  if (task?.phase === 'downloading') {
    task.cancel?.();
  }
}

export function createPackManager(context: ServiceContext, registry: PackRegistry): PackManager {
  const { fileStore, filePicker, packHost, random } = context;
  const taskStore = createStore<Record<string, PackTask | undefined>>(() => ({}));
  const createTemporaryPath = () => `${TEMPORARY_DIRECTORY}/${random.createId()}.sqlite`;

  async function runTask(
    key: string,
    execute: (reportProgress: ReportProgress, signal: AbortSignal) => Promise<PackInfo | null>,
  ): Promise<PackInfo | null> {
    if ((taskStore.getState()[key]?.phase ?? 'failed') !== 'failed') {
      return null;
    }
    const controller = new AbortController();
    const reportProgress: ReportProgress = (phase, fraction) => {
      const percent = Math.floor(fraction * 100);
      const task = taskStore.getState()[key];
      if (task?.phase !== phase || task.percent !== percent) {
        const cancel = phase === 'downloading' ? () => controller.abort() : undefined;
        taskStore.setState({ [key]: { phase, percent, cancel } });
      }
    };
    try {
      const info = await execute(reportProgress, controller.signal);
      taskStore.setState({ [key]: undefined });
      return info;
    } catch (error) {
      const message = getUserMessage(isStorageFullError(error) ? new PackError('storageFull', key) : error);
      taskStore.setState({ [key]: controller.signal.aborted ? undefined : { phase: 'failed', message } });
      return null;
    }
  }

  async function installFile(path: string, receiveFile: () => Promise<void>, reportProgress: ReportProgress) {
    try {
      await receiveFile();
      await verifyPackFile(context, path, (fraction) => reportProgress('verifying', fraction));
      return await registry.addPack(path);
    } finally {
      await fileStore.deletePath(path);
    }
  }

  return {
    taskStore,
    async fetchOffers() {
      const result = packHost && (await runOnlineLookup(() => packHost.fetchIndex()));
      if (!result || result.isOffline) {
        return result;
      }
      const index = packIndexSchema.safeParse(result.value);
      if (!index.success) {
        throw new PackError('invalidIndex', 'index', { cause: index.error });
      }
      return { isOffline: false, value: selectOffers(index.data.packs) };
    },
    downloadPack: (entry) =>
      runTask(entry.id, (reportProgress, signal) => {
        if (!packHost) {
          throw new Error('packHost is null, so no pack can be downloaded');
        }
        const path = createTemporaryPath();
        const onProgress = (byteCount: number) => reportProgress('downloading', byteCount / entry.sizeBytes);
        onProgress(0);
        const receiveFile = () => downloadPackFile({ ...context, packHost }, entry, path, { signal, onProgress });
        return installFile(path, receiveFile, reportProgress);
      }),
    importPack: () =>
      runTask(IMPORT_TASK_KEY, async (reportProgress) => {
        const file = await filePicker.pickFile();
        if (!file) {
          return null;
        }
        const path = createTemporaryPath();
        reportProgress('verifying', 0);
        return installFile(path, () => fileStore.importFile(file.uri, path), reportProgress);
      }),
    verifyPack: ({ id, path, info }) =>
      runTask(id, async (reportProgress) => {
        reportProgress('verifying', 0);
        try {
          await verifyPackFile(context, path, (fraction) => reportProgress('verifying', fraction));
          return info;
        } catch (error) {
          if (!(error instanceof PackError)) {
            throw error;
          }
          await registry.markCorrupt(path);
          return null;
        }
      }),
    installPackFile: (path) =>
      installFile(
        path,
        async () => undefined,
        () => undefined,
      ),
    clearFailedTasks() {
      const runningTasks = Object.entries(taskStore.getState()).filter(([, task]) => task?.phase !== 'failed');
      taskStore.setState(Object.fromEntries(runningTasks), true);
    },
    cancelDownloads: () => Object.values(taskStore.getState()).forEach(cancelDownload),
    async deletePack(id) {
      // An update that is still downloading would install the pack again.
      cancelDownload(taskStore.getState()[id]);
      await registry.deletePack(id);
      taskStore.setState({ [id]: undefined });
    },
  };
}
