import type { SqlExecutor } from '@/api/database';
import { type FileStore, type StoredFile, TEMPORARY_DIRECTORY } from '@/api/files';
import type { ReportProgress } from '@/lib/progress';
import { BackupError } from '@/models/backup/backup-error';
import { type BackupManifest, type BackupRecord, isTableInScope } from '@/models/backup/backup-record';
import { insertRows, replaceTables } from '@/repositories/backup/table-copy';
import { MIGRATIONS } from '@/repositories/database/migrations';
import { listTables, type TableInfo } from '@/repositories/database/schema-catalog';
import type { ServiceContext } from '@/services/service-context';

import type { BackupReader } from './backup-stream';
import { writePortableSettings } from './portable-settings';

const STAGING_DIRECTORY = `${TEMPORARY_DIRECTORY}/restore`;

export async function readManifest(reader: BackupReader): Promise<BackupManifest> {
  const record = await reader.readRecord();
  if (record.type !== 'manifest') {
    throw new BackupError('altered', `The first record must be "manifest", received "${record.type}"`);
  }
  if (record.schemaVersion > MIGRATIONS.length) {
    throw new BackupError('newerVersion', `schemaVersion ${record.schemaVersion} exceeds ${MIGRATIONS.length}`);
  }
  return record;
}

async function restoreRows(
  transaction: SqlExecutor,
  tables: TableInfo[],
  record: BackupRecord & { type: 'rows' },
): Promise<void> {
  const table = tables.find(({ name }) => name === record.tableName);
  if (!table || record.columnNames.some((name) => !table.columnNames.includes(name))) {
    throw new BackupError('altered', `tableName "${record.tableName}" or one of its columnNames is not in the schema`);
  }
  await insertRows(transaction, table.name, record.columnNames, record.rows);
}

async function stageFile(reader: BackupReader, fileStore: FileStore, file: StoredFile): Promise<void> {
  const stagedPath = `${STAGING_DIRECTORY}/${file.path}`;
  await fileStore.writeBytes(stagedPath, new Uint8Array());
  for (let stagedByteCount = 0; stagedByteCount < file.byteCount;) {
    const chunk = await reader.readFrame();
    await fileStore.appendBytes(stagedPath, chunk);
    stagedByteCount += chunk.length;
  }
}

/**
 * Replaces the data in the manifest's scope. Rows go into one transaction and files into a staging directory,
 * so nothing changes unless the whole backup is authentic.
 */
export async function restoreBackup(
  context: ServiceContext,
  reader: BackupReader,
  manifest: BackupManifest,
  reportProgress: ReportProgress,
): Promise<void> {
  const { fileStore } = context;

  async function restoreContents(transaction: SqlExecutor, tables: TableInfo[]): Promise<void> {
    const stagedPaths: string[] = [];
    for (let record = await reader.readRecord(); record.type !== 'end'; record = await reader.readRecord()) {
      if (record.type === 'rows') {
        await restoreRows(transaction, tables, record);
      } else if (record.type === 'file') {
        await stageFile(reader, fileStore, record);
        stagedPaths.push(record.path);
      }
      await reportProgress(reader.getProgress());
    }
    // Before the commit: if it fails, these files are orphans, which the next launch removes.
    for (const path of stagedPaths) {
      await fileStore.moveFile(`${STAGING_DIRECTORY}/${path}`, path);
    }
  }

  try {
    await context.database.runTransaction(async (transaction) => {
      const tables = (await listTables(transaction)).filter(({ name }) => isTableInScope(name, manifest.scope));
      await replaceTables(transaction, tables, () => restoreContents(transaction, tables));
    });
  } finally {
    await fileStore.deletePath(STAGING_DIRECTORY);
  }
  writePortableSettings(context.settingsStorage, manifest.settings);
}
