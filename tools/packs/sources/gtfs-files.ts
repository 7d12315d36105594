import { basename } from 'node:path/posix';

import { unzipSync } from 'fflate';

import { type CsvRow, readCsvRows } from './read-csv';

/** Node's longest string has about 512 MB. HVV's stop_times.txt has about 100 MB. */
const MAX_TABLE_BYTES = 500_000_000;

export interface GtfsFiles {
  hasTable(fileName: string): boolean;
  readRows(fileName: string, requiredColumns: string[], handleRow: (row: CsvRow) => void): void;
}

/** Opens a GTFS archive. Its tables may lie in a subdirectory. */
export function openGtfsFiles(archive: Uint8Array): GtfsFiles {
  const pathsByFileName = new Map<string, string>();
  const sizesByFileName = new Map<string, number>();
  unzipSync(archive, {
    filter({ name, originalSize }) {
      pathsByFileName.set(basename(name), name);
      sizesByFileName.set(basename(name), originalSize);
      return false;
    },
  });

  return {
    hasTable: (fileName) => (sizesByFileName.get(fileName) ?? 0) > 0,
    readRows(fileName, requiredColumns, handleRow) {
      const path = pathsByFileName.get(fileName);
      if (path === undefined) {
        throw new Error(`${fileName} is missing`);
      }
      if ((sizesByFileName.get(fileName) ?? 0) > MAX_TABLE_BYTES) {
        throw new Error(`${fileName} exceeds ${MAX_TABLE_BYTES} bytes; use a regional feed`);
      }
      const content = unzipSync(archive, { filter: ({ name }) => name === path })[path];
      try {
        readCsvRows(new TextDecoder('utf-8', { fatal: true }).decode(content), requiredColumns, handleRow);
      } catch (error) {
        throw new Error(`${fileName}: ${(error as Error).message}`, { cause: error });
      }
    },
  };
}
