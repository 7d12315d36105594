import { useCallback } from 'react';

import { useServices } from '@/hooks/use-app';
import type { DescriptionContent, SubjectRef } from '@/models/operations/description';
import { getDescriptionDraftKey } from '@/models/operations/drafts';

import { useDraft } from './use-draft';

/** Returns the edited content of `subject`, which starts as `saved`, and an update function that stays stable while typing. */
export function useDescriptionDraft(
  subject: SubjectRef,
  saved: DescriptionContent,
): [DescriptionContent, (changes: Partial<DescriptionContent>) => void] {
  const { drafts } = useServices().operations;
  const key = getDescriptionDraftKey(subject);
  const [draft] = useDraft(key);

  const updateContent = useCallback(
    (changes: Partial<DescriptionContent>) => {
      const { text, attributes } = drafts.store.getState().drafts[key]?.content ?? saved;
      drafts.setDraft(key, { subject, content: { text, attributes, ...changes } });
    },
    [drafts, key, subject, saved],
  );

  return [draft?.content ?? saved, updateContent];
}
