import type { SharedDependencies } from '@/api/dependencies';
import type { RegionDependencies } from '@/api/regions/dependencies';
import type { OpenPack } from '@/api/regions/open-pack';
import { createTaskQueue } from '@/lib/task-queue';
import { CHECKSUM_BYTES, findHeaderProblem, getChecksumChunks, HEADER_BYTES } from '@/models/regions/pack-file';
import type { TimetableInfo } from '@/models/regions/timetable';
import { readPackInfo } from '@/repositories/regions/pack-info';
import { readTimetableInfo } from '@/repositories/regions/timetable';

import { PackError } from './pack-error';

export type PackFileContext = Pick<SharedDependencies, 'fileStore'> & Pick<RegionDependencies, 'packOpener'>;

export interface PackHandle {
  pack: OpenPack;
  timetable: TimetableInfo | null;
  /** Waits for the queries under way. */
  close(): Promise<void>;
}

/** Resolves with the size of the file. */
async function checkHeader({ fileStore }: PackFileContext, path: string): Promise<number> {
  const sizeBytes = (await fileStore.getByteCount(path)) ?? 0;
  const header = sizeBytes < HEADER_BYTES ? null : await fileStore.readBytes(path, { offset: 0, length: HEADER_BYTES });
  const problem = header ? findHeaderProblem(header, sizeBytes) : 'notAPack';
  if (problem) {
    throw new PackError(problem, path);
  }
  return sizeBytes;
}

/** Reads the whole file in chunks, and rejects with a PackError unless it is a complete pack in the app's format. */
export async function verifyPackFile(
  context: PackFileContext,
  path: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { fileStore, packOpener } = context;
  const databaseSizeBytes = (await checkHeader(context, path)) - CHECKSUM_BYTES;
  const chunks = getChecksumChunks(databaseSizeBytes);
  const chunkHashes = new Uint8Array(chunks.length * CHECKSUM_BYTES);
  for (const [index, chunk] of chunks.entries()) {
    onProgress(index / chunks.length);
    chunkHashes.set(await packOpener.computeSha256(await fileStore.readBytes(path, chunk)), index * CHECKSUM_BYTES);
  }
  const checksum = await packOpener.computeSha256(chunkHashes);
  const expectedChecksum = await fileStore.readBytes(path, { offset: databaseSizeBytes, length: CHECKSUM_BYTES });
  if (checksum.some((byte, index) => byte !== expectedChecksum[index])) {
    throw new PackError('corrupt', path);
  }
}

/** Checks the header only, which is quick enough for every launch. */
export async function openPackFile(context: PackFileContext, path: string): Promise<PackHandle> {
  await checkHeader(context, path);
  const connection = await context.packOpener.openPackFile(path);
  const enqueueTask = createTaskQueue();
  const database: OpenPack['database'] = {
    runQuery: (sql, parameters) => enqueueTask(() => connection.runQuery(sql, parameters)),
  };
  try {
    // A pack can come from anyone, so its schema must not run functions or change the file.
    await connection.runScript('PRAGMA query_only = ON; PRAGMA trusted_schema = OFF');
    return {
      pack: { info: await readPackInfo(database), database },
      timetable: await readTimetableInfo(database),
      close: () => enqueueTask(() => connection.close()),
    };
  } catch (error) {
    await connection.close();
    throw new PackError('corrupt', path, { cause: error });
  }
}
