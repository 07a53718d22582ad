import { disk } from '../../../test/native/disk.fake';
import { mlKit } from '../../../test/native/ml-kit.fake';

import { recognizer } from '.';

const PHOTO = `${disk.roots.document}photo.jpg`;
const between = (left, right) => [
  { x: left, y: 0 },
  { x: right, y: 0 },
  { x: right, y: 20 },
  { x: left, y: 20 },
];

beforeEach(() => disk.write(PHOTO, 'pixels'));

test('Korean is read word by word', async () => {
  mlKit.sees = () => [{ text: '합계 5,900', corners: between(0, 100) }];
  expect(await recognizer.recognize(PHOTO)).toEqual([
    { text: '합계', corners: between(0, 40) },
    { text: '5,900', corners: between(50, 100) },
  ]);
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
    return [];
  };
  const outcomes = await Promise.allSettled([
    recognizer.recognize(PHOTO),
    recognizer.recognize(PHOTO, controller.signal),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  expect(mlKit.calls).toHaveLength(1);
});
