import { scryptAsync } from '@noble/hashes/scrypt.js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { type Cryptography, KEY_BYTE_COUNT, SCRYPT_COST } from '@/api/cryptography';

// The system's AES: a cipher in JavaScript manages about 2 MB a second without a JIT compiler.
export const cryptography: Cryptography = {
  async createCipher(password, salt) {
    const key = await AESEncryptionKey.import(
      await scryptAsync(password, salt, { ...SCRYPT_COST, dkLen: KEY_BYTE_COUNT, asyncTick: 200 }),
    );
    return {
      encrypt: async (plaintext, additionalData) =>
        (await aesEncryptAsync(plaintext, key, { additionalData })).combined(),
      decrypt: async (sealedMessage, additionalData) =>
        aesDecryptAsync(AESSealedData.fromCombined(sealedMessage), key, { additionalData }),
    };
  },
};
