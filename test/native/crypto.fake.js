/** expo-crypto's two native modules, on Node's own cryptography. */
const crypto = require('node:crypto');

const { codedError } = require('./device');

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

class EncryptionKey {
  static async import(bytes) {
    if (![16, 24, 32].includes(bytes.length)) throw codedError('ERR_INVALID_KEY_SIZE');
    return { algorithm: `aes-${bytes.length * 8}-gcm`, secret: Buffer.from(bytes) };
  }
}

class SealedData {
  static fromCombined(bytes) {
    if (bytes.length < NONCE_BYTES + TAG_BYTES) throw codedError('ERR_INVALID_SEALED_DATA_CONFIG');
    return { combined: async () => new Uint8Array(bytes) };
  }
}

const mockAes = {
  EncryptionKey,
  SealedData,

  async encryptAsync(plain, { algorithm, secret }, { additionalData = '' }) {
    const nonce = crypto.randomBytes(NONCE_BYTES);
    const cipher = crypto
      .createCipheriv(algorithm, secret, nonce)
      .setAAD(Buffer.from(additionalData, 'base64'));
    return SealedData.fromCombined(
      Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]),
    );
  },

  async decryptAsync(sealed, { algorithm, secret }, { additionalData = '' }) {
    const bytes = await sealed.combined();
    const cipher = crypto
      .createDecipheriv(algorithm, secret, bytes.subarray(0, NONCE_BYTES))
      .setAAD(Buffer.from(additionalData, 'base64'))
      .setAuthTag(bytes.subarray(-TAG_BYTES));
    return new Uint8Array(
      Buffer.concat([cipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), cipher.final()]),
    );
  },
};

const mockCrypto = {
  randomUUID: () => crypto.randomUUID(),
  getRandomValues: (array) => crypto.randomFillSync(array),
  digest: (algorithm, output, bytes) => output.set(crypto.createHash(algorithm).update(bytes).digest()),
};

jest.mock('../../node_modules/expo-crypto/build/ExpoCrypto', () => ({
  __esModule: true,
  default: mockCrypto,
}));
jest.mock('../../node_modules/expo-crypto/build/aes/ExpoCryptoAES', () => ({
  __esModule: true,
  default: mockAes,
}));
