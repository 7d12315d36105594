import { PACK_APPLICATION_ID, PACK_FORMAT_VERSION } from '@/models/regions/pack-info';

// A pack file is a SQLite database followed by its checksum. SQLite ignores bytes after the last page.

export const HEADER_BYTES = 100;
export const CHECKSUM_BYTES = 32;
const MAX_PACK_BYTES = 2_000_000_000;

/** The checksum is the SHA-256 of the SHA-256 values of chunks of this size, so a phone never holds the whole file. */
const CHECKSUM_CHUNK_BYTES = 4 * 1024 * 1024;

export type HeaderProblem = 'notAPack' | 'formatTooOld' | 'formatTooNew' | 'truncated' | 'corrupt' | 'tooLarge';

// Offsets in the database header: https://sqlite.org/fileformat.html#the_database_header
const PAGE_SIZE_OFFSET = 16;
const PAGE_COUNT_OFFSET = 28;
const USER_VERSION_OFFSET = 60;
const APPLICATION_ID_OFFSET = 68;

/** Checks what the first `HEADER_BYTES` of a file and its size reveal. */
export function findHeaderProblem(header: Uint8Array, fileSizeBytes: number): HeaderProblem | null {
  const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
  if (header.length < HEADER_BYTES || view.getInt32(APPLICATION_ID_OFFSET) !== PACK_APPLICATION_ID) {
    return 'notAPack';
  }
  const formatVersion = view.getInt32(USER_VERSION_OFFSET);
  if (formatVersion !== PACK_FORMAT_VERSION) {
    return formatVersion < PACK_FORMAT_VERSION ? 'formatTooOld' : 'formatTooNew';
  }
  const expectedSizeBytes = view.getUint16(PAGE_SIZE_OFFSET) * view.getUint32(PAGE_COUNT_OFFSET) + CHECKSUM_BYTES;
  if (fileSizeBytes !== expectedSizeBytes) {
    return fileSizeBytes < expectedSizeBytes ? 'truncated' : 'corrupt';
  }
  return fileSizeBytes > MAX_PACK_BYTES ? 'tooLarge' : null;
}

export function getChecksumChunks(databaseSizeBytes: number): { offset: number; length: number }[] {
  return Array.from({ length: Math.ceil(databaseSizeBytes / CHECKSUM_CHUNK_BYTES) }, (_, index) => {
    const offset = index * CHECKSUM_CHUNK_BYTES;
    return { offset, length: Math.min(CHECKSUM_CHUNK_BYTES, databaseSizeBytes - offset) };
  });
}
