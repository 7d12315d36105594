import {
  type AudioClip,
  type DescriptionContent,
  type DescriptionVersion,
  EMPTY_DESCRIPTION,
  isSameDescription,
  isSameSubject,
  normalizeDescription,
  type SubjectRef,
} from '@/models/operations/description';
import { parseOptionalText } from '@/models/operations/text-limits';
import { findSubjects, insertVersion } from '@/repositories/operations/descriptions';
import type { ServiceContext } from '@/services/service-context';

import type { OperationWriter } from './operation-writer';

interface DescriptionChange {
  /** When left out, the content of the latest version is kept. */
  content?: DescriptionContent;
  audio?: AudioClip;
}

export interface DescriptionService {
  /** Appends a version. Resolves with null, and stores nothing, when neither the content nor the audio is new. */
  saveDescription(
    operationId: string,
    subject: SubjectRef,
    change: DescriptionChange,
  ): Promise<DescriptionVersion | null>;
}

export function createDescriptionService(
  { random }: ServiceContext,
  { runLoggedWrite }: OperationWriter,
): DescriptionService {
  return {
    saveDescription: (operationId, subject, { content, audio = null }) =>
      runLoggedWrite(operationId, async ({ transaction, loggedAt }) => {
        const subjects = await findSubjects(transaction, operationId);
        const versions = subjects.find((candidate) => isSameSubject(candidate, subject))?.versions ?? [];
        const previous = versions.at(-1) ?? EMPTY_DESCRIPTION;
        const { text, attributes } = normalizeDescription(subject.kind, content ?? previous);
        if (audio === null && isSameDescription(subject.kind, previous, { text, attributes })) {
          return null;
        }
        const version = {
          id: random.createId(),
          number: versions.length + 1,
          text: parseOptionalText('description', text),
          attributes,
          audio,
          savedAt: loggedAt,
        };
        await insertVersion(transaction, operationId, subject, version);
        return version;
      }),
  };
}
