import { formatCents, formatDateWithWeekday, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { PdfBlock } from '@/models/documents/pdf/blocks';
import { sumAmountCents } from '@/models/shifts/allowances/lines';
import {
  formatHours,
  formatTimeRange,
  getCategoryLabel,
  getClockChangeLabel,
  getDeviationLabel,
  getShiftName,
  listMonthWarnings,
} from '@/models/shifts/labels';
import { getWorkedRange } from '@/models/shifts/shift';
import { isSplitRow, type MonthSummary, type StatementRow, type Totals } from '@/models/shifts/summary';

function listRowCells(row: StatementRow, hasRates: boolean): string[] {
  const { shift, workedMinutes, overtimeMinutes, allowanceLines } = row;
  const range = getWorkedRange(shift);
  return [
    formatDateWithWeekday(shift.date),
    joinDetails(getShiftName(shift), getDeviationLabel(shift), getClockChangeLabel(shift)),
    range ? `${formatTimeRange(range)}${isSplitRow(row) ? ' *' : ''}` : '',
    range ? formatHours(workedMinutes) : '',
    overtimeMinutes > 0 ? formatHours(overtimeMinutes) : '',
    ...(hasRates ? [range ? formatCents(sumAmountCents(allowanceLines)) : ''] : []),
  ];
}

function buildShiftTable({ rows, totals }: MonthSummary): PdfBlock {
  const columns = t('shifts.statement.columns', { returnObjects: true });
  const { allowanceCents } = totals;
  const hasRates = allowanceCents !== null;
  return {
    kind: 'table',
    columns: [
      { title: columns.date, weight: 4 },
      { title: columns.shift, weight: 6 },
      { title: columns.time, weight: 3.6 },
      { title: columns.hours, weight: 2.4, align: 'right' },
      { title: columns.overtime, weight: 3, align: 'right' },
      ...(hasRates ? [{ title: columns.amount, weight: 2.6, align: 'right' as const }] : []),
    ],
    rows: rows.map((row) => listRowCells(row, hasRates)),
    totals: [
      t('shifts.totals.sum'),
      t('shifts.totals.shiftCount', { count: totals.shiftCount }),
      '',
      formatHours(totals.workedMinutes),
      formatHours(totals.overtimeMinutes),
      ...(hasRates ? [formatCents(allowanceCents)] : []),
    ],
  };
}

function listAllowanceBlocks({ allowanceLines, allowanceCents }: Totals): PdfBlock[] {
  if (allowanceCents === null || allowanceLines.length === 0) {
    return [];
  }
  const columns = t('shifts.statement.columns', { returnObjects: true });
  return [
    { kind: 'heading', text: t('shifts.totals.allowances') },
    {
      kind: 'table',
      columns: [
        { title: columns.category, weight: 5 },
        { title: columns.hours, weight: 2, align: 'right' },
        { title: columns.rate, weight: 2, align: 'right' },
        { title: columns.amount, weight: 2, align: 'right' },
      ],
      rows: allowanceLines.map((line) => [
        getCategoryLabel(line),
        formatHours(line.minutes),
        formatCents(line.centsPerHour),
        formatCents(line.amountCents),
      ]),
      totals: [t('shifts.totals.sum'), '', '', formatCents(allowanceCents)],
    },
    { kind: 'note', text: t('shifts.totals.roundingNote') },
  ];
}

function listNotes(condition: boolean, text: string): PdfBlock[] {
  return condition ? [{ kind: 'note', text }] : [];
}

/** The statement is meant to be handed in, so it leaves out partners, notes and counters. */
export function buildStatementBlocks(summary: MonthSummary): PdfBlock[] {
  const hasPlannedTimes = summary.rows.some(({ shift }) => getWorkedRange(shift) && !shift.actualEnd);
  return [
    ...listAllowanceBlocks(summary.totals),
    ...listMonthWarnings(summary).map((text) => ({ kind: 'note' as const, text })),
    { kind: 'heading', text: t('shifts.totals.shifts') },
    buildShiftTable(summary),
    ...listNotes(summary.rows.some(isSplitRow), `* ${t('shifts.statement.splitNote')}`),
    ...listNotes(hasPlannedTimes, t('shifts.statement.plannedTimesNote')),
  ];
}
