import { TEMPORARY_DIRECTORY } from '@/api/files';
import { type AddressRef, createAddressRef } from '@/models/addresses/address-ref';
import type { OperationRecord } from '@/models/operations/operation-record';
import { findSightings } from '@/repositories/navigation/searches';
import { deleteAddenda } from '@/repositories/operations/addenda';
import { deleteVersions } from '@/repositories/operations/descriptions';
import { deleteDrafts } from '@/repositories/operations/drafts';
import { findOperationRecord } from '@/repositories/operations/operation-records';
import { deleteOperation } from '@/repositories/operations/operations';
import type { AddressServices } from '@/services/addresses';
import type { ServiceContext } from '@/services/service-context';

import { getAudioDirectory, getOperationDirectory } from './operation-files';
import { type OperationParts, releaseActiveOperation } from './operation-parts';

export interface DeletionService {
  /** Deletes an active or closed operation with all its rows and files, and its addresses from the search history. */
  deleteOperation(operationId: string): Promise<void>;
  /** Deletes the descriptions, audio, notes, addenda and drafts of an operation, and keeps its times. */
  deletePersonalData(operationId: string): Promise<void>;
}

export function createDeletionService(
  { database, fileStore, addresses }: ServiceContext & { addresses: AddressServices },
  parts: OperationParts,
): DeletionService {
  const { writer, recorder, drafts } = parts;
  const isActive = (operationId: string) => writer.activeStore.getState().operation?.id === operationId;

  // Deleted content stays in shared copies, in the system's cache and in the write-ahead log.
  async function deleteRemainingCopies(): Promise<void> {
    await fileStore.deletePath(TEMPORARY_DIRECTORY);
    await fileStore.clearCache();
    await database.runQuery('PRAGMA wal_checkpoint(TRUNCATE)');
  }

  async function listAddresses({ operation, secondaryLocations }: OperationRecord): Promise<AddressRef[]> {
    const sightings = await findSightings(database, operation.id);
    return [
      operation.address,
      ...secondaryLocations.map(({ address }) => address),
      ...sightings.map(({ label, lat, lng }) => createAddressRef({ kind: 'point', label, lat, lng })),
    ];
  }

  return {
    async deleteOperation(operationId) {
      const record = await findOperationRecord(database, operationId);
      if (record === null) {
        return;
      }
      for (const address of await listAddresses(record)) {
        await addresses.removeRecentLocation(address);
      }
      await deleteOperation(database, operationId);
      if (isActive(operationId)) {
        await releaseActiveOperation(parts);
        await recorder.discardRecording();
      }
      await fileStore.deletePath(getOperationDirectory(operationId));
      await deleteRemainingCopies();
    },

    async deletePersonalData(operationId) {
      await writer.runNoteWrite(operationId, async ({ transaction, operation, saveOperation }) => {
        await deleteVersions(transaction, operationId);
        await deleteAddenda(transaction, operationId);
        await deleteDrafts(transaction, operationId);
        await saveOperation({ ...operation, notes: '' });
      });
      if (isActive(operationId)) {
        drafts.resetDrafts(operationId);
        await recorder.discardRecording();
      }
      await fileStore.deletePath(getAudioDirectory(operationId));
      await deleteRemainingCopies();
    },
  };
}
