import { cryptography } from '.';
import { SEAL_OVERHEAD } from './types';

const bytesOf = (text, encoding = 'utf8') => new Uint8Array(Buffer.from(text, encoding));
const KEY = new Uint8Array(32).fill(1);
const PLAIN = bytesOf('a receipt');
const LABEL = bytesOf('record 1');

test('ids and bytes differ each time', () => {
  expect(cryptography.randomId()).not.toBe(cryptography.randomId());
  expect(cryptography.randomBytes(2000)).not.toEqual(cryptography.randomBytes(2000));
});

test('SHA-256 gives the standard digest', async () => {
  expect(await cryptography.sha256(bytesOf('abc'))).toEqual(
    bytesOf('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad', 'hex'),
  );
});

test('sealed bytes open again, and are never sealed the same way twice', async () => {
  const sealed = await cryptography.seal(KEY, PLAIN, LABEL);
  expect(sealed).toHaveLength(PLAIN.length + SEAL_OVERHEAD);
  expect(sealed).not.toEqual(await cryptography.seal(KEY, PLAIN, LABEL));
  expect(await cryptography.open(KEY, sealed, LABEL)).toEqual(PLAIN);
});

test.each([
  ['another key', (sealed) => [new Uint8Array(32), sealed, LABEL]],
  ['other additional data', (sealed) => [KEY, sealed, bytesOf('record 2')]],
  ['a changed byte', (sealed) => [KEY, sealed.map((byte, at) => (at === 14 ? byte ^ 1 : byte)), LABEL]],
  ['most of it cut off', (sealed) => [KEY, sealed.slice(0, 5), LABEL]],
])('the seal is broken with %s', async (_, tamper) => {
  const sealed = await cryptography.seal(KEY, PLAIN, LABEL);
  await expect(cryptography.open(...tamper(sealed))).rejects.toMatchObject({ code: 'sealBroken' });
});
