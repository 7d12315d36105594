import type { IsoDate } from '@/lib/berlin-time';
import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import type { AllowanceSchedule } from '@/models/shifts/allowances/schemes';
import { findCounterNameError, patternSchema } from '@/models/shifts/forms';
import type { HolidayRegionVersion } from '@/models/shifts/holidays';
import type { ShiftPattern } from '@/models/shifts/pattern';
import {
  deleteAllowanceSchedule,
  deleteCounterName,
  deletePattern,
  insertCounterName,
  replaceHolidayRegions,
  selectCalendarSettings,
  selectCounterNames,
  upsertAllowanceSchedule,
  upsertPattern,
} from '@/repositories/shifts/calendar-settings-repository';
import type { ServiceContext } from '@/services/service-context';

/** Saving a pattern or schedule replaces the one with the same `validFrom`. */
export interface SettingsCommands {
  savePattern(pattern: ShiftPattern): Promise<void>;
  deletePattern(validFrom: IsoDate): Promise<void>;
  /** Also replaces all later regions. */
  saveHolidayRegion(region: HolidayRegionVersion): Promise<void>;
  saveAllowanceSchedule(schedule: AllowanceSchedule): Promise<void>;
  deleteAllowanceSchedule(validFrom: IsoDate): Promise<void>;
  addCounter(name: string): Promise<void>;
  /** Counts already recorded under `name` stay. */
  removeCounter(name: string): Promise<void>;
}

export function createSettingsCommands({ database }: Pick<ServiceContext, 'database'>): SettingsCommands {
  return {
    savePattern: async (pattern) => upsertPattern(database, patternSchema.parse(pattern)),

    deletePattern: (validFrom) => deletePattern(database, validFrom),

    saveHolidayRegion: (region) => database.runTransaction((transaction) => replaceHolidayRegions(transaction, region)),

    async saveAllowanceSchedule(schedule) {
      if ((await selectCalendarSettings(database)).holidayRegions.length === 0) {
        throw new UserError('holidayRegions is empty', t('shifts.errors.stateMissing'));
      }
      await upsertAllowanceSchedule(database, schedule);
    },

    deleteAllowanceSchedule: (validFrom) => deleteAllowanceSchedule(database, validFrom),

    addCounter: (typedName) =>
      database.runTransaction(async (transaction) => {
        const name = typedName.trim();
        const errorMessage = findCounterNameError(name, await selectCounterNames(transaction));
        if (errorMessage !== null) {
          throw new UserError(`name "${name}" is empty or belongs to another counter`, errorMessage);
        }
        await insertCounterName(transaction, name);
      }),

    removeCounter: (name) => deleteCounterName(database, name),
  };
}
