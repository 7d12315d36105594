import { TEMPORARY_DIRECTORY } from '@/api/files';
import { getBerlinDate } from '@/lib/berlin-time';
import { UserError } from '@/lib/errors';
import { buildFileName } from '@/lib/file-name';
import { t } from '@/lib/i18n';
import { createProgressReporter } from '@/lib/progress';
import type { BackupManifest, BackupScope } from '@/models/backup/backup-record';
import type { OperationServices } from '@/services/operations';
import type { ServiceContext } from '@/services/service-context';

import { checkHeader } from './backup-header';
import { createBackupReader, readBackupHeader } from './backup-stream';
import { readManifest, restoreBackup } from './restore-backup';
import { writeBackup } from './write-backup';

const FILE_EXTENSION = 'streifenbuch';
const PICKED_BACKUP_PATH = `${TEMPORARY_DIRECTORY}/picked-backup`;

type OnProgress = (fraction: number) => void;

export interface UnlockedBackup {
  manifest: BackupManifest;
  /** Can be called once. The app must restart afterwards, because services hold the earlier data in memory. */
  restore(onProgress: OnProgress): Promise<void>;
}

export interface BackupServices {
  shareBackup(scope: BackupScope, password: string, onProgress: OnProgress): Promise<void>;
  /** Resolves with the name of the picked file, or with null when the user cancels. */
  pickBackup(): Promise<string | null>;
  unlockPickedBackup(password: string): Promise<UnlockedBackup>;
}

export function createBackupServices(context: ServiceContext & { operations: OperationServices }): BackupServices {
  const { fileStore } = context;

  // Both directions hold the database for a long time, which would stall tracking and the log.
  async function assertNoActiveOperation(): Promise<void> {
    if (await context.operations.getActiveOperation()) {
      throw new UserError('A backup needs every operation to be closed', t('settings.backup.operationActive'));
    }
  }

  return {
    async shareBackup(scope, password, onProgress) {
      await assertNoActiveOperation();
      const title = t(`settings.backup.fileNames.${scope}`, { date: getBerlinDate(context.clock.getNow()) });
      const path = `${TEMPORARY_DIRECTORY}/${buildFileName(title, FILE_EXTENSION)}`;
      try {
        await writeBackup(context, { path, scope, password, reportProgress: createProgressReporter(onProgress) });
      } catch (error) {
        await fileStore.deletePath(path);
        throw error;
      }
      await context.sharing.shareFile(path, 'application/octet-stream');
    },

    async pickBackup() {
      await assertNoActiveOperation();
      const file = await context.filePicker.pickFile();
      if (file === null) {
        return null;
      }
      await fileStore.importFile(file.uri, PICKED_BACKUP_PATH);
      checkHeader(await readBackupHeader(fileStore, PICKED_BACKUP_PATH));
      return file.name;
    },

    async unlockPickedBackup(password) {
      const reader = await createBackupReader(context, PICKED_BACKUP_PATH, password);
      const manifest = await readManifest(reader);
      return {
        manifest,
        restore: (onProgress) => restoreBackup(context, reader, manifest, createProgressReporter(onProgress)),
      };
    },
  };
}
