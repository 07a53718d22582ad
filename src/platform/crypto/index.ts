// There is no browser twin: expo-crypto brings its own, on Web Crypto.
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

import { Failure } from '@/domain/failure';

import type { Cryptography, CryptographyFailure } from './types';

export const cryptography: Cryptography = {
  randomId: randomUUID,

  // `getRandomBytes` can fall back on Math.random in a development build.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),

  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),

  async seal(key, plain, additionalData) {
    const sealed = await aesEncryptAsync(plain, await AESEncryptionKey.import(key), { additionalData });
    return (await sealed.combined()) as Uint8Array<ArrayBuffer>;
  },

  async open(key, sealed, additionalData) {
    const aesKey = await AESEncryptionKey.import(key);
    try {
      const plain = await aesDecryptAsync(AESSealedData.fromCombined(sealed), aesKey, { additionalData });
      return plain as Uint8Array<ArrayBuffer>;
    } catch (cause) {
      throw new Failure<CryptographyFailure>('sealBroken', { cause });
    }
  },
};
