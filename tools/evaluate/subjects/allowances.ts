import { z } from 'zod';

import { calculateAllowance } from '@/models/shifts/allowances/engine';
import { sumAmountCents } from '@/models/shifts/allowances/lines';
import { parseRateCents } from '@/models/shifts/allowances/rate-input';
import { type AllowanceScheme, STATUTORY_FEDERAL_SCHEME } from '@/models/shifts/allowances/schemes';
import { createHolidayLookup, FEDERAL_STATES } from '@/models/shifts/holidays';
import { MAX_SHIFT_HOURS } from '@/models/shifts/shift-times';
import { getDurationMinutes, truncateToMinute } from '@/models/shifts/time-range';
import { EARLIEST_DATE } from '@/models/shifts/versions';

import type { Evaluator } from '../subject';

const timestampSchema = z
  .string()
  .transform((text) =>
    text
      .trim()
      .replace(' ', 'T')
      .replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .pipe(z.iso.datetime({ offset: true, abort: true }))
  .transform(truncateToMinute);

const rateSchema = z.coerce
  .string()
  .transform(parseRateCents)
  .pipe(z.number('expected euros from 0 to 99.99 with at most two decimals'));

const shiftFields = {
  start: timestampSchema,
  end: timestampSchema,
  state: z.string().trim().toUpperCase().pipe(z.enum(FEDERAL_STATES)),
  nightAllowance: z.boolean().default(true),
  expectedCents: z.number().optional(),
};

const caseSchema = z
  .discriminatedUnion('scheme', [
    z.object({
      ...shiftFields,
      scheme: z.literal('additive'),
      rates: z.object({ nightPerHour: rateSchema, sundayPerHour: rateSchema, holidayPerHour: rateSchema }),
    }),
    z.object({ ...shiftFields, scheme: z.literal('federal') }),
  ])
  .refine(({ start, end }) => start <= end, 'end must not be before start')
  .refine(
    (range) => getDurationMinutes(range) <= MAX_SHIFT_HOURS * 60,
    `end must be within ${MAX_SHIFT_HOURS} hours of start`,
  );

type AllowanceCase = z.infer<typeof caseSchema>;

function getScheme(allowanceCase: AllowanceCase): AllowanceScheme {
  if (allowanceCase.scheme === 'federal') {
    return STATUTORY_FEDERAL_SCHEME;
  }
  const { nightPerHour, sundayPerHour, holidayPerHour } = allowanceCase.rates;
  return { kind: 'additive', nightCents: nightPerHour, sundayCents: sundayPerHour, holidayCents: holidayPerHour };
}

export async function createEvaluator(): Promise<Evaluator<AllowanceCase, { amountCents: number }>> {
  return {
    caseSchema,

    async runCase(allowanceCase) {
      const lines = calculateAllowance(allowanceCase, allowanceCase.nightAllowance, {
        schedules: [{ validFrom: EARLIEST_DATE, scheme: getScheme(allowanceCase) }],
        findHoliday: createHolidayLookup([{ validFrom: EARLIEST_DATE, state: allowanceCase.state, localHolidays: [] }]),
      });
      return { amountCents: sumAmountCents(lines) };
    },

    describeScore(results) {
      const labelled = results.filter(({ evaluationCase }) => evaluationCase.expectedCents !== undefined);
      const matches = labelled.filter(
        ({ evaluationCase, output }) => evaluationCase.expectedCents === output.amountCents,
      );
      return labelled.length === 0 ? null : `${matches.length} of ${labelled.length} amounts match to the cent`;
    },
  };
}
