import { z } from 'zod';

import { t } from '@/lib/i18n';

import { backupScopeSchema } from './backup-record';

export const MIN_PASSWORD_LENGTH = 10;

/** Keyboards differ in how they compose umlauts, and append a space after a suggestion. */
export function normalizePassword(password: string): string {
  return password.normalize('NFKC').trim();
}

export const backupFormSchema = z
  .object({
    scope: backupScopeSchema,
    password: z
      .string()
      .refine(
        (password) => normalizePassword(password).length >= MIN_PASSWORD_LENGTH,
        t('settings.backup.passwordTooShort', { count: MIN_PASSWORD_LENGTH }),
      ),
    repeatedPassword: z.string(),
  })
  .refine(({ password, repeatedPassword }) => normalizePassword(password) === normalizePassword(repeatedPassword), {
    path: ['repeatedPassword'],
    message: t('settings.backup.passwordMismatch'),
  });

export type BackupForm = z.infer<typeof backupFormSchema>;
