import Papa from 'papaparse';

export interface CsvRow {
  /** Returns the trimmed cell, or "" if the column or the cell is absent. */
  getText(column: string): string;
  /** Accepts a decimal point or comma, and throws for anything else. */
  getNumber(column: string): number;
}

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_SEARCH_CHARACTERS = 10_000;

function normalizeColumns(cells: string[]): string[] {
  return cells.map((cell) => cell.trim().toLowerCase());
}

function isHeader(cells: string[], requiredColumns: string[]): boolean {
  const columns = normalizeColumns(cells);
  return requiredColumns.every((column) => columns.includes(column));
}

/** Calls `handleRow` for each non-empty row below the first row that names all `requiredColumns`. */
export function readCsvRows(text: string, requiredColumns: string[], handleRow: (row: CsvRow) => void): void {
  const opening = text.slice(0, HEADER_SEARCH_CHARACTERS);
  const delimiter = SEPARATORS.find((separator) =>
    Papa.parse<string[]>(opening, { delimiter: separator }).data.some((cells) => isHeader(cells, requiredColumns)),
  );
  if (delimiter === undefined) {
    throw new Error(`no header row with the columns ${requiredColumns.join(', ')}`);
  }

  let columnIndexes: Map<string, number> | undefined;
  let cells: string[] = [];
  let rowNumber = 0;
  const row: CsvRow = {
    getText: (column) => cells[columnIndexes?.get(column) ?? cells.length]?.trim() ?? '',
    getNumber(column) {
      const value = row.getText(column);
      const number = Number(value.replace(',', '.'));
      if (value === '' || !Number.isFinite(number)) {
        throw new Error(`${column} must be a number, received "${value}"`);
      }
      return number;
    },
  };

  Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    step({ data }) {
      cells = data;
      rowNumber += 1;
      if (!columnIndexes) {
        if (isHeader(cells, requiredColumns)) {
          columnIndexes = new Map(normalizeColumns(cells).map((column, index) => [column, index]));
        }
      } else if (cells.some((cell) => cell.trim() !== '')) {
        try {
          handleRow(row);
        } catch (error) {
          throw new Error(`row ${rowNumber}: ${(error as Error).message}`, { cause: error });
        }
      }
    },
  });
}
