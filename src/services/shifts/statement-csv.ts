import { formatCents, formatDate, formatTime, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { type AllowanceLine, getCategoryKey, sumAmountCents } from '@/models/shifts/allowances/lines';
import { formatCsv, formatCsvNumber } from '@/models/shifts/csv';
import {
  getCategoryLabel,
  getClockChangeLabel,
  getDeviationLabel,
  getShiftName,
  listMonthWarnings,
} from '@/models/shifts/labels';
import { getWorkedRange } from '@/models/shifts/shift';
import { isSplitRow, type MonthSummary, type StatementRow, type Totals } from '@/models/shifts/summary';

type Figures = Pick<StatementRow, 'workedMinutes' | 'overtimeMinutes' | 'allowanceLines'>;

function formatCsvHours(minutes: number): string {
  return formatCsvNumber(minutes / 60);
}

function getCategoryTitle(line: AllowanceLine): string {
  return t('shifts.statement.categoryColumn', { name: getCategoryLabel(line), rate: formatCents(line.centsPerHour) });
}

function listFigureCells({ workedMinutes, overtimeMinutes, allowanceLines }: Figures, totals: Totals): string[] {
  const categoryCells = totals.allowanceLines.map((category) => {
    const line = allowanceLines.find((candidate) => getCategoryKey(candidate) === getCategoryKey(category));
    return formatCsvHours(line?.minutes ?? 0);
  });
  const amountCell = totals.allowanceCents === null ? '' : formatCsvNumber(sumAmountCents(allowanceLines) / 100);
  return [formatCsvHours(workedMinutes), formatCsvHours(overtimeMinutes), ...categoryCells, amountCell];
}

function listRowCells(row: StatementRow, totals: Totals): string[] {
  const { shift } = row;
  const range = getWorkedRange(shift);
  return [
    formatDate(shift.date),
    getShiftName(shift),
    joinDetails(getDeviationLabel(shift), getClockChangeLabel(shift), isSplitRow(row) && t('shifts.statement.partial')),
    range ? formatTime(range.start) : '',
    range ? formatTime(range.end) : '',
    ...listFigureCells(row, totals),
    shift.partner,
    shift.notes,
  ];
}

/** One row per shift and a row of totals. Hours are decimal, so that a spreadsheet can calculate with them. */
export function buildStatementCsv(summary: MonthSummary): string {
  const { rows, totals } = summary;
  const columns = t('shifts.statement.columns', { returnObjects: true });
  const header = [
    columns.date,
    columns.shift,
    columns.status,
    columns.start,
    columns.end,
    columns.hours,
    columns.overtime,
    ...totals.allowanceLines.map(getCategoryTitle),
    columns.amountInEuros,
    columns.partner,
    columns.notes,
  ];
  const totalsNote = listMonthWarnings(summary).join(' ');
  const totalsRow = [t('shifts.totals.sum'), '', '', '', '', ...listFigureCells(totals, totals), '', totalsNote];
  return formatCsv([header, ...rows.map((row) => listRowCells(row, totals)), totalsRow]);
}
