import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useYearSummary } from '@/hooks/shifts/use-shift-queries';
import { useToday } from '@/hooks/shifts/use-today';
import { formatCents, formatMonthName, joinDetails } from '@/lib/format';
import { formatHoursWithUnit, formatOvertime } from '@/models/shifts/labels';
import type { MonthSummary } from '@/models/shifts/summary';

import { PeriodStepper } from '../parts/period-stepper';
import { EmptyPeriod } from './empty-period';
import { TotalsSections } from './totals-sections';

function MonthRow({ summary: { month, totals, isBelowFederalThreshold } }: { summary: MonthSummary }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={formatMonthName(Number(month.slice(5)))}
      subtitle={joinDetails(
        formatHoursWithUnit(totals.workedMinutes),
        totals.overtimeMinutes > 0 && `${t('shifts.totals.overtime')} ${formatOvertime(totals.overtimeMinutes)}`,
        isBelowFederalThreshold && t('shifts.totals.belowThresholdShort'),
      )}
      value={totals.allowanceCents === null ? undefined : formatCents(totals.allowanceCents)}
      onPress={() => router.navigate({ pathname: '/shifts/statement', params: { month } })}
    />
  );
}

interface YearScreenProps {
  initialYear?: number;
}

export function YearScreen({ initialYear }: YearScreenProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [year, setYear] = useState(initialYear ?? Number(today.slice(0, 4)));
  const query = useYearSummary(year);

  return (
    <Screen title={t('shifts.year.title')}>
      <PeriodStepper unit="year" title={String(year)} onStep={(stepCount) => setYear(year + stepCount)} />
      <QueryState query={query}>
        {({ months, totals }) =>
          months.every(({ rows }) => rows.length === 0) ? (
            <EmptyPeriod />
          ) : (
            <>
              <TotalsSections totals={totals} />
              <Section title={t('shifts.year.months')} footnote={t('shifts.year.includesPlanned')}>
                <ListGroup>
                  {months.map((summary) => (
                    <MonthRow key={summary.month} summary={summary} />
                  ))}
                </ListGroup>
              </Section>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
