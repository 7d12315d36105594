import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/lib/task-queue';
import type { OperationDrafts } from '@/models/operations/drafts';
import { deleteDraft, findDrafts, upsertDraft } from '@/repositories/operations/drafts';
import type { ServiceContext } from '@/services/service-context';

interface DraftState {
  operationId: string | null;
  drafts: OperationDrafts;
  hasWriteFailed: boolean;
}

export interface DraftService {
  store: StoreApi<DraftState>;
  /** Updates the store at once and the database as soon as it is free. `undefined` removes the draft. */
  setDraft<Key extends keyof OperationDrafts>(key: Key, value: OperationDrafts[Key]): void;
  /** Writes the database first, and rejects when that fails. */
  saveDraft<Key extends keyof OperationDrafts>(
    operationId: string,
    key: Key,
    value: NonNullable<OperationDrafts[Key]>,
  ): Promise<void>;
  /** Resolves once all drafts have been written or their write has failed. */
  flushDrafts(): Promise<void>;
  loadDrafts(operationId: string): Promise<void>;
  /** Empties the store and assigns it to `operationId`. */
  resetDrafts(operationId: string | null): void;
}

export function createDraftService({ database }: ServiceContext): DraftService {
  const store = createStore<DraftState>(() => ({ operationId: null, drafts: {}, hasWriteFailed: false }));
  const enqueueTask = createTaskQueue();
  const unwrittenKeys = new Set<keyof OperationDrafts>();

  async function writeDraft(operationId: string, key: keyof OperationDrafts): Promise<void> {
    const value = store.getState().drafts[key];
    unwrittenKeys.delete(key);
    try {
      await (value === undefined
        ? deleteDraft(database, operationId, key)
        : upsertDraft(database, operationId, key, value));
      store.setState({ hasWriteFailed: false });
    } catch {
      unwrittenKeys.add(key);
      store.setState({ hasWriteFailed: true });
    }
  }

  function flushDrafts(): Promise<void> {
    return enqueueTask(async () => {
      const { operationId } = store.getState();
      if (operationId !== null) {
        await Promise.all([...unwrittenKeys].map((key) => writeDraft(operationId, key)));
      }
    });
  }

  return {
    store,
    flushDrafts,
    setDraft(key, value) {
      store.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: value } }));
      unwrittenKeys.add(key);
      void flushDrafts();
    },
    async saveDraft(operationId, key, value) {
      await upsertDraft(database, operationId, key, value);
      store.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: value } }));
    },
    async loadDrafts(operationId) {
      store.setState({ operationId, drafts: await findDrafts(database, operationId) });
    },
    resetDrafts(operationId) {
      unwrittenKeys.clear();
      store.setState({ operationId, drafts: {}, hasWriteFailed: false });
    },
  };
}
