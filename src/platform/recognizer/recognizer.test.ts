import { turnBack, turnPage } from '@/domain/orientation';

import { disk } from '../../../test/native/disk.fake';
import { mlKit } from '../../../test/native/ml-kit.fake';
import { darkCornerOf, markedImage } from '../../../test/support/marked-image';
import { images } from '../images';

import { recognizer } from '.';

const PHOTO = `${disk.roots.document}photo.jpg`;
const between = (left, right) => [
  { x: left, y: 0 },
  { x: right, y: 0 },
  { x: right, y: 20 },
  { x: left, y: 20 },
];

beforeEach(() => disk.write(PHOTO, markedImage('JPEG')));

test('Korean is read word by word', async () => {
  mlKit.sees = () => [{ text: '합계 5,900', corners: between(0, 100) }];
  expect(await recognizer.recognize(PHOTO)).toEqual([
    { text: '합계', corners: between(0, 40) },
    { text: '5,900', corners: between(50, 100) },
  ]);
});

test.each([0, 90, 180, 270])(
  'a paper turned by %d° is read even if ML Kit reads only upright text',
  async (turn) => {
    const { bytes, ...size } = await images.toJpeg(PHOTO, { maxPixels: 1e6, quality: 1, turn });
    disk.write(PHOTO, bytes);
    mlKit.sees = (image) => [
      {
        text: darkCornerOf(image) === 'top left' ? '진료비영수증' : '을수융비표긴',
        corners: between(0, 100),
      },
    ];
    const boxes = await recognizer.recognize(PHOTO);
    expect(turnPage({ ...size, boxes }, turnBack(turn)).boxes).toEqual([
      { text: '진료비영수증', corners: between(0, 100) },
    ]);
    expect(mlKit.calls).toHaveLength({ 0: 1, 270: 2, 90: 3, 180: 4 }[turn]);
    expect(disk.list()).toEqual([PHOTO]);
  },
);

test('with no room for a turned copy, the first reading stands', async () => {
  mlKit.sees = () => [{ text: '900101-1234567', corners: between(0, 100) }];
  disk.fill();
  expect(await recognizer.recognize(PHOTO)).toHaveLength(1);
});

test.each(['https://example.invalid/a.jpg', `${PHOTO}/http://example.invalid`, `${PHOTO}-missing`])(
  '%s never reaches ML Kit',
  async (uri) => {
    disk.write(`${PHOTO}/http://example.invalid`, 'pixels');
    await expect(recognizer.recognize(uri)).rejects.toMatchObject({ code: 'fileMissing' });
    expect(mlKit.calls).toEqual([]);
  },
);

test('a page waits its turn, and is dropped if it is cancelled meanwhile', async () => {
  const controller = new AbortController();
  mlKit.sees = async () => {
    await new Promise(setImmediate);
    controller.abort();
    return [{ text: '진료비 영수증', corners: between(0, 100) }];
  };
  const outcomes = await Promise.allSettled([
    recognizer.recognize(PHOTO),
    recognizer.recognize(PHOTO, controller.signal),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  expect(mlKit.calls).toHaveLength(1);
});
