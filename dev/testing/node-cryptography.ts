import { createCipheriv, createDecipheriv, randomBytes, scryptSync } from 'node:crypto';

import { type Cryptography, KEY_BYTE_COUNT, NONCE_BYTE_COUNT, SCRYPT_COST, TAG_BYTE_COUNT } from '@/api/cryptography';

/** The same algorithms as the phone's adapter. An end-to-end test restores a backup from here with that adapter. */
export const nodeCryptography: Cryptography = {
  async createCipher(password, salt) {
    const key = scryptSync(password, salt, KEY_BYTE_COUNT, { ...SCRYPT_COST, maxmem: 2 ** 26 });
    return {
      async encrypt(plaintext, additionalData) {
        const nonce = randomBytes(NONCE_BYTE_COUNT);
        const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
        return new Uint8Array(Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]));
      },
      async decrypt(sealedMessage, additionalData) {
        const decipher = createDecipheriv('aes-256-gcm', key, sealedMessage.subarray(0, NONCE_BYTE_COUNT));
        decipher.setAAD(additionalData).setAuthTag(sealedMessage.subarray(-TAG_BYTE_COUNT));
        const plaintext = decipher.update(sealedMessage.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT));
        return new Uint8Array(Buffer.concat([plaintext, decipher.final()]));
      },
    };
  },
};
