import type { SqlExecutor, SqlReader } from '@/api/database';
import type { IsoDate } from '@/lib/berlin-time';
import type { AllowanceSchedule } from '@/models/shifts/allowances/schemes';
import type { CalendarSettings } from '@/models/shifts/calendar';
import type { HolidayRegionVersion } from '@/models/shifts/holidays';
import type { ShiftPattern } from '@/models/shifts/pattern';
import type { ShiftType } from '@/models/shifts/shift-type';

// One statement, because every call is an asynchronous native call on a phone.
const SELECT_SETTINGS = `
  SELECT json_object(
    'types', (
      SELECT json_group_array(json_object(
        'id', id, 'name', name, 'shortName', short_name, 'color', color,
        'isArchived', json(iif(is_archived, 'true', 'false')), 'versions', json(versions_json)
      ) ORDER BY versions_json ->> '$[0].startTime', name) FROM shift_types),
    'patterns', (
      SELECT json_group_array(json_object(
        'validFrom', valid_from, 'cycleStart', cycle_start, 'cycle', json(cycle_json)
      ) ORDER BY valid_from) FROM shift_patterns),
    'holidayRegions', (
      SELECT json_group_array(json_object(
        'validFrom', valid_from, 'state', state, 'localHolidays', json(local_holidays_json)
      ) ORDER BY valid_from) FROM shift_holiday_regions),
    'allowanceSchedules', (
      SELECT json_group_array(json_object(
        'validFrom', valid_from, 'scheme', json(scheme_json)
      ) ORDER BY valid_from) FROM allowance_schedules)
  ) AS settingsJson`;

export async function selectCalendarSettings(reader: SqlReader): Promise<CalendarSettings> {
  const [{ settingsJson }] = await reader.runQuery<{ settingsJson: string }>(SELECT_SETTINGS);
  return JSON.parse(settingsJson);
}

export async function upsertShiftType(executor: SqlExecutor, type: ShiftType): Promise<void> {
  await executor.runStatement(
    `INSERT INTO shift_types (id, name, short_name, color, is_archived, versions_json) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, short_name = excluded.short_name, color = excluded.color,
       is_archived = excluded.is_archived, versions_json = excluded.versions_json`,
    [type.id, type.name, type.shortName, type.color, Number(type.isArchived), JSON.stringify(type.versions)],
  );
}

export async function upsertPattern(executor: SqlExecutor, pattern: ShiftPattern): Promise<void> {
  await executor.runStatement('REPLACE INTO shift_patterns (valid_from, cycle_start, cycle_json) VALUES (?, ?, ?)', [
    pattern.validFrom,
    pattern.cycleStart,
    JSON.stringify(pattern.cycle),
  ]);
}

export async function deletePattern(executor: SqlExecutor, validFrom: IsoDate): Promise<void> {
  await executor.runStatement('DELETE FROM shift_patterns WHERE valid_from = ?', [validFrom]);
}

/** Replaces every version from `region.validFrom` on. */
export async function replaceHolidayRegions(transaction: SqlExecutor, region: HolidayRegionVersion): Promise<void> {
  await transaction.runStatement('DELETE FROM shift_holiday_regions WHERE valid_from >= ?', [region.validFrom]);
  await transaction.runStatement(
    'INSERT INTO shift_holiday_regions (valid_from, state, local_holidays_json) VALUES (?, ?, ?)',
    [region.validFrom, region.state, JSON.stringify(region.localHolidays)],
  );
}

export async function upsertAllowanceSchedule(executor: SqlExecutor, schedule: AllowanceSchedule): Promise<void> {
  await executor.runStatement('REPLACE INTO allowance_schedules (valid_from, scheme_json) VALUES (?, ?)', [
    schedule.validFrom,
    JSON.stringify(schedule.scheme),
  ]);
}

export async function deleteAllowanceSchedule(executor: SqlExecutor, validFrom: IsoDate): Promise<void> {
  await executor.runStatement('DELETE FROM allowance_schedules WHERE valid_from = ?', [validFrom]);
}

export async function selectCounterNames(reader: SqlReader): Promise<string[]> {
  const rows = await reader.runQuery<{ name: string }>('SELECT name FROM shift_counter_names ORDER BY rowid');
  return rows.map(({ name }) => name);
}

export async function insertCounterName(executor: SqlExecutor, name: string): Promise<void> {
  await executor.runStatement('INSERT INTO shift_counter_names (name) VALUES (?)', [name]);
}

export async function deleteCounterName(executor: SqlExecutor, name: string): Promise<void> {
  await executor.runStatement('DELETE FROM shift_counter_names WHERE name = ?', [name]);
}
