import { UserError } from '@/lib/errors';
import { formatDecimal } from '@/lib/format';
import { t } from '@/lib/i18n';
import { MAX_SHAPE_LABEL_LENGTH } from '@/models/maps/map-shape';

/** The greatest number of characters for each kind of input. */
export const MAX_TEXT_LENGTHS = {
  callSign: 40,
  task: 500,
  reason: 80,
  reference: 80,
  attribute: 80,
  label: MAX_SHAPE_LABEL_LENGTH,
  description: 5000,
  notes: 20_000,
};

type TextKind = keyof typeof MAX_TEXT_LENGTHS;

export function parseOptionalText(kind: TextKind, text: string): string {
  const maxLength = MAX_TEXT_LENGTHS[kind];
  const trimmed = text.trim();
  if (trimmed.length > maxLength) {
    throw new UserError(
      `${kind}.length must be at most ${maxLength}, received ${trimmed.length}`,
      t('operations.errors.textTooLong', { maxLength: formatDecimal(maxLength) }),
    );
  }
  return trimmed;
}

export function parseRequiredText(kind: TextKind, text: string): string {
  const trimmed = parseOptionalText(kind, text);
  if (trimmed === '') {
    throw new UserError(`${kind} must not be empty`, t('operations.errors.textMissing'));
  }
  return trimmed;
}
