import fc from 'fast-check';
import sharp from 'sharp';

import { bareJpeg } from './bare-jpeg';

const photo = () =>
  sharp({ create: { width: 16, height: 8, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { Artist: 'secret' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">secret</x:xmpmeta>')
    .jpeg()
    .toBuffer();

test('metadata goes and the pixels stay', async () => {
  const jpeg = await photo();
  const comment = Buffer.concat([Buffer.of(0xff, 0xfe, 0, 8), Buffer.from('secret')]);
  const full = Buffer.concat([jpeg.subarray(0, 2), comment, jpeg.subarray(2)]);
  expect(full.toString('latin1').match(/secret/g)).toHaveLength(3);

  const bare = Buffer.from(bareJpeg(full));
  expect(bare.toString('latin1')).not.toMatch(/secret|Exif/);
  expect(await sharp(bare).raw().toBuffer()).toEqual(await sharp(jpeg).raw().toBuffer());
});

test('a file that is cut anywhere, or is no JPEG, is refused', async () => {
  const jpeg = await photo();
  const cut = fc.nat(jpeg.length - 1).map((length) => jpeg.subarray(0, length));
  const framed = fc.uint8Array().map((noise) => Uint8Array.of(0xff, 0xd8, ...noise, 0xff, 0xd9));
  fc.assert(
    fc.property(fc.oneof(cut, framed, fc.uint8Array()), (bytes) => {
      expect(() => bareJpeg(bytes)).toThrow('imageUnreadable');
    }),
    { seed: 1 },
  );
});
