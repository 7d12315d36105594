import { REGION_DIRECTORY, type StoredFile } from '@/api/files';
import { listReferencedPaths, listTables } from '@/repositories/database/schema-catalog';
import type { ServiceContext } from '@/services/service-context';

/** Deletes those of `files` that no row refers to. A failed save or process death between file and row leaves them. */
export async function deleteOrphanFiles(
  { database, fileStore }: ServiceContext,
  files: readonly StoredFile[],
): Promise<void> {
  const referencedPaths = new Set(await listReferencedPaths(database, await listTables(database)));
  const orphans = files.filter(({ path }) => !referencedPaths.has(path) && !path.startsWith(`${REGION_DIRECTORY}/`));
  for (const { path } of orphans) {
    await fileStore.deletePath(path);
  }
}
