import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { type AddressRef, addressRefSchema } from '@/models/addresses/address-ref';
import { getDescriptionDrafts } from '@/models/operations/drafts';
import { endOperation, recordArrival, startOperation, undoArrival } from '@/models/operations/lifecycle';
import type { Operation, OperationDraft } from '@/models/operations/operation';
import { findGap } from '@/models/operations/tracker';
import { deleteDrafts } from '@/repositories/operations/drafts';
import { insertEvent } from '@/repositories/operations/events';
import { clearTracking, findActiveOperationState, insertOperation } from '@/repositories/operations/operations';
import { insertTrackGap } from '@/repositories/operations/tracks';
import type { ServiceContext } from '@/services/service-context';
import type { TemplateServices } from '@/services/templates';

import { type OperationParts, releaseActiveOperation } from './operation-parts';

export interface OperationStart {
  address: AddressRef;
  /** The operation gets copies of this template's notes and staging positions. Defaults to the template at `address`. */
  templateId?: string | null;
}

export interface LifecycleService {
  /** Rejects while another operation is active. */
  startOperation(start: OperationStart): Promise<Operation>;
  /** Logs the arrival now, or at the time of stopping that was offered. An earlier arrival is kept. */
  recordArrival(operationId: string, stoppedAt?: string): Promise<void>;
  undoArrival(operationId: string): Promise<void>;
  /** Saves a running recording, typed notes and changed descriptions, then closes the operation. */
  endOperation(operationId: string): Promise<void>;
  /** Continues the operation that was active when the process ended. */
  restoreOperation(): Promise<void>;
}

export function createLifecycleService(
  context: ServiceContext & { templates: TemplateServices },
  parts: OperationParts,
): LifecycleService {
  const { database, clock, random, templates } = context;
  const { writer, position, tracking, drafts } = parts;

  async function insertStartedOperation({ address, templateId }: OperationStart): Promise<Operation> {
    const startedAt = clock.getNow().toISOString();
    const template = templateId
      ? (await templates.getTemplates()).find(({ id }) => id === templateId)
      : await templates.findTemplateAt(address);
    const draft: OperationDraft = {
      id: random.createId(),
      status: 'draft',
      createdAt: startedAt,
      address: addressRefSchema.parse(address),
      templateId: template?.id ?? null,
    };
    const operation = { ...startOperation(draft, startedAt), notes: template?.notes ?? '' };
    await database.runTransaction(async (transaction) => {
      const active = await findActiveOperationState(transaction);
      if (active !== null) {
        throw new UserError(`Operation "${active.operation.id}" is still active`, t('operations.errors.alreadyActive'));
      }
      await insertOperation(transaction, operation);
      if (template) {
        await templates.copyStagingPositions(transaction, template, operation.id, startedAt);
      }
    });
    return operation;
  }

  async function saveUnsavedInput(operationId: string): Promise<void> {
    await parts.recorder.stopRecording();
    await parts.notes.saveNoteDraft();
    for (const { subject, content } of getDescriptionDrafts(drafts.store.getState().drafts)) {
      await parts.descriptions.saveDescription(operationId, subject, { content });
    }
  }

  return {
    async startOperation(start) {
      const operation = await insertStartedOperation(start);
      drafts.resetDrafts(operation.id);
      tracking.publishStatus(null);
      writer.publishOperation(operation);
      await position.requestBackgroundUpdates('operation');
      // The operation runs while the permission prompt is open.
      void position.requestAccess();
      return operation;
    },

    recordArrival: (operationId, stoppedAt) =>
      writer.runLoggedWrite(operationId, async ({ operation, loggedAt, saveOperation }) => {
        // The tap can come just after an automatic arrival.
        if (operation.status === 'enRoute') {
          const arrivedAt = stoppedAt !== undefined && stoppedAt < loggedAt ? stoppedAt : loggedAt;
          await saveOperation(recordArrival(operation, arrivedAt, 'manual'));
        }
      }),

    undoArrival: (operationId) =>
      writer.runLoggedWrite(operationId, async ({ transaction, operation, loggedAt, saveOperation }) => {
        await saveOperation(undoArrival(operation));
        await insertEvent(transaction, {
          id: random.createId(),
          operationId,
          kind: 'arrivalUndone',
          occurredAt: loggedAt,
        });
      }),

    async endOperation(operationId) {
      if (drafts.store.getState().operationId === operationId) {
        await saveUnsavedInput(operationId);
      }
      await writer.runLoggedWrite(operationId, async (write) => {
        const { tracker } = write.tracking;
        const finalGap = tracker && findGap(tracker.lastPoint.timestampMs, Date.parse(write.loggedAt));
        if (finalGap) {
          await insertTrackGap(write.transaction, operationId, finalGap);
        }
        await clearTracking(write.transaction, operationId);
        await deleteDrafts(write.transaction, operationId);
        await write.saveOperation(endOperation(write.operation, write.loggedAt));
      });
      await releaseActiveOperation(parts);
    },

    async restoreOperation() {
      const state = await findActiveOperationState(database);
      if (state === null) {
        await releaseActiveOperation(parts);
        return;
      }
      await drafts.loadDrafts(state.operation.id);
      tracking.publishStatus(state);
      writer.activeStore.setState({ operation: state.operation, isLoaded: true, isReopenPending: true });
      await position.requestBackgroundUpdates('operation');
    },
  };
}
