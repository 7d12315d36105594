import type { Addendum, OperationNotes } from '@/models/operations/operation';
import { parseOptionalText, parseRequiredText } from '@/models/operations/text-limits';
import { insertAddendum } from '@/repositories/operations/addenda';
import type { ServiceContext } from '@/services/service-context';

import type { DraftService } from './draft-service';
import type { OperationWriter } from './operation-writer';

/** The writes that a closed operation still allows. */
export interface NoteService {
  updateNotes(operationId: string, changes: Partial<OperationNotes>): Promise<void>;
  /** Moves the typed notes of the active operation from its drafts into the operation. */
  saveNoteDraft(): Promise<void>;
  addAddendum(operationId: string, text: string): Promise<Addendum>;
}

export function createNoteService(
  { random }: ServiceContext,
  { runNoteWrite }: OperationWriter,
  drafts: DraftService,
): NoteService {
  function updateNotes(operationId: string, changes: Partial<OperationNotes>): Promise<void> {
    return runNoteWrite(operationId, ({ operation, saveOperation }) =>
      saveOperation({
        ...operation,
        notes: parseOptionalText('notes', changes.notes ?? operation.notes),
        fileRef: parseOptionalText('reference', changes.fileRef ?? operation.fileRef),
        caseNumber: parseOptionalText('reference', changes.caseNumber ?? operation.caseNumber),
      }),
    );
  }

  return {
    updateNotes,

    async saveNoteDraft() {
      const { operationId, drafts: savedDrafts } = drafts.store.getState();
      if (operationId === null || savedDrafts.notes === undefined) {
        return;
      }
      await updateNotes(operationId, savedDrafts.notes);
      const wasEditedMeanwhile = drafts.store.getState().drafts.notes !== savedDrafts.notes;
      if (!wasEditedMeanwhile) {
        drafts.setDraft('notes', undefined);
      }
    },

    addAddendum: (operationId, text) =>
      runNoteWrite(operationId, async ({ transaction, loggedAt }) => {
        const addendum = {
          id: random.createId(),
          operationId,
          text: parseRequiredText('notes', text),
          addedAt: loggedAt,
        };
        await insertAddendum(transaction, addendum);
        return addendum;
      }),
  };
}
