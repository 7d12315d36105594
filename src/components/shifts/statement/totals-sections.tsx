import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { joinDetails } from '@/lib/format';
import { formatHoursWithUnit, getCounterLabel } from '@/models/shifts/labels';
import type { Totals } from '@/models/shifts/summary';

import { AllowanceLines } from '../parts/allowance-lines';
import { FigureRow } from '../parts/figure-row';

interface TotalsSectionsProps {
  totals: Totals;
}

export function TotalsSections({ totals }: TotalsSectionsProps) {
  const { t } = useTranslation();
  const hasRates = totals.allowanceCents !== null;
  const hoursDetails = joinDetails(
    t('shifts.totals.shiftCount', { count: totals.shiftCount }),
    totals.extraMinutes > 0 && t('shifts.totals.extraHours', { hours: formatHoursWithUnit(totals.extraMinutes) }),
  );

  return (
    <>
      <ListGroup>
        <FigureRow
          title={t('shifts.totals.hours')}
          subtitle={hoursDetails}
          value={formatHoursWithUnit(totals.workedMinutes)}
        />
        <FigureRow title={t('shifts.totals.overtime')} value={formatHoursWithUnit(totals.overtimeMinutes)} />
        {totals.absences.map(({ kind, dayCount, cancelledShiftCount }) => (
          <FigureRow
            key={kind}
            title={t(`shifts.absences.${kind}.name`)}
            subtitle={
              cancelledShiftCount > 0
                ? t('shifts.totals.cancelledShiftCount', { count: cancelledShiftCount })
                : undefined
            }
            value={t('shifts.absence.dayCount', { count: dayCount })}
          />
        ))}
      </ListGroup>
      <Section title={t('shifts.totals.allowances')} footnote={hasRates ? t('shifts.totals.roundingNote') : undefined}>
        <AllowanceLines lines={hasRates ? totals.allowanceLines : null} />
      </Section>
      {totals.counters.length > 0 ? (
        <Section title={t('shifts.detail.counters')}>
          <ListGroup>
            {totals.counters.map(({ key, count }) => (
              <FigureRow key={key} title={getCounterLabel(key)} value={String(count)} />
            ))}
          </ListGroup>
        </Section>
      ) : null}
    </>
  );
}
