import type { OpenPack } from '@/api/regions/open-pack';
import { createTaskQueue } from '@/lib/task-queue';
import {
  CORRUPT_SUFFIX,
  getPackPath,
  type InstalledPack,
  PACK_DIRECTORY,
  parsePackPath,
} from '@/models/regions/installed-pack';
import type { PackInfo } from '@/models/regions/pack-info';
import type { ServiceContext } from '@/services/service-context';

import { PackError } from './pack-error';
import { openPackFile, type PackFileContext, type PackHandle } from './pack-files';

export interface PackRegistry {
  /** Returns every usable pack, including those with kilometre markers only. */
  getAllOpenPacks(): Promise<OpenPack[]>;
  listInstalledPacks(): Promise<InstalledPack[]>;
  /** Moves a verified file into the pack directory, in place of an installed pack with the same id. */
  addPack(sourcePath: string): Promise<PackInfo>;
  deletePack(id: string): Promise<void>;
  /** Stops using a pack until it is replaced. */
  markCorrupt(path: string): Promise<void>;
}

type PackFile = Pick<InstalledPack, 'id' | 'path' | 'sizeBytes' | 'installedMs'>;

interface Entry {
  installedPack: InstalledPack;
  handle: PackHandle | null;
}

async function openEntry(context: PackFileContext, file: PackFile): Promise<Entry> {
  const unusablePack = { ...file, info: null, timetable: null };
  if (file.path.endsWith(CORRUPT_SUFFIX)) {
    return { handle: null, installedPack: { ...unusablePack, problem: 'corrupt' } };
  }
  try {
    const handle = await openPackFile(context, file.path);
    return { handle, installedPack: { ...file, info: handle.pack.info, timetable: handle.timetable, problem: null } };
  } catch (error) {
    const cause = error instanceof PackError ? error.problem : null;
    const problem = cause === 'formatTooOld' || cause === 'formatTooNew' ? cause : 'corrupt';
    return { handle: null, installedPack: { ...unusablePack, problem } };
  }
}

/** The files in the pack directory are the registry. They are opened on first use. */
export function createPackRegistry(
  context: PackFileContext & Pick<ServiceContext, 'clock'>,
  onChange: () => void,
): PackRegistry {
  const { fileStore, clock } = context;
  const entries = new Map<string, Entry>();
  const enqueueChange = createTaskQueue();
  let loading: Promise<void> | undefined;

  async function discardEntry(entry: Entry | undefined): Promise<void> {
    if (entry) {
      await entry.handle?.close();
      await fileStore.deletePath(entry.installedPack.path);
    }
  }

  async function openInstalledPacks(): Promise<void> {
    const files = (await fileStore.listFiles(PACK_DIRECTORY))
      .flatMap(({ path, byteCount }) => {
        const parsedPath = parsePackPath(path);
        return parsedPath ? { ...parsedPath, path, sizeBytes: byteCount } : [];
      })
      .sort((first, second) => second.installedMs - first.installedMs);
    for (const file of files) {
      const openedPath = entries.get(file.id)?.installedPack.path;
      if (openedPath === undefined) {
        entries.set(file.id, await openEntry(context, file));
      } else if (openedPath !== file.path) {
        // The process ended between installing an update and deleting the previous file.
        await fileStore.deletePath(file.path);
      }
    }
  }

  async function getEntries(): Promise<Entry[]> {
    loading ??= openInstalledPacks().catch((error: unknown) => {
      loading = undefined;
      throw error;
    });
    await loading;
    return [...entries.values()].sort((first, second) => (first.installedPack.id < second.installedPack.id ? -1 : 1));
  }

  function runChange<Result>(change: () => Promise<Result>): Promise<Result> {
    return enqueueChange(async () => {
      await getEntries();
      try {
        return await change();
      } finally {
        onChange();
      }
    });
  }

  async function addPack(sourcePath: string): Promise<PackInfo> {
    const { pack, close } = await openPackFile(context, sourcePath);
    await close();
    const { id } = pack.info;
    const previousEntry = entries.get(id);
    const installedMs = Math.max(clock.getNow().getTime(), (previousEntry?.installedPack.installedMs ?? 0) + 1);
    const path = getPackPath(id, installedMs);
    const sizeBytes = (await fileStore.getByteCount(sourcePath)) ?? 0;
    await fileStore.moveFile(sourcePath, path);
    const entry = await openEntry(context, { id, path, sizeBytes, installedMs });
    if (entry.installedPack.problem) {
      await discardEntry(entry);
      throw new PackError(entry.installedPack.problem, path);
    }
    entries.set(id, entry);
    await discardEntry(previousEntry);
    return pack.info;
  }

  return {
    getAllOpenPacks: async () => (await getEntries()).flatMap(({ handle }) => handle?.pack ?? []),
    listInstalledPacks: async () => (await getEntries()).map(({ installedPack }) => installedPack),
    addPack: (sourcePath) => runChange(() => addPack(sourcePath)),
    deletePack: (id) =>
      runChange(async () => {
        const entry = entries.get(id);
        entries.delete(id);
        await discardEntry(entry);
      }),
    markCorrupt: (path) =>
      runChange(async () => {
        const entry = [...entries.values()].find(({ installedPack }) => installedPack.path === path);
        if (entry) {
          const { installedPack, handle } = entry;
          const corruptPack = { ...installedPack, path: path + CORRUPT_SUFFIX, problem: 'corrupt' as const };
          entries.set(installedPack.id, { handle: null, installedPack: corruptPack });
          await handle?.close();
          await fileStore.moveFile(path, corruptPack.path);
        }
      }),
  };
}
