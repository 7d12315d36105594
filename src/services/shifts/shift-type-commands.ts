import type { SqlReader } from '@/api/database';
import { getBerlinDate, type IsoDate } from '@/lib/berlin-time';
import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { normalizeText } from '@/lib/text/normalize-text';
import type { CalendarSettings } from '@/models/shifts/calendar';
import { type ShiftTypeForm, shiftTypeFormSchema } from '@/models/shifts/forms';
import type { ShiftPattern } from '@/models/shifts/pattern';
import {
  deriveShortName,
  getTypeVersion,
  hasSameTerms,
  type ShiftType,
  type ShiftTypeVersion,
} from '@/models/shifts/shift-type';
import { EARLIEST_DATE, findVersion, insertVersion } from '@/models/shifts/versions';
import { selectCalendarSettings, upsertShiftType } from '@/repositories/shifts/calendar-settings-repository';
import { hasRecordsOfType } from '@/repositories/shifts/shift-repository';
import type { ServiceContext } from '@/services/service-context';

export interface ShiftTypeCommands {
  /** A type that no pattern or shift uses has no past, so its times are replaced instead of dated. */
  isShiftTypeUsed(id: string): Promise<boolean>;
  /** Resolves with the ids of the new types. */
  createShiftTypes(forms: ShiftTypeForm[]): Promise<string[]>;
  updateShiftType(id: string, form: ShiftTypeForm): Promise<void>;
  deleteShiftTypeVersion(id: string, validFrom: IsoDate): Promise<void>;
  archiveShiftType(id: string): Promise<void>;
}

function containsType(patterns: readonly ShiftPattern[], typeId: string): boolean {
  return patterns.some(({ cycle }) => cycle.some((cycleDay) => cycleDay.includes(typeId)));
}

async function isTypeUsed(reader: SqlReader, settings: CalendarSettings, typeId: string): Promise<boolean> {
  return containsType(settings.patterns, typeId) || hasRecordsOfType(reader, typeId);
}

function assertUniqueName({ types }: CalendarSettings, id: string, name: string): void {
  if (types.some((type) => type.id !== id && !type.isArchived && normalizeText(type.name) === normalizeText(name))) {
    throw new UserError(`name "${name}" belongs to another shift type`, t('shifts.errors.nameTaken', { name }));
  }
}

function splitForm(
  form: ShiftTypeForm,
): Pick<ShiftType, 'name' | 'shortName' | 'color'> & { version: ShiftTypeVersion } {
  const { name, shortName, color, ...version } = shiftTypeFormSchema.parse(form);
  return { name, shortName: shortName || deriveShortName(name), color, version };
}

export function createShiftTypeCommands({
  database,
  clock,
  random,
}: Pick<ServiceContext, 'database' | 'clock' | 'random'>): ShiftTypeCommands {
  function editType(
    id: string,
    edit: (type: ShiftType, settings: CalendarSettings, isUsed: boolean) => Partial<ShiftType>,
  ): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const settings = await selectCalendarSettings(transaction);
      const type = settings.types.find((candidate) => candidate.id === id);
      if (!type) {
        throw new UserError(`id "${id}" names no shift type`, t('common.errors.notFoundMessage'));
      }
      await upsertShiftType(transaction, {
        ...type,
        ...edit(type, settings, await isTypeUsed(transaction, settings, id)),
      });
    });
  }

  return {
    isShiftTypeUsed: async (id) => isTypeUsed(database, await selectCalendarSettings(database), id),

    createShiftTypes: (forms) =>
      database.runTransaction(async (transaction) => {
        const ids: string[] = [];
        for (const form of forms) {
          const id = random.createId();
          const { version, ...fields } = splitForm(form);
          assertUniqueName(await selectCalendarSettings(transaction), id, fields.name);
          const versions = [{ ...version, validFrom: EARLIEST_DATE }];
          await upsertShiftType(transaction, { id, ...fields, isArchived: false, versions });
          ids.push(id);
        }
        return ids;
      }),

    updateShiftType: (id, form) =>
      editType(id, (type, settings, isUsed) => {
        const { version, ...fields } = splitForm(form);
        assertUniqueName(settings, id, fields.name);
        if (!isUsed) {
          return { ...fields, versions: [{ ...version, validFrom: EARLIEST_DATE }] };
        }
        const isUnchanged = hasSameTerms(version, getTypeVersion(type, version.validFrom));
        return isUnchanged ? fields : { ...fields, versions: insertVersion(type.versions, version) };
      }),

    deleteShiftTypeVersion: (id, validFrom) =>
      editType(id, ({ versions }) => ({
        versions: versions.filter((version, index) => index === 0 || version.validFrom !== validFrom),
      })),

    archiveShiftType: (id) =>
      editType(id, (_type, { patterns }) => {
        const today = getBerlinDate(clock.getNow());
        const firstValidFrom = findVersion(patterns, today)?.validFrom ?? today;
        if (
          containsType(
            patterns.filter(({ validFrom }) => validFrom >= firstValidFrom),
            id,
          )
        ) {
          throw new UserError(`shift type "${id}" is in a current or future pattern`, t('shifts.errors.typeInPattern'));
        }
        return { isArchived: true };
      }),
  };
}
