import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';
import { when } from 'mobx';
import { createHash } from 'node:crypto';

import { changeSettings, setRules } from '@/domain/changes/settings';
import { markSubmitted } from '@/domain/changes/submissions';
import { coverRegions } from '@/domain/masking/strokes';
import { UNSET_RULES } from '@/domain/model/plan';
import { coverWords } from '@/i18n/cover';

import { disk } from '../../test/native/disk.fake';
import { faults } from '../../test/native/faults.fake';
import { printService } from '../../test/native/print.fake';
import { launch, saveReceipt } from '../../test/support/app';
import { withExif } from '../../test/support/marked-image';
import { brightestIn, whiteJpeg } from '../../test/support/pixels';
import { readPdf } from '../../test/support/read-pdf';
import { ExportStore } from './export-store';

const NUMBER = { x: 0.2, y: 0.2, width: 0.5, height: 0.1, kind: 'number', dismissed: false };
const COVERED = { idRegions: [NUMBER], strokes: coverRegions([NUMBER], { width: 60, height: 80 }) };
const PAINT = 60;

let app;
beforeEach(async () => void (app = await launch()));
afterEach(() => jest.restoreAllMocks());

const day = (number) => ({ treatmentDate: `2025-03-${10 + number}` });
const outgoing = () => disk.list(disk.roots.cache).map((uri) => Buffer.from(disk.read(uri)));
const uriOf = ({ id }, which) => disk.roots.document + app.pages.get(id)[which];
const exportedCount = () => [...app.ledger.current.cases.values()].filter((each) => each.exported).length;

async function open(request = {}) {
  const store = new ExportStore(app, coverWords.en, request);
  await store.refresh();
  return store;
}

const write = (store, options) =>
  store.write({ signal: new AbortController().signal, onProgress() {}, ...options });

