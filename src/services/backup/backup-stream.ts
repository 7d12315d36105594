import { concatBytes, createView, utf8ToBytes } from '@noble/hashes/utils.js';

import type { SharedDependencies } from '@/api/dependencies';
import type { FileStore } from '@/api/files';
import { BackupError } from '@/models/backup/backup-error';
import { type BackupRecord, backupRecordSchema } from '@/models/backup/backup-record';

import { createHeader, HEADER_BYTE_COUNT, openHeader, SALT_BYTE_COUNT } from './backup-header';

/** A frame's length and its bitwise complement, which tells a changed length from a truncated file. */
const PREFIX_BYTE_COUNT = 8;
const MAX_FRAME_BYTE_COUNT = 128_000_000;

export interface BackupWriter {
  writeFrame(bytes: Uint8Array): Promise<void>;
  writeRecord(record: BackupRecord): Promise<void>;
}

export interface BackupReader {
  readFrame(): Promise<Uint8Array>;
  readRecord(): Promise<BackupRecord>;
  /** Returns the share of the file that has been read, from 0 to 1. */
  getProgress(): number;
}

export async function createBackupWriter(
  { cryptography, fileStore, random }: SharedDependencies,
  path: string,
  password: string,
): Promise<BackupWriter> {
  const { header, cipher } = await createHeader(cryptography, password, random.createBytes(SALT_BYTE_COUNT));
  await fileStore.writeBytes(path, header);

  async function writeFrame(bytes: Uint8Array): Promise<void> {
    const ciphertext = await cipher.encryptFrame(bytes);
    if (ciphertext.length > MAX_FRAME_BYTE_COUNT) {
      throw new Error(`frame length ${ciphertext.length} exceeds ${MAX_FRAME_BYTE_COUNT}`);
    }
    const prefix = new Uint8Array(PREFIX_BYTE_COUNT);
    createView(prefix).setInt32(0, ciphertext.length);
    createView(prefix).setInt32(4, ~ciphertext.length);
    await fileStore.appendBytes(path, concatBytes(prefix, ciphertext));
  }

  return { writeFrame, writeRecord: (record) => writeFrame(utf8ToBytes(JSON.stringify(record))) };
}

export function readBackupHeader(fileStore: FileStore, path: string): Promise<Uint8Array> {
  return fileStore.readBytes(path, { offset: 0, length: HEADER_BYTE_COUNT });
}

export async function createBackupReader(
  { cryptography, fileStore }: SharedDependencies,
  path: string,
  password: string,
): Promise<BackupReader> {
  const cipher = await openHeader(cryptography, await readBackupHeader(fileStore, path), password);
  const byteCount = (await fileStore.getByteCount(path)) ?? 0;
  let offset = HEADER_BYTE_COUNT;

  async function readBytes(length: number): Promise<Uint8Array> {
    if (offset + length > byteCount) {
      throw new BackupError('truncated', `byteCount ${byteCount} ends before offset ${offset + length}`);
    }
    const bytes = await fileStore.readBytes(path, { offset, length });
    offset += length;
    return bytes;
  }

  async function readFrame(): Promise<Uint8Array> {
    const prefix = createView(await readBytes(PREFIX_BYTE_COUNT));
    const length = prefix.getInt32(0);
    const isValidLength = length === ~prefix.getInt32(4) && length > 0 && length <= MAX_FRAME_BYTE_COUNT;
    const plaintext = isValidLength ? await cipher.decryptFrame(await readBytes(length)) : null;
    if (plaintext === null) {
      throw new BackupError('altered', `The frame before offset ${offset} is not authentic`);
    }
    return plaintext;
  }

  async function readRecord(): Promise<BackupRecord> {
    const result = backupRecordSchema.safeParse(JSON.parse(new TextDecoder().decode(await readFrame())));
    if (!result.success || (result.data.type === 'end' && offset !== byteCount)) {
      throw new BackupError('altered', `The record before offset ${offset} is invalid or followed by extra bytes`);
    }
    return result.data;
  }

  return { readFrame, readRecord, getProgress: () => offset / byteCount };
}
