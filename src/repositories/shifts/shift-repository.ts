import type { SqlExecutor, SqlReader } from '@/api/database';
import type { IsoDate } from '@/lib/berlin-time';
import type { CalendarEntries } from '@/models/shifts/calendar';
import { type DateRange, listDates } from '@/models/shifts/date-range';
import type { AbsenceKind, ShiftRecord } from '@/models/shifts/shift';

interface ShiftRow extends Omit<ShiftRecord, 'fixedPlan' | 'counters'> {
  fixedPlanJson: string | null;
  countersJson: string;
}

function toShiftRecord({ fixedPlanJson, countersJson, ...fields }: ShiftRow): ShiftRecord {
  return {
    ...fields,
    fixedPlan: fixedPlanJson === null ? null : JSON.parse(fixedPlanJson),
    counters: JSON.parse(countersJson),
  };
}

export async function selectCalendarEntries(reader: SqlReader, range: DateRange): Promise<CalendarEntries> {
  const parameters = [range.firstDate, range.lastDate];
  const shiftRows = await reader.runQuery<ShiftRow>(
    `SELECT id, date, kind, type_id AS typeId, fixed_plan_json AS fixedPlanJson, actual_start AS actualStart,
       actual_end AS actualEnd, manual_overtime_minutes AS manualOvertimeMinutes, partner, notes,
       counters_json AS countersJson
     FROM shifts WHERE date BETWEEN ? AND ? ORDER BY date, id`,
    parameters,
  );
  const absenceRows = await reader.runQuery<{ date: IsoDate; kind: AbsenceKind }>(
    'SELECT date, kind FROM shift_absences WHERE date BETWEEN ? AND ?',
    parameters,
  );
  return {
    records: shiftRows.map(toShiftRecord),
    absences: new Map(absenceRows.map(({ date, kind }) => [date, kind])),
  };
}

export async function upsertShiftRecord(executor: SqlExecutor, record: ShiftRecord): Promise<void> {
  await executor.runStatement(
    `REPLACE INTO shifts (id, date, kind, type_id, fixed_plan_json, actual_start, actual_end, manual_overtime_minutes,
       partner, notes, counters_json) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      record.id,
      record.date,
      record.kind,
      record.typeId,
      record.fixedPlan && JSON.stringify(record.fixedPlan),
      record.actualStart,
      record.actualEnd,
      record.manualOvertimeMinutes,
      record.partner,
      record.notes,
      JSON.stringify(record.counters),
    ],
  );
}

export async function deleteShiftRecord(executor: SqlExecutor, id: string): Promise<void> {
  await executor.runStatement('DELETE FROM shifts WHERE id = ?', [id]);
}

export async function selectRunningShiftId(reader: SqlReader): Promise<string | null> {
  const rows = await reader.runQuery<{ id: string }>(
    'SELECT id FROM shifts WHERE actual_start IS NOT NULL AND actual_end IS NULL',
  );
  return rows.at(0)?.id ?? null;
}

export async function selectRecentPartners(reader: SqlReader, limit: number): Promise<string[]> {
  const rows = await reader.runQuery<{ partner: string }>(
    "SELECT partner FROM shifts WHERE partner <> '' GROUP BY partner ORDER BY max(date) DESC LIMIT ?",
    [limit],
  );
  return rows.map(({ partner }) => partner);
}

export async function hasRecordsOfType(reader: SqlReader, typeId: string): Promise<boolean> {
  const rows = await reader.runQuery(
    "SELECT 1 FROM shifts WHERE type_id = ? OR fixed_plan_json ->> 'typeId' = ? LIMIT 1",
    [typeId, typeId],
  );
  return rows.length > 0;
}

export async function upsertAbsences(executor: SqlExecutor, range: DateRange, kind: AbsenceKind): Promise<void> {
  await executor.runStatement('REPLACE INTO shift_absences (date, kind) SELECT value, ? FROM json_each(?)', [
    kind,
    JSON.stringify(listDates(range)),
  ]);
}

export async function deleteAbsences(executor: SqlExecutor, { firstDate, lastDate }: DateRange): Promise<void> {
  await executor.runStatement('DELETE FROM shift_absences WHERE date BETWEEN ? AND ?', [firstDate, lastDate]);
}
