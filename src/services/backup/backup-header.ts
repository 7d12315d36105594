import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { type Cryptography, NONCE_BYTE_COUNT, TAG_BYTE_COUNT } from '@/api/cryptography';
import { BackupError } from '@/models/backup/backup-error';
import { normalizePassword } from '@/models/backup/backup-form';

// The header: magic, format version, salt, password check, checksum. docs/backup.md describes the format.
const MAGIC = utf8ToBytes('STREIFENBUCH');
const FORMAT_VERSION = 1;
export const SALT_BYTE_COUNT = 16;
const CHECKSUM_BYTE_COUNT = 8;
const SALT_OFFSET = MAGIC.length + 1;
const PASSWORD_CHECK_OFFSET = SALT_OFFSET + SALT_BYTE_COUNT;
const CHECKSUM_OFFSET = PASSWORD_CHECK_OFFSET + NONCE_BYTE_COUNT + MAGIC.length + TAG_BYTE_COUNT;
export const HEADER_BYTE_COUNT = CHECKSUM_OFFSET + CHECKSUM_BYTE_COUNT;

/** Frames must be passed in the order of the file: each is authenticated with its index, so a moved frame fails. */
export interface FrameCipher {
  encryptFrame(plaintext: Uint8Array): Promise<Uint8Array>;
  /** Resolves with null when the frame is not authentic. */
  decryptFrame(sealedMessage: Uint8Array): Promise<Uint8Array | null>;
}

async function createFrameCipher(cryptography: Cryptography, password: string, salt: Uint8Array): Promise<FrameCipher> {
  const cipher = await cryptography.createCipher(normalizePassword(password), salt);
  let frameIndex = 0;
  const encodeNextIndex = () => utf8ToBytes(String(frameIndex++));
  return {
    encryptFrame: (plaintext) => cipher.encrypt(plaintext, encodeNextIndex()),
    decryptFrame: (sealedMessage) => cipher.decrypt(sealedMessage, encodeNextIndex()).catch(() => null),
  };
}

function computeChecksum(header: Uint8Array): Uint8Array {
  return sha256(header.subarray(0, CHECKSUM_OFFSET)).subarray(0, CHECKSUM_BYTE_COUNT);
}

function hasBytesAt(header: Uint8Array, offset: number, expectedBytes: Uint8Array): boolean {
  return expectedBytes.every((byte, index) => header[offset + index] === byte);
}

export async function createHeader(
  cryptography: Cryptography,
  password: string,
  salt: Uint8Array,
): Promise<{ header: Uint8Array; cipher: FrameCipher }> {
  const cipher = await createFrameCipher(cryptography, password, salt);
  const fields = concatBytes(MAGIC, Uint8Array.of(FORMAT_VERSION), salt, await cipher.encryptFrame(MAGIC));
  return { header: concatBytes(fields, computeChecksum(fields)), cipher };
}

/** Checks what needs no password. The checksum tells a damaged salt from a wrong password. */
export function checkHeader(header: Uint8Array): void {
  if (!hasBytesAt(header, 0, MAGIC)) {
    throw new BackupError('notABackup', 'header does not begin with MAGIC');
  }
  if (header.length < HEADER_BYTE_COUNT) {
    throw new BackupError('truncated', `header has ${header.length} of ${HEADER_BYTE_COUNT} bytes`);
  }
  if (header[MAGIC.length] > FORMAT_VERSION) {
    throw new BackupError('newerVersion', `format version ${header[MAGIC.length]} exceeds ${FORMAT_VERSION}`);
  }
  if (!hasBytesAt(header, CHECKSUM_OFFSET, computeChecksum(header))) {
    throw new BackupError('altered', 'header does not match its checksum');
  }
}

export async function openHeader(
  cryptography: Cryptography,
  header: Uint8Array,
  password: string,
): Promise<FrameCipher> {
  checkHeader(header);
  const cipher = await createFrameCipher(cryptography, password, header.slice(SALT_OFFSET, PASSWORD_CHECK_OFFSET));
  if ((await cipher.decryptFrame(header.slice(PASSWORD_CHECK_OFFSET, CHECKSUM_OFFSET))) === null) {
    throw new BackupError('wrongPassword', 'password does not decrypt the password check');
  }
  return cipher;
}
