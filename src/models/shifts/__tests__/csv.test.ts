import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { formatCsv, formatCsvNumber } from '../csv';

function parseCsv(text) {
  return parse(text, { delimiter: ';', bom: true, record_delimiter: '\r\n' });
}

it('writes a byte order mark, semicolons, decimal commas and CRLF', () => {
  expect(formatCsv([['Frühdienst', formatCsvNumber(1234.5)]])).toBe('\uFEFFFrühdienst;1234,50\r\n');
});

it.each(['=1+1', '+49 40', '-2+3', '@SUM(A1)', ' =1+1', '\t=1', '=1+1\nNotiz'])('marks %j as text', (text) => {
  expect(parseCsv(formatCsv([[text, 'x']]))[0][0]).toBe(`'${text}`);
});

it('keeps any other text within its own cell', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(';', '"', '\n', '\r', '=', ',', 'ß', ' ') });

  fc.assert(
    fc.property(textArbitrary, (text) => {
      const rows = [[`A${text}`, 'x']];

      expect(parseCsv(formatCsv(rows))).toEqual(rows);
    }),
    { seed: 6 },
  );
});
