import { t } from '@/lib/i18n';
import { normalizeText } from '@/lib/text/normalize-text';
import {
  type AttributeKey,
  type DescriptionContent,
  type DescriptionSubject,
  normalizeDescription,
  type SubjectKind,
  type SubjectRef,
} from '@/models/operations/description';

/** Returns "Täter 1" or "Fluchtfahrzeug". */
export function getSubjectTitle({ kind, number }: SubjectRef): string {
  return kind === 'vehicle' && number === 1
    ? t('operations.subjects.firstVehicle')
    : t(`operations.subjects.${kind}`, { number });
}

function toSentence(text: string): string {
  const sentence = text.charAt(0).toUpperCase() + text.slice(1);
  return /[.!?]$/.test(sentence) ? sentence : `${sentence}.`;
}

/**
 * Returns a description as one paragraph: weapon, appearance, licence plate, free text, escape.
 * The free text is not reworded. The result is empty for a version that has only audio.
 */
export function buildRadioMessage(kind: SubjectKind, content: DescriptionContent): string {
  const { text, attributes } = normalizeDescription(kind, content);
  const getValues = (...keys: AttributeKey[]) => keys.flatMap((key) => attributes[key] ?? []);
  const buildSentence = (key: 'weapon' | 'plain' | 'clothing' | 'licencePlate' | 'escape', values: string) =>
    values === '' ? '' : toSentence(t(`operations.radioMessage.${key}`, { values }));

  const directions = getValues('escapeDirection').map((values) => t('operations.radioMessage.direction', { values }));
  const escape = buildSentence('escape', [...getValues('escapeMode'), ...directions].join(' '));
  const freeText = text.replace(/\s*\n\s*/g, '; ');
  return [
    buildSentence('weapon', getValues('weapon').join(', ')),
    buildSentence(
      'plain',
      getValues('sex', 'age', 'height', 'build', 'hair', 'vehicleType', 'make', 'color').join(', '),
    ),
    buildSentence('clothing', getValues('clothing').join(', ')),
    buildSentence('licencePlate', getValues('licencePlate').join(', ')),
    freeText !== '' && escape !== '' ? toSentence(freeText) : freeText,
    escape,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns the last message that differs from the current one, so that a version with only new audio hides no change. */
export function findPreviousRadioMessage({ kind, versions }: DescriptionSubject): string | null {
  const messages = versions.map((version) => buildRadioMessage(kind, version));
  return messages.findLast((message) => message !== messages.at(-1)) || null;
}

/** Returns the phrases of `previous`, split at punctuation, that `current` no longer contains. */
export function findRemovedPhrases(previous: string, current: string): string[] {
  const splitPhrases = (message: string) => message.split(/[,;:.](?:\s+|$)/).filter(Boolean);
  const currentPhrases = splitPhrases(current).map(normalizeText);
  return splitPhrases(previous).filter(
    (phrase) => !currentPhrases.some((other) => other.includes(normalizeText(phrase))),
  );
}
