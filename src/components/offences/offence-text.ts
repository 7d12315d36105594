import { formatDecimal, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatOffenceTitle, type Offence } from '@/models/offences/offence';

/** Returns "55" or "112,50". */
export function formatEuroAmount(cents: number): string {
  return formatDecimal(cents / 100, cents % 100 === 0 ? 0 : 2);
}

/** Returns "55 €" or "112,50 €". */
export function formatFine(cents: number): string {
  return t('common.units.euros', { value: formatEuroAmount(cents) });
}

/** Returns "150 € · 2 Punkte · 1 Monat Fahrverbot". */
function formatSanctions({ fineCents, points, drivingBanMonths }: Offence): string {
  return joinDetails(
    formatFine(fineCents),
    points > 0 && t('offences.row.points', { count: points }),
    drivingBanMonths > 0 && t('offences.row.drivingBan', { count: drivingBanMonths }),
  );
}

/** Joins each "§" to its number, so that a line never ends between them. */
export function keepSectionSignsAttached(text: string): string {
  return text.replaceAll('§ ', '§\u00a0');
}

/** Returns the lines that an officer pastes into a report. */
export function formatOffenceSummary(offence: Offence): string {
  return [
    t('offences.detail.title', { code: offence.code }),
    formatOffenceTitle(offence),
    formatSanctions(offence),
    offence.legalBasis,
  ].join('\n');
}
