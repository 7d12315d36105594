import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { ListGroup } from '@/components/ui/list';
import { formatCents } from '@/lib/format';
import {
  type AllowanceLine,
  getCategoryKey,
  mergeLinesByCategory,
  sumAmountCents,
} from '@/models/shifts/allowances/lines';
import { formatHoursWithUnit, getCategoryLabel } from '@/models/shifts/labels';

import { FigureRow } from './figure-row';

interface AllowanceLinesProps {
  /** Null while no rates are confirmed. */
  lines: AllowanceLine[] | null;
}

export function AllowanceLines({ lines }: AllowanceLinesProps) {
  const { t } = useTranslation();
  if (lines === null) {
    const action = { label: t('shifts.allowances.setUp'), onPress: () => router.navigate('/settings/allowances') };
    return <Banner tone="info" message={t('shifts.allowances.noRates')} action={action} />;
  }
  return (
    <ListGroup>
      {mergeLinesByCategory(lines).map((line) => (
        <FigureRow
          key={getCategoryKey(line)}
          title={getCategoryLabel(line)}
          subtitle={t('shifts.allowances.lineDetail', {
            hours: formatHoursWithUnit(line.minutes),
            rate: formatCents(line.centsPerHour),
          })}
          value={formatCents(line.amountCents)}
        />
      ))}
      <FigureRow
        isTotal
        title={t('shifts.totals.sum')}
        subtitle={lines.length === 0 ? t('shifts.allowances.noLines') : undefined}
        value={formatCents(sumAmountCents(lines))}
      />
    </ListGroup>
  );
}
