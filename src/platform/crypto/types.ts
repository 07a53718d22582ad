type Bytes = Uint8Array<ArrayBuffer>;

/** The key or the additional data is not the one that sealed the bytes, or they were cut or altered. */
export type CryptographyFailure = 'sealBroken';

/** What sealing adds: a 12-byte nonce before the ciphertext and a 16-byte tag after it. */
export const SEAL_OVERHEAD = 28;

export interface Cryptography {
  /** A version 4 UUID. */
  randomId(): string;
  randomBytes(length: number): Bytes;
  sha256(bytes: Bytes): Promise<Bytes>;
  /** AES-GCM under a fresh nonce. The additional data is authenticated, but not part of the result. */
  seal(key: Bytes, plain: Bytes, additionalData?: Bytes): Promise<Bytes>;
  open(key: Bytes, sealed: Bytes, additionalData?: Bytes): Promise<Bytes>;
}
