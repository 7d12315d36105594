import { t } from '@/lib/i18n';

/** An expected failure. `message` is technical English; `userMessage` is the translated text that the user sees. */
export class UserError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.userMessage = userMessage;
  }
}

export class StorageFullError extends UserError {
  constructor(requiredBytes: number, freeBytes: number) {
    super(`requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`, t('common.errors.storageFull'));
  }
}

export function hasErrorMessage(error: unknown, text: string): boolean {
  return String(error).includes(text);
}

export function isStorageFullError(error: unknown): boolean {
  return error instanceof StorageFullError || hasErrorMessage(error, 'database or disk is full');
}

export function getUserMessage(error: unknown): string {
  if (error instanceof UserError) {
    return error.userMessage;
  }
  return isStorageFullError(error) ? t('common.errors.storageFull') : t('common.errors.unexpected');
}
