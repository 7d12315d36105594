import { EMPTY_PROFILE } from '../profile';
import { createStatementContent, type Statement, type StatementContent } from '../statement';
import { buildStatementBlocks } from '../statement-blocks';

const SIGNING = {
  signedAt: '2027-01-10T01:00:00Z',
  witnessSignaturePath: 'witness.png',
  officerSignaturePath: 'officer.png',
  officer: EMPTY_PROFILE,
};

function buildText(content: Partial<StatementContent>, overrides: Partial<Statement> = {}) {
  const statement: Statement = {
    id: 'statement',
    operationId: 'operation',
    content: createStatementContent({
      startedAt: '2027-01-10T00:30:00Z',
      lastName: 'Yılmaz',
      statementText: 'Aussage',
      ...content,
    }),
    signing: SIGNING,
    addenda: [],
    pdfPath: null,
    ...overrides,
  };
  return JSON.stringify(buildStatementBlocks(statement, EMPTY_PROFILE, { witness: null, officer: null }));
}

it('states the time of the caution', () => {
  expect(buildText({ cautionedAt: '2027-01-10T00:32:00Z' })).toContain(
    'Die Belehrung wurde am 10.01.2027, 01:32 Uhr erteilt.',
  );
});

it('prints no caution that was not confirmed', () => {
  const text = buildText({});

  expect(text).toContain('Eine Belehrung ist nicht vermerkt.');
  expect(text).not.toContain('StPO');
});

it('mentions no oath', () => {
  expect(buildText({ cautionedAt: '2027-01-10T00:32:00Z' })).not.toMatch(/\bEid|vereidig|eidlich/i);
});

it('claims no approval after a refusal', () => {
  const text = buildText({}, { signing: { ...SIGNING, witnessSignaturePath: null } });

  expect(text).toContain('Unterschrift verweigert');
  expect(text).not.toContain('genehmigt');
});

it('leaves a blank for the end time of a draft', () => {
  expect(buildText({}, { signing: null })).toMatch(/Ende der Vernehmung: _+\./);
});

it('labels an address for service as such', () => {
  expect(buildText({ address: 'Rathaus', isServiceAddress: true })).toContain(
    '"label":"Ladungsfähige Anschrift","value":"Rathaus"',
  );
});

it('prints a birth date in full', () => {
  expect(buildText({ birthDate: '3.4.85' })).toContain('03.04.1985');
});

it('prints an addendum after the signatures', () => {
  const text = buildText(
    {},
    { addenda: [{ id: 'addendum', text: 'Jacke war blau', createdAt: '2027-01-10T02:00:00Z' }] },
  );

  expect(text).toMatch(/"signatures".*Nachtrag vom 10.01.2027, 03:00 Uhr.*Jacke war blau/);
});
