import type { IsoDate } from '@/lib/berlin-time';
import { t } from '@/lib/i18n';
import { BASIC_COLORS } from '@/lib/theme/user-colors';

import type { ShiftTypeForm } from './forms';
import { deriveShortName, getTypeVersion, type ShiftType } from './shift-type';
import { EARLIEST_DATE, getNextValidFrom } from './versions';

const DEFAULT_FORM = {
  name: '',
  shortName: '',
  startTime: '08:00',
  endTime: '16:00',
  hasNightAllowance: true,
  validFrom: EARLIEST_DATE,
};

/** Suggests a colour that none of `types` has. */
export function createShiftTypeForm(types: readonly ShiftType[]): ShiftTypeForm {
  const unusedColor = Object.values(BASIC_COLORS).find((color) => types.every((type) => type.color !== color));
  return { ...DEFAULT_FORM, color: unusedColor ?? BASIC_COLORS.slate };
}

export function createStarterTypeForms(): ShiftTypeForm[] {
  const names = t('shifts.pattern.starterTypes', { returnObjects: true });
  return [
    { ...DEFAULT_FORM, name: names.early, color: BASIC_COLORS.amber, startTime: '06:00', endTime: '14:00' },
    { ...DEFAULT_FORM, name: names.late, color: BASIC_COLORS.green, startTime: '14:00', endTime: '22:00' },
    { ...DEFAULT_FORM, name: names.night, color: BASIC_COLORS.indigo, startTime: '22:00', endTime: '06:00' },
    { ...DEFAULT_FORM, name: names.day, color: BASIC_COLORS.sky },
  ];
}

export function toShiftTypeForm(type: ShiftType, today: IsoDate): ShiftTypeForm {
  const { name, color } = type;
  const validFrom = getNextValidFrom(type.versions, today);
  const shortName = type.shortName === deriveShortName(name) ? '' : type.shortName;
  return { ...getTypeVersion(type, validFrom), name, shortName, color, validFrom };
}
