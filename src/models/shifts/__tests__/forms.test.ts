import { createHamburgRuleForms, createSchemeForm } from '../allowances/scheme-forms';
import { STATUTORY_FEDERAL_SCHEME } from '../allowances/schemes';
import { findCounterNameError, scheduleFormSchema } from '../forms';
import { parseOvertimeMinutes } from '../shift-edits';

function parseScheme(scheme) {
  return scheduleFormSchema.safeParse({ validFrom: '2027-01-01', scheme });
}

it('reads empty additive rates as zero', () => {
  expect(parseScheme({ ...createSchemeForm('additive'), nightCents: '1,50' }).data.scheme).toEqual({
    kind: 'additive',
    nightCents: 150,
    sundayCents: 0,
    holidayCents: 0,
  });
});

it('rejects an additive scheme without any rate', () => {
  expect(parseScheme(createSchemeForm('additive')).success).toBe(false);
});

it('prefills the federal scheme with the rates of the statute', () => {
  expect(parseScheme(createSchemeForm('federal')).data.scheme).toEqual(STATUTORY_FEDERAL_SCHEME);
});

it('asks for every rate of the Hamburg template', () => {
  const { error } = parseScheme({ ...createSchemeForm('custom'), rules: createHamburgRuleForms() });

  expect(error.issues.map(({ path }) => path.at(-1))).toEqual(['centsPerHour', 'centsPerHour', 'centsPerHour']);
});

it.each(['', 'aktenzeichen', 'KONTROLLEN'])('rejects the counter name "%s"', (name) => {
  expect(findCounterNameError(name, ['Kontrollen'])).not.toBeNull();
});

it.each([
  ['90', 90],
  [' 90 Min. ', 90],
  ['0', null],
  ['1,5', null],
  ['1441', null],
])('reads the overtime "%s" as %s', (text, expectedMinutes) => {
  expect(parseOvertimeMinutes(text)).toBe(expectedMinutes);
});
