import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { Offence } from '@/models/offences/offence';

interface SanctionBadgesProps {
  offence: Offence;
}

/** Place it in a wrapping row. */
export function SanctionBadges({ offence: { points, drivingBanMonths } }: SanctionBadgesProps) {
  const { t } = useTranslation();
  return (
    <>
      {points > 0 ? <Badge tone="error" label={t('offences.row.points', { count: points })} /> : null}
      {drivingBanMonths > 0 ? (
        <Badge tone="warning" label={t('offences.row.drivingBan', { count: drivingBanMonths })} />
      ) : null}
    </>
  );
}
