import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { MissingProfileBanner } from '@/components/documents/missing-profile-banner';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useCalendarMonth } from '@/hooks/shifts/use-shift-queries';
import { useToday } from '@/hooks/shifts/use-today';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { addMonths, getMonth, type IsoMonth } from '@/models/shifts/date-range';
import { formatMonth, listMonthWarnings } from '@/models/shifts/labels';
import type { MonthSummary } from '@/models/shifts/summary';

import { PeriodStepper } from '../parts/period-stepper';
import { EmptyPeriod } from './empty-period';
import { ShiftRow } from './shift-row';
import { TotalsSections } from './totals-sections';

function Statement({ summary }: { summary: MonthSummary }) {
  const { t } = useTranslation();
  const { rows, totals } = summary;
  if (rows.length === 0) {
    return <EmptyPeriod />;
  }
  return (
    <>
      {listMonthWarnings(summary).map((message) => (
        <Banner key={message} message={message} />
      ))}
      <MissingProfileBanner />
      <TotalsSections totals={totals} />
      <Section title={t('shifts.totals.shifts')} footnote={t('shifts.statement.plannedTimesNote')}>
        <ListGroup>
          {rows.map((row) => (
            <ShiftRow key={row.shift.id} row={row} hasRates={totals.allowanceCents !== null} />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}

interface StatementScreenProps {
  initialMonth?: IsoMonth;
}

export function StatementScreen({ initialMonth }: StatementScreenProps) {
  const { t } = useTranslation();
  const { shifts } = useServices();
  const today = useToday();
  const [month, setMonth] = useState(initialMonth ?? getMonth(today));
  const query = useCalendarMonth(month);
  const exportPdf = useCommand(shifts.exportStatementPdf);
  const exportCsv = useCommand(shifts.exportStatementCsv);

  const exportButtons = (
    <View className="flex-row gap-2">
      <Button
        size="large"
        className="flex-1 px-2"
        icon={FileText}
        label={t('shifts.statement.exportPdf')}
        isLoading={exportPdf.isPending}
        onPress={() => exportPdf.run(month)}
      />
      <Button
        size="large"
        variant="secondary"
        icon={FileSpreadsheet}
        label={t('shifts.statement.exportCsv')}
        accessibilityLabel={t('shifts.statement.exportCsvLabel')}
        isLoading={exportCsv.isPending}
        onPress={() => exportCsv.run(month)}
      />
    </View>
  );

  return (
    <Screen title={t('shifts.statement.title')} footer={query.data?.rows.length ? exportButtons : null}>
      <PeriodStepper
        unit="month"
        title={formatMonth(month)}
        onStep={(stepCount) => setMonth(addMonths(month, stepCount))}
      />
      <QueryState query={query}>{(summary) => <Statement summary={summary} />}</QueryState>
    </Screen>
  );
}
