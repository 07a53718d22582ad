import { expect, test } from '@playwright/test';
import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import sharp from 'sharp';

import { scan } from '../dev/papers/images';
import { idealPage, makePaper } from '../dev/papers/paper';
import { pageToJson } from '../dev/read/recognition-json';

const FIELDS = { institutionName: '새봄내과의원', treatmentDate: '2025-03-10', patientPaid: 45_300 };
const RECEIPT = makePaper('briefHospital', { ...FIELDS, typeface: 'sans' });
const PRESCRIPTION = makePaper('briefPrescription', {
  ...FIELDS,
  typeface: 'sans',
  idNumber: '900101-1234567',
});

/** Runs the command on files with these names and contents, and gives its lines by name. */
async function read(files) {
  const names = Object.keys(files);
  const paths = names.map((name) => test.info().outputPath(name));
  for (const [index, path] of paths.entries()) writeFileSync(path, await files[names[index]]);
  const { stdout } = await promisify(execFile)('npm', ['run', '-s', 'read', '--', ...paths]);
  const lines = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines.map(({ file }) => file)).toEqual(paths);
  return Object.fromEntries(names.map((name, index) => [name, lines[index]]));
}

function expectToCover([region], place) {
  for (const [start, extent] of [
    ['x', 'width'],
    ['y', 'height'],
  ]) {
    expect(region[start]).toBeLessThanOrEqual(place[start]);
    expect(region[start] + region[extent]).toBeGreaterThanOrEqual(place[start] + place[extent]);
    expect(region[extent]).toBeLessThan(3 * place[extent]);
  }
}

test('images any way up and both shapes of JSON are read, past files that cannot be', async () => {
  const prescription = await scan(PRESCRIPTION);
  const { text, blocks } = pageToJson(idealPage(RECEIPT));
  const results = await read({
    'ml-kit.json': JSON.stringify({ text, blocks }),
    'stand-in.json': JSON.stringify({ blocks: blocks.map(({ text, frame }) => ({ text, frame })) }),
    'other.json': '{"pages": []}',
    'empty.jpg': '',
    'note.jpg': 'not a photo',
    'cut.jpg': prescription.jpeg.subarray(0, 5000),
    'sideways.jpg': sharp('samples/pharmacy-receipt.jpg').rotate(90).toBuffer(),
    'upside-down.jpg': sharp(prescription.jpeg).rotate(180).toBuffer(),
  });

  for (const name of ['ml-kit.json', 'stand-in.json']) {
    expect(results[name]).toEqual({
      ...FIELDS,
      file: expect.any(String),
      type: 'receipt',
      institutionKind: 'hospital',
      paymentDate: RECEIPT.truth.paymentDate,
      parts: [],
      flagged: expect.not.arrayContaining(['patientPaid']),
      idRegions: [],
    });
  }
  expect(results).toMatchObject({
    'other.json': { error: expect.stringContaining('blocks') },
    'empty.jpg': { error: 'The file is empty' },
    'note.jpg': { error: 'The file is not an image' },
    'cut.jpg': { error: 'The image is cut short' },
    'sideways.jpg': { institutionName: '한빛약국', treatmentDate: '2025-03-10', patientPaid: 12_300 },
    'upside-down.jpg': { ...FIELDS, type: 'prescription', patientPaid: null },
  });
  expectToCover(results['upside-down.jpg'].idRegions, prescription.idNumbers[0]);
  expect(JSON.stringify(results)).not.toContain('900101');
});

test('every ordinary kind of file reads the same', async () => {
  const { jpeg, width, height } = await scan(RECEIPT);
  const black = { create: { width, height, channels: 3, background: 'black' } };
  const inkAsAlpha = await sharp(jpeg).negate().toColourspace('b-w').png().toBuffer();
  const results = await read({
    'progressive.JPG': sharp(jpeg).jpeg({ progressive: true }).toBuffer(),
    'grey.jpeg': sharp(jpeg).toColourspace('b-w').toBuffer(),
    'cmyk.jpg': sharp(jpeg).toColourspace('cmyk').toBuffer(),
    'transparent.png': sharp(black).joinChannel(inkAsAlpha).png().toBuffer(),
    '웹 영수증.jpg': sharp(jpeg).webp().toBuffer(),
    'iphone.HEIC': readFileSync('test/fixtures/receipt.heic'),
    'screenshot.png': sharp(jpeg)
      .extend({ top: 9000, right: 440, bottom: 900, background: 'white' })
      .png()
      .toBuffer(),
    '50-megapixels.jpg': sharp(jpeg).resize(7600).toBuffer(),
  });
  for (const [name, result] of Object.entries(results)) expect.soft(result, name).toMatchObject(FIELDS);
});
