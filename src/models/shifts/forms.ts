import { z } from 'zod';

import { t } from '@/lib/i18n';
import { normalizeText } from '@/lib/text/normalize-text';

import { parseRateCents } from './allowances/rate-input';
import { DAY_KINDS } from './allowances/schemes';
import { countDays } from './date-range';
import { getCounterLabel } from './labels';
import { MAX_CYCLE_DAYS, MAX_SHIFTS_PER_CYCLE_DAY } from './pattern';
import { ABSENCE_KINDS, BUILT_IN_COUNTER_KEYS } from './shift';
import { MAX_SHORT_NAME_LENGTH } from './shift-type';

export const MAX_NAME_LENGTH = 40;
export const MAX_PARTNER_LENGTH = 120;
export const MAX_NOTES_LENGTH = 10_000;
const MAX_ABSENCE_DAYS = 366;
export const MAX_RULE_COUNT = 20;

const nameSchema = z
  .string()
  .trim()
  .min(1, { error: () => t('shifts.errors.nameMissing') })
  .max(MAX_NAME_LENGTH);

const clockTimeSchema = z.iso.time({ precision: -1 });

const rateSchema = z
  .string()
  .transform(parseRateCents)
  .pipe(z.number({ error: () => t('shifts.errors.rateInvalid') }));

const optionalRateSchema = z
  .string()
  .transform((text) => text.trim() || '0')
  .pipe(rateSchema);

export const shiftTypeFormSchema = z.object({
  name: nameSchema,
  /** Empty for the one derived from `name`. */
  shortName: z.string().trim().max(MAX_SHORT_NAME_LENGTH),
  color: z.string(),
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
  hasNightAllowance: z.boolean(),
  validFrom: z.iso.date(),
});

export type ShiftTypeForm = z.infer<typeof shiftTypeFormSchema>;

/** Returns the message to show for the trimmed `name` of a new counter, or null if it is valid. */
export function findCounterNameError(name: string, ownCounterNames: readonly string[]): string | null {
  if (name === '') {
    return t('shifts.errors.nameMissing');
  }
  const labels = [...BUILT_IN_COUNTER_KEYS.map(getCounterLabel), ...ownCounterNames];
  return labels.some((label) => normalizeText(label) === normalizeText(name))
    ? t('shifts.errors.nameTaken', { name })
    : null;
}

export const patternSchema = z.object({
  validFrom: z.iso.date(),
  cycleStart: z.iso.date(),
  cycle: z.array(z.array(z.string()).max(MAX_SHIFTS_PER_CYCLE_DAY)).min(1).max(MAX_CYCLE_DAYS),
});

export const absenceFormSchema = z
  .object({
    /** "none" removes the absences in the range. */
    kind: z.enum([...ABSENCE_KINDS, 'none']),
    firstDate: z.iso.date(),
    lastDate: z.iso.date(),
  })
  .refine((range) => countDays(range) >= 1, { path: ['lastDate'], error: () => t('shifts.errors.rangeReversed') })
  .refine((range) => countDays(range) <= MAX_ABSENCE_DAYS, {
    path: ['lastDate'],
    error: () => t('shifts.errors.rangeTooLong', { days: MAX_ABSENCE_DAYS }),
  });

export type AbsenceForm = z.infer<typeof absenceFormSchema>;

const ruleSchema = z.object({
  name: nameSchema,
  days: z.array(z.enum(DAY_KINDS)).min(1, { error: () => t('shifts.errors.daysMissing') }),
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
  centsPerHour: rateSchema,
  isNightRule: z.boolean(),
});

/** Takes the rates as typed and gives an `AllowanceSchedule`. */
export const scheduleFormSchema = z.object({
  validFrom: z.iso.date(),
  scheme: z.discriminatedUnion('kind', [
    z
      .object({
        kind: z.literal('additive'),
        nightCents: optionalRateSchema,
        sundayCents: optionalRateSchema,
        holidayCents: optionalRateSchema,
      })
      .refine(({ nightCents, sundayCents, holidayCents }) => nightCents + sundayCents + holidayCents > 0, {
        path: ['nightCents'],
        error: () => t('shifts.errors.ratesMissing'),
      }),
    z.object({
      kind: z.literal('federal'),
      sundayOrHolidayCents: rateSchema,
      saturdayCents: rateSchema,
      nightCents: rateSchema,
    }),
    z.object({
      kind: z.literal('custom'),
      rules: z
        .array(ruleSchema)
        .min(1, { error: () => t('shifts.errors.rulesMissing') })
        .max(MAX_RULE_COUNT),
      isCumulative: z.boolean(),
    }),
  ]),
});

export type ScheduleForm = z.input<typeof scheduleFormSchema>;

export type SchemeForm = ScheduleForm['scheme'];

export type RuleForm = z.input<typeof ruleSchema>;
