import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';

/** Papa's own pattern misses formulas that contain a line break or follow white space. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/** Writes CSV as German Excel expects it: UTF-8 with a byte order mark, semicolons and CRLF. */
export function formatCsv(rows: string[][]): string {
  const text = Papa.unparse(rows, { delimiter: ';', newline: '\r\n', escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** Two decimals with a comma and no thousands separator, which Excel reads as a number. */
export function formatCsvNumber(value: number): string {
  return value.toFixed(2).replace('.', ',');
}
