import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import type { AllowanceLine } from '@/models/shifts/allowances/lines';
import { describeMonthSplit, formatHoursWithUnit } from '@/models/shifts/labels';
import { getOvertime, type Shift } from '@/models/shifts/shift';

import { AllowanceLines } from '../parts/allowance-lines';
import { FigureRow } from '../parts/figure-row';

interface OvertimeSectionProps {
  shift: Shift;
}

export function OvertimeSection({ shift }: OvertimeSectionProps) {
  const { t } = useTranslation();
  const { computedMinutes, manualMinutes, totalMinutes } = getOvertime(shift);
  return totalMinutes === 0 && !shift.actualEnd ? null : (
    <Section title={t('shifts.totals.overtime')}>
      <ListGroup>
        <FigureRow
          title={t('shifts.detail.computedOvertime')}
          subtitle={t('shifts.detail.computedOvertimeHint')}
          value={formatHoursWithUnit(computedMinutes)}
        />
        <FigureRow title={t('shifts.detail.manualOvertime')} value={formatHoursWithUnit(manualMinutes)} />
        <FigureRow isTotal title={t('shifts.totals.sum')} value={formatHoursWithUnit(totalMinutes)} />
      </ListGroup>
    </Section>
  );
}

interface AllowanceSectionProps {
  shift: Shift;
  lines: AllowanceLine[] | null;
}

export function AllowanceSection({ shift, lines }: AllowanceSectionProps) {
  const { t } = useTranslation();
  const notes = [
    !shift.actualEnd && t('shifts.detail.plannedAllowance'),
    !shift.plan?.hasNightAllowance && t('shifts.detail.noNightAllowance'),
    lines && describeMonthSplit(lines),
  ];
  return (
    <Section title={t('shifts.totals.allowances')} footnote={lines ? notes.filter(Boolean).join(' ') : undefined}>
      <AllowanceLines lines={lines} />
    </Section>
  );
}
