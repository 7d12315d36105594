/** 32 MB of memory. A higher cost takes a phone, which has no JIT compiler, tens of seconds. */
export const SCRYPT_COST = { N: 2 ** 15, r: 8, p: 1 };
export const KEY_BYTE_COUNT = 32;
export const NONCE_BYTE_COUNT = 12;
export const TAG_BYTE_COUNT = 16;

/** AES-256-GCM. A sealed message is a random nonce, the ciphertext and the tag. */
interface Cipher {
  encrypt(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects when `sealedMessage` or `additionalData` is not authentic. */
  decrypt(sealedMessage: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

export interface Cryptography {
  /** Derives the key with scrypt at `SCRYPT_COST`. */
  createCipher(password: string, salt: Uint8Array): Promise<Cipher>;
}
