import type { SqlReader } from '@/api/database';
import { REGION_DIRECTORY, TEMPORARY_DIRECTORY } from '@/api/files';
import { listReferencedPaths, listTables } from '@/repositories/database/schema-catalog';

import type { TrackedFileStore } from './tracked-file-store';

function needsRow(path: string): boolean {
  return !path.startsWith(`${REGION_DIRECTORY}/`) && !path.startsWith(`${TEMPORARY_DIRECTORY}/`);
}

/** Deletes files of earlier launches that no row refers to. A failed save or process death leaves them. */
export async function deleteOrphanFiles(database: SqlReader, fileStore: TrackedFileStore): Promise<void> {
  const files = await fileStore.listFiles('');
  const referencedPaths = new Set(await listReferencedPaths(database, await listTables(database)));
  for (const { path } of files) {
    if (needsRow(path) && !referencedPaths.has(path) && !fileStore.writtenPaths.has(path)) {
      await fileStore.deletePath(path);
    }
  }
}
