import type { IsoDate } from '@/lib/berlin-time';
import { t } from '@/lib/i18n';

import type { CalendarSettings } from '../calendar';
import type { RuleForm, ScheduleForm, SchemeForm } from '../forms';
import { getNextValidFrom } from '../versions';
import { formatRateInput } from './rate-input';
import { type AllowanceScheme, type SchemeKind, STATUTORY_FEDERAL_SCHEME, WEEKDAYS } from './schemes';

function toSchemeForm(scheme: AllowanceScheme): SchemeForm {
  switch (scheme.kind) {
    case 'additive':
      return {
        kind: 'additive',
        nightCents: formatRateInput(scheme.nightCents),
        sundayCents: formatRateInput(scheme.sundayCents),
        holidayCents: formatRateInput(scheme.holidayCents),
      };
    case 'federal':
      return {
        kind: 'federal',
        sundayOrHolidayCents: formatRateInput(scheme.sundayOrHolidayCents),
        saturdayCents: formatRateInput(scheme.saturdayCents),
        nightCents: formatRateInput(scheme.nightCents),
      };
    case 'custom':
      return {
        ...scheme,
        rules: scheme.rules.map((rule) => ({
          ...rule,
          days: [...rule.days],
          centsPerHour: formatRateInput(rule.centsPerHour),
        })),
      };
  }
}

/** Only the federal scheme comes with rates. */
export function createSchemeForm(kind: SchemeKind): SchemeForm {
  switch (kind) {
    case 'additive':
      return { kind, nightCents: '', sundayCents: '', holidayCents: '' };
    case 'federal':
      return toSchemeForm(STATUTORY_FEDERAL_SCHEME);
    case 'custom':
      return { kind, rules: [], isCumulative: false };
  }
}

export function createRuleForm(): RuleForm {
  return { name: '', days: [...WEEKDAYS], startTime: '20:00', endTime: '06:00', centsPerHour: '', isNightRule: true };
}

/** The structure of Hamburg's police scheme, without rates: nights before Saturdays, Sundays and holidays pay more. */
export function createHamburgRuleForms(): RuleForm[] {
  const names = t('shifts.rules.templateNames', { returnObjects: true });
  return [
    { ...createRuleForm(), name: names.weekendNight, days: ['friday', 'saturday', 'holidayEve'] },
    { ...createRuleForm(), name: names.night, days: ['monday', 'tuesday', 'wednesday', 'thursday', 'sunday'] },
    {
      name: names.sundayOrHoliday,
      days: ['sunday', 'holiday'],
      startTime: '06:00',
      endTime: '20:00',
      centsPerHour: '',
      isNightRule: false,
    },
  ];
}

/** The first schedule reaches back to the first pattern or the start of the year, so that existing shifts get amounts. */
export function createScheduleForm({ allowanceSchedules, patterns }: CalendarSettings, today: IsoDate): ScheduleForm {
  const latestSchedule = allowanceSchedules.at(-1);
  if (latestSchedule) {
    return { validFrom: getNextValidFrom(allowanceSchedules, today), scheme: toSchemeForm(latestSchedule.scheme) };
  }
  const [validFrom] = [`${today.slice(0, 4)}-01-01`, ...patterns.map((pattern) => pattern.validFrom)].sort();
  return { validFrom, scheme: createSchemeForm('additive') };
}
