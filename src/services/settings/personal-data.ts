import { subMonths } from 'date-fns/subMonths';
import type { StoreApi } from 'zustand/vanilla';

import { DAY_MS } from '@/lib/berlin-time';
import {
  clearAddressDetails,
  deleteDocuments,
  findOperationIdsWithPersonalData,
} from '@/repositories/settings/personal-data';
import type { OperationServices } from '@/services/operations';
import { getOperationDirectory } from '@/services/operations/operation-files';
import type { ServiceContext } from '@/services/service-context';
import { createPersistedStore } from '@/stores/create-persisted-store';

const POSTPONEMENT_MS = 7 * DAY_MS;

interface RetentionPreferences {
  /** Zero turns the reminder off. */
  retentionMonths: number;
  postponedUntilMs: number;
}

export interface PersonalDataService {
  preferences: StoreApi<RetentionPreferences>;
  /** Deletes statements, descriptions, notes, address details, photos, audio and PDFs, and keeps the times. */
  deletePersonalData(operationIds: readonly string[]): Promise<void>;
  /** Returns the operations to ask about now: past the retention period, and not while one is active. */
  findExpiredOperationIds(): Promise<string[]>;
  postponeReminder(): void;
}

export function createPersonalDataService(
  context: ServiceContext & { operations: OperationServices },
): PersonalDataService {
  const { clock, database, fileStore, operations } = context;
  const preferences = createPersistedStore(context.settingsStorage, 'retention-preferences', {
    retentionMonths: 0,
    postponedUntilMs: 0,
  });

  return {
    preferences,
    async deletePersonalData(operationIds) {
      for (const operationId of operationIds) {
        await database.runTransaction(async (transaction) => {
          await deleteDocuments(transaction, operationId);
          await clearAddressDetails(transaction, operationId);
        });
        await operations.deletePersonalData(operationId);
        await fileStore.deletePath(getOperationDirectory(operationId));
      }
    },
    async findExpiredOperationIds() {
      const { retentionMonths, postponedUntilMs } = preferences.getState();
      const now = clock.getNow();
      if (retentionMonths === 0 || now.getTime() < postponedUntilMs || (await operations.getActiveOperation())) {
        return [];
      }
      return findOperationIdsWithPersonalData(database, subMonths(now, retentionMonths).toISOString());
    },
    postponeReminder: () => preferences.setState({ postponedUntilMs: clock.getNow().getTime() + POSTPONEMENT_MS }),
  };
}