/** About 300 kB that no encoder can do much with. */
function noise(side = 600) {
  const size = { width: side, height: side };
  const pixels = createHash('shake128', { outputLength: side * side }).digest();
  const layout = { ...size, colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(layout, Skia.Data.fromBytes(new Uint8Array(pixels)), side);
  return { ...size, bytes: new Uint8Array(image.encodeToBytes(ImageFormat.JPEG, 90)) };
}

describe('choosing', () => {
  test('the ready cases of every year are ticked, and submitted ones never join them', async () => {
    const submitted = await saveReceipt(app, day(0));
    const draft = await saveReceipt(app, { ...day(1), patientPaid: 0 });
    const january = await saveReceipt(app, { treatmentDate: '2026-01-05' });
    const march = await saveReceipt(app, day(2));
    await app.ledger.apply(markSubmitted([submitted.caseId]));
    const chosen = (...named) =>
      new ExportStore(
        app,
        coverWords.en,
        named.length > 0 ? { caseIds: named.map(({ caseId }) => caseId) } : {},
      ).chosen.map(({ id }) => id);

    expect(chosen()).toEqual([march.caseId, january.caseId]);
    expect(chosen(draft, submitted, { caseId: 'gone' })).toEqual([draft.caseId]);
    expect(chosen(submitted)).toEqual([submitted.caseId]);
  });

  test('marking freezes what the cover showed, and the same cover can be made again', async () => {
    await app.ledger.apply(
      setRules(2025, { ...UNSET_RULES, deductiblePerCase: 10_000, annualLimit: 25_000 }),
    );
    await saveReceipt(app, day(0));
    const { caseId } = await saveReceipt(app, day(1));
    expect(app.claims.summaryOf(caseId).figures.claim).toBe(5000);

    await write(await open({ caseIds: [caseId] }));
    await app.ledger.apply(setRules(2025, UNSET_RULES));
    await app.ledger.apply(markSubmitted([caseId]));
    const { figures, submitted } = app.claims.summaryOf(caseId);
    expect(figures.claim).toBe(20_000);

    await write(await open({ submissionId: submitted.submissionId }));
    const [first, again] = printService.jobs;
    expect(first.html).toContain('₩20,000');
    expect(again.html).toBe(first.html);
  });
});

describe('the file', () => {
  test('has the cover, then numbered pages that lie as their images do, and nothing else', async () => {
    const upright = await whiteJpeg(60, 80);
    await saveReceipt(app, day(1), { image: await whiteJpeg(90, 30) });
    await saveReceipt(app, day(0), {
      image: { ...upright, bytes: withExif(upright.bytes, { orientation: 1, note: 'GPS 37.5N' }) },
    });
    await write(await open());

    const [bytes, ...others] = outgoing();
    const { pages, jpegs } = await readPdf(bytes);
    expect(others).toEqual([]);
    expect(pages).toMatchObject([
      { width: 595, height: 842, texts: [] },
      { width: 595, height: 842, texts: ['No. 1', '2 / 3'] },
      { width: 842, height: 595, texts: ['No. 2', '3 / 3'] },
    ]);
    expect(pages.slice(1).map(({ place }) => place.width / place.height)).toEqual([
      expect.closeTo(0.75),
      expect.closeTo(3),
    ]);
    expect(jpegs).toHaveLength(2);
    const text = bytes.toString('latin1');
    expect(text).not.toMatch(/Exif|GPS|\/(Info|Metadata|Producer|Creator|CreationDate|Title|ObjStm)\b/);

    // pdf-lib reads a file without its table of objects, but other readers go by it.
    const table = text.slice(Number(/startxref\n(\d+)\n%%EOF$/.exec(text)[1]));
    const offsets = [...table.matchAll(/^(\d{10}) 00000 n/gm)].map(([, offset]) => Number(offset));
    expect(table).toMatch(new RegExp(`^xref\n0 ${offsets.length + 1}\n`));
    expect(offsets).toHaveLength(text.match(/^endobj$/gm).length);
    offsets.forEach((offset, index) => expect(text.startsWith(`${index + 1} 0 obj`, offset)).toBe(true));
  });

  test('keeps its page numbers right where the printer lets the cover run over', async () => {
    await saveReceipt(app);
    printService.extraSheets = 1;
    await write(await open());
    expect((await readPdf(outgoing()[0])).pages[2].texts).toEqual(['No. 1', '3 / 3']);
    expect(printService.jobs.at(-1).html).toContain('<p>3</p></td></tr>');
  });
});

describe('a masked page', () => {
  test.each([
    ['is there', () => {}],
    ['has gone', (uri) => disk.remove(uri)],
    ['was replaced by the original', (uri, original) => disk.write(uri, disk.read(original))],
  ])('goes in painted when its masked copy %s', async (_, tamper) => {
    const document = await saveReceipt(app, {}, { facts: COVERED });
    const store = await open();
    tamper(uriOf(document, 'maskedPath'), uriOf(document, 'originalPath'));
    await write(store);

    const { jpegs } = await readPdf(outgoing()[0]);
    expect(jpegs).toHaveLength(1);
    expect(brightestIn(jpegs[0], NUMBER)).toBeLessThan(PAINT);
  });

  test('goes in painted when it was covered after Export had opened, and a stray stroke clears no warning', async () => {
    const { id } = await saveReceipt(app, {}, { facts: { idRegions: [NUMBER] } });
    const store = await open();
    await app.pages.update(id, { strokes: [{ points: [{ x: 0.3, y: 0.25 }], width: 0.05 }] });
    expect(store.exposed).toHaveLength(1);
    await app.pages.update(id, COVERED);
    expect(store.exposed).toEqual([]);

    await write(store);
    expect(brightestIn((await readPdf(outgoing()[0])).jpegs[0], NUMBER)).toBeLessThan(PAINT);
  });

  test('stops the export when its masked copy cannot be made again', async () => {
    const document = await saveReceipt(app, {}, { facts: COVERED });
    const store = await open();
    disk.remove(uriOf(document, 'maskedPath'));
    faults.failAt(1);
    await expect(write(store)).rejects.toThrow(/masked/);
    expect(outgoing()).toEqual([]);
  });
});

test('a case ticked at the last moment does not slip past the warning', async () => {
  await saveReceipt(app, {}, { facts: { idRegions: [NUMBER] } });
  const store = await open({ caseIds: [] });
  store.choose(store.offered, true);
  expect([await write(store), outgoing()]).toEqual(['newWarning', []]);
});

test('images that are gone or damaged are named, and the rest is exported', async () => {
  const [gone, cut] = [await saveReceipt(app, day(0)), await saveReceipt(app, day(1))];
  await saveReceipt(app, day(2));
  disk.remove(uriOf(gone, 'originalPath'));
  disk.write(uriOf(cut, 'originalPath'), disk.read(uriOf(cut, 'originalPath'), 0, 200));

  const store = await open();
  expect(store.withoutImage).toEqual([gone]);
  expect(await write(store)).toBe('imagesLost');
  await store.refresh();
  expect(store.withoutImage).toEqual([gone, cut]);

  await write(store);
  expect(outgoing()).toHaveLength(1);
  expect((await readPdf(outgoing()[0])).pages.map(({ texts }) => texts)).toEqual([[], ['No. 3', '2 / 2']]);
  expect(printService.jobs.at(-1).html.match(/Not attached/g)).toHaveLength(2);
});

test('cancelling, or running out of space, leaves no file and no record', async () => {
  for (const number of [0, 1]) await saveReceipt(app, day(number));
  const store = await open();
  const controller = new AbortController();
  expect(await write(store, { signal: controller.signal, onProgress: () => controller.abort() })).toBe(
    'cancelled',
  );

  expect([outgoing(), exportedCount()]).toEqual([[], 0]);

  for (const bytesLeft of [0, 1000, 2000, 3000]) {
    disk.fill(bytesLeft);
    await expect(write(store)).rejects.toMatchObject({ code: 'storageFull' });
    expect([disk.list(`${disk.roots.cache}outgoing`), exportedCount()]).toEqual([[], 0]);
  }
});

test('a PDF made ahead is painted, counts only once it is asked for, and goes if it never is', async () => {
  const { id } = await saveReceipt(app, {}, { facts: { idRegions: [NUMBER], checkedByEye: true } });
  const store = new ExportStore(app, coverWords.en, {});
  const stop = store.makeAhead();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await store.refresh();
  await jest.advanceTimersByTimeAsync(1000);
  jest.useRealTimers();
  expect(printService.jobs).toEqual([]);

  const paint = async (facts) => {
    await app.pages.update(id, facts);
    await store.refresh();
    await when(() => store.exactBytes);
  };
  await paint(COVERED);
  expect([outgoing().map(({ length }) => length), exportedCount()]).toEqual([[store.exactBytes], 0]);
  await write(store);
  expect([printService.jobs.length, exportedCount()]).toEqual([1, 1]);

  await paint({ strokes: [...COVERED.strokes, ...COVERED.strokes] });
  expect(outgoing()).toHaveLength(2);
  stop();
  await store.refresh();
  expect(outgoing()).toHaveLength(1);
  expect(brightestIn((await readPdf(outgoing()[0])).jpegs[0], NUMBER)).toBeLessThan(PAINT);
});

test('a PDF made ahead is not used once a page has been painted on', async () => {
  const { id } = await saveReceipt(app, {}, { facts: { checkedByEye: true } });
  const store = new ExportStore(app, coverWords.en, {});
  const stop = store.makeAhead();
  await store.refresh();
  await when(() => store.exactBytes);
  await app.pages.update(id, COVERED);
  await write(store);
  stop();

  expect(outgoing()).toHaveLength(1);
  expect(brightestIn((await readPdf(outgoing()[0])).jpegs[0], NUMBER)).toBeLessThan(PAINT);
});

describe('the size limit', () => {
  async function openOnNoise(count, image) {
    await app.ledger.apply(changeSettings({ pdfLimitMegabytes: 1 }));
    for (let number = 0; number < count; number++) await saveReceipt(app, day(number), { image });
    expect(count * image.bytes.length).toBeGreaterThan(1e6);
    return open();
  }

  test('is met by a lower quality', async () => {
    const store = await openOnNoise(4, noise());
    const [file, ...more] = await write(store);
    expect(more).toEqual([]);
    expect(file.size).toBeLessThanOrEqual(1e6);
    expect(file.size).toBeGreaterThan(0.5e6);
  });

  test('is met by splitting, once the pages turn out not to shrink', async () => {
    const image = noise();
    const store = await openOnNoise(4, image);
    const encode = jest.spyOn(app.platform.images, 'toJpeg').mockResolvedValue(image);
    expect(store.parts).toHaveLength(1);
    expect(await write(store)).toBe('tooLarge');
    expect([outgoing(), exportedCount()]).toEqual([[], 0]);

    const files = await write(store);
    expect(files.map(({ name, size }) => [name, size <= 1e6])).toEqual([
      ['Medical-claim_2025-03-10_2025-03-11_1of2.pdf', true],
      ['Medical-claim_2025-03-12_2025-03-13_2of2.pdf', true],
    ]);
    expect(printService.jobs.slice(-2).map(({ html }) => /\(part . of 2\)/.exec(html)[0])).toEqual([
      '(part 1 of 2)',
      '(part 2 of 2)',
    ]);
    expect(
      encode.mock.calls.filter(([, { maxPixels, quality }]) => maxPixels < 2.5e6 || quality < 0.45),
    ).toEqual([]);

    store.allowSplit(false);
    expect((await write(store)).map(({ size }) => size > 1e6)).toEqual([true]);
  });
});
