import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-app';
import type { OperationDrafts } from '@/models/operations/drafts';

/** Like `useState`, for input of the active operation that must survive process death. */
export function useDraft<Key extends keyof OperationDrafts>(
  key: Key,
): [OperationDrafts[Key], (value: OperationDrafts[Key]) => void] {
  const { drafts } = useServices().operations;
  return [useStore(drafts.store, (state) => state.drafts[key]), (value) => drafts.setDraft(key, value)];
}
