import type { IsoDate } from '@/lib/berlin-time';
import { UserError } from '@/lib/errors';
import { formatDate } from '@/lib/format';
import { t } from '@/lib/i18n';
import { type AbsenceForm, absenceFormSchema } from '@/models/shifts/forms';
import {
  createShiftRecord,
  getDateFromShiftId,
  getExtraShiftId,
  isRunning,
  type ShiftRecord,
} from '@/models/shifts/shift';
import type { ShiftEdit } from '@/models/shifts/shift-edits';
import {
  deleteAbsences,
  deleteShiftRecord,
  selectRunningShiftId,
  upsertAbsences,
  upsertShiftRecord,
} from '@/repositories/shifts/shift-repository';
import type { ServiceContext } from '@/services/service-context';

import { loadShift } from './load-calendar';

export interface ShiftCommands {
  /** Applies `edit` in a transaction and resolves with the edit that reverts it. */
  editShift(id: string, edit: ShiftEdit): Promise<ShiftEdit>;
  /** Resolves with the id of the new shift. */
  addExtraShift(date: IsoDate, typeId: string): Promise<string>;
  deleteExtraShift(id: string): Promise<void>;
  saveAbsence(absence: AbsenceForm): Promise<void>;
}

function pickFields(record: ShiftRecord, template: Partial<ShiftRecord>): Partial<ShiftRecord> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key in template));
}

/** `onShiftChanged` runs after every write that can affect the running shift. */
export function createShiftCommands(
  { database, random }: Pick<ServiceContext, 'database' | 'random'>,
  onShiftChanged: () => Promise<void>,
): ShiftCommands {
  return {
    async editShift(id, edit) {
      const previousFields = await database.runTransaction(async (transaction) => {
        const shift = (await loadShift(transaction, id))?.shift;
        if (!shift) {
          throw new UserError(`id "${id}" names no shift`, t('common.errors.notFoundMessage'));
        }
        const changes = edit(shift);
        const record = { ...shift, ...changes };
        const runningId = isRunning(record) ? await selectRunningShiftId(transaction) : null;
        if (runningId !== null && runningId !== id) {
          const date = formatDate(getDateFromShiftId(runningId));
          throw new UserError(`shift "${runningId}" is still running`, t('shifts.errors.otherShiftRunning', { date }));
        }
        await upsertShiftRecord(transaction, record);
        return pickFields(shift, changes);
      });
      await onShiftChanged();
      return () => previousFields;
    },

    async addExtraShift(date, typeId) {
      const id = getExtraShiftId(date, random.createId());
      await upsertShiftRecord(database, { ...createShiftRecord(id), kind: 'extra', typeId });
      return id;
    },

    async deleteExtraShift(id) {
      await deleteShiftRecord(database, id);
      await onShiftChanged();
    },

    async saveAbsence(absence) {
      const { kind, ...range } = absenceFormSchema.parse(absence);
      await (kind === 'none' ? deleteAbsences(database, range) : upsertAbsences(database, range, kind));
    },
  };
}
