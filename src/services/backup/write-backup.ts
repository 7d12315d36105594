import type { SqlReader } from '@/api/database';
import type { FileStore, StoredFile } from '@/api/files';
import type { ReportProgress } from '@/lib/progress';
import { type BackupScope, isTableInScope } from '@/models/backup/backup-record';
import { countRows, readTablePages } from '@/repositories/backup/table-copy';
import { MIGRATIONS } from '@/repositories/database/migrations';
import { listReferencedPaths, listTables } from '@/repositories/database/schema-catalog';
import type { ServiceContext } from '@/services/service-context';

import { type BackupWriter, createBackupWriter } from './backup-stream';
import { readPortableSettings } from './portable-settings';

const FILE_CHUNK_BYTE_COUNT = 1024 * 1024;
/** Only for the progress bar. */
const ESTIMATED_ROW_BYTE_COUNT = 150;

export interface BackupRequest {
  path: string;
  scope: BackupScope;
  password: string;
  reportProgress: ReportProgress;
}

type AddProgress = (byteCount: number) => Promise<void>;

async function writeFile(
  writer: BackupWriter,
  fileStore: FileStore,
  { path, byteCount }: StoredFile,
  addProgress: AddProgress,
): Promise<void> {
  await writer.writeRecord({ type: 'file', path, byteCount });
  for (let offset = 0; offset < byteCount; offset += FILE_CHUNK_BYTE_COUNT) {
    const length = Math.min(FILE_CHUNK_BYTE_COUNT, byteCount - offset);
    await writer.writeFrame(await fileStore.readBytes(path, { offset, length }));
    await addProgress(length);
  }
}

async function writeContents(
  writer: BackupWriter,
  reader: SqlReader,
  fileStore: FileStore,
  request: BackupRequest,
): Promise<void> {
  const tables = (await listTables(reader)).filter(({ name }) => isTableInScope(name, request.scope));
  const referencedPaths = new Set(await listReferencedPaths(reader, tables));
  const files = (await fileStore.listFiles('')).filter(({ path }) => referencedPaths.has(path));
  const fileByteCount = files.reduce((sum, file) => sum + file.byteCount, 0);
  const totalByteCount = fileByteCount + (await countRows(reader, tables)) * ESTIMATED_ROW_BYTE_COUNT;
  let writtenByteCount = 0;

  function addProgress(byteCount: number): Promise<void> {
    writtenByteCount += byteCount;
    return request.reportProgress(writtenByteCount / totalByteCount);
  }

  for (const table of tables) {
    await readTablePages(reader, table, async (rows) => {
      await writer.writeRecord({ type: 'rows', tableName: table.name, columnNames: table.columnNames, rows });
      await addProgress(rows.length * ESTIMATED_ROW_BYTE_COUNT);
    });
  }
  for (const file of files) {
    await writeFile(writer, fileStore, file, addProgress);
  }
}

export async function writeBackup(context: ServiceContext, request: BackupRequest): Promise<void> {
  const { fileStore } = context;
  const { path, scope, password } = request;
  const writer = await createBackupWriter(context, path, password);
  await writer.writeRecord({
    type: 'manifest',
    scope,
    schemaVersion: MIGRATIONS.length,
    createdAt: context.clock.getNow().toISOString(),
    settings: scope === 'everything' ? readPortableSettings(context.settingsStorage) : {},
  });
  // One transaction, so that the rows and files are those of one moment.
  await context.database.runTransaction((transaction) => writeContents(writer, transaction, fileStore, request));
  await writer.writeRecord({ type: 'end' });
}
