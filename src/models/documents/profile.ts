import { z } from 'zod';

import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

export const MAX_PROFILE_FIELD_LENGTH = 120;

const profileFieldSchema = z.string().trim().max(MAX_PROFILE_FIELD_LENGTH);

export const profileSchema = z.object({
  rank: profileFieldSchema,
  name: profileFieldSchema,
  unit: profileFieldSchema,
  serviceNo: profileFieldSchema,
  phone: profileFieldSchema.regex(/^[\d\s+()/.–-]*$/, { error: () => t('documents.profile.invalidPhone') }),
  email: profileFieldSchema.regex(/^([^\s@]+@[^\s@]+\.[^\s@]+)?$/, {
    error: () => t('documents.profile.invalidEmail'),
  }),
});

/** The officer's service details. Every field may be empty. */
export type Profile = z.infer<typeof profileSchema>;

export const EMPTY_PROFILE: Profile = { rank: '', name: '', unit: '', serviceNo: '', phone: '', email: '' };

/** Returns "POK Anna Berg". */
export function formatOfficerName({ rank, name }: Profile): string {
  return `${rank} ${name}`.trim();
}

export function identifiesOfficer({ name, serviceNo }: Profile): boolean {
  return name !== '' || serviceNo !== '';
}

/** Returns the lines of the page header that have content. */
export function formatSenderLines(profile: Profile): string[] {
  const { unit, serviceNo, phone, email } = profile;
  return [
    unit,
    joinDetails(formatOfficerName(profile), serviceNo && t('documents.pdf.serviceNo', { serviceNo })),
    joinDetails(phone && t('documents.pdf.phone', { phone }), email),
  ].filter((line) => line !== '');
}
