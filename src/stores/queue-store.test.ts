import { when } from 'mobx';

import { peopleOf } from '@/domain/model/ledger';
import { turnPage } from '@/domain/orientation';

import { idealPage, makePaper } from '../../dev/papers/paper';
import { receipt } from '../../dev/seed/ledger-builder';
import { cropPicker } from '../../test/native/crop-picker.fake';
import { disk } from '../../test/native/disk.fake';
import { faults } from '../../test/native/faults.fake';
import { mlKit } from '../../test/native/ml-kit.fake';
import { launch, quit } from '../../test/support/app';
import { markedImage } from '../../test/support/marked-image';
import { whiteJpeg } from '../../test/support/pixels';
import { photoOf, strayFiles } from '../../test/support/seen-paper';

const SMALL_PHOTO = markedImage('JPEG');
const RECEIPT = idealPage(makePaper('briefHospital'));

async function importPhotos(app, ...photos) {
  cropPicker.chosen = photos.map((bytes, index) => ({ name: `${index}.jpg`, bytes }));
  return app.queue.add(await app.platform.picker.pickPhotos({ loading: '' }));
}

const pagesOf = (app) => app.queue.drafts.map(({ id }) => app.pages.get(id));
const allRead = (app) => when(() => !pagesOf(app).some((page) => app.queue.reader.isAwaited(page)));
const saveFirst = (app) =>
  app.queue.save(receipt({ id: app.queue.drafts[0].id, personId: peopleOf(app.ledger.current)[0].id }));

async function killAndLaunch(app) {
  faults.dead = true;
  await quit(app).catch(() => {});
  faults.restart();
  return launch();
}

test('a killed app takes up its batch, its edits and its reading where they were', async () => {
  const photo = photoOf('briefPrescription', { idNumber: '900101-1234567' });
  const first = await launch();
  first.queue.reader.pause();
  await importPhotos(first, SMALL_PHOTO, photo);
  expect(strayFiles()).toEqual([]);
  first.queue.edit(first.queue.drafts[1].id, { edits: { patientPaid: '1만 2' } });
  await saveFirst(first);

  const app = await killAndLaunch(first);
  expect(app.ledger.current.documents.size).toBe(1);
  expect(app.queue.batchSize).toBe(2);
  expect(app.queue.remaining).toMatchObject([{ position: 2, edits: { patientPaid: '1만 2' } }]);
  await allRead(app);
  expect(pagesOf(app)[0].idRegions).toMatchObject([{ kind: 'number' }]);
  for (const uri of disk.list()) expect(Buffer.from(disk.read(uri)).includes('1234567')).toBe(false);
});

test('a kill at any step of an import and a crop leaves only whole drafts', async () => {
  let steps = 0;
  do {
    disk.reset();
    const doomed = await launch();
    doomed.queue.reader.pause();
    await importPhotos(doomed, SMALL_PHOTO);
    faults.killAt(++steps);
    await doomed.queue
      .replaceImage(doomed.queue.drafts[0].id, await whiteJpeg(), { isCropped: true })
      .then(() => importPhotos(doomed, SMALL_PHOTO))
      .catch(() => {});

    const app = await killAndLaunch(doomed);
    app.queue.reader.pause();
    expect(app.queue.drafts).toEqual(doomed.queue.drafts);
    for (const { originalPath, width } of pagesOf(app)) {
      const { uri } = await app.platform.files.open(originalPath);
      expect(await app.platform.images.toGrey(uri, 1e6)).toMatchObject({ width });
    }
    await quit(app);
  } while (faults.struck);
  expect(steps).toBeGreaterThan(10);
});

test('what was read before a crop is never kept for the cropped image', async () => {
  const app = await launch();
  const photo = photoOf('briefPrescription');
  const seesIdNumber = mlKit.sees;
  const isBeingRead = new Promise((started) => (mlKit.sees = () => new Promise(started)));
  await importPhotos(app, photo);
  const finishReading = await isBeingRead;

  mlKit.sees = () => RECEIPT.boxes;
  const cropping = app.queue.replaceImage(app.queue.drafts[0].id, await whiteJpeg(), { isCropped: true });
  finishReading(seesIdNumber());
  await cropping;
  await allRead(app);
  expect(pagesOf(app)).toMatchObject([
    { idRegions: [], reading: { fields: { type: { value: 'receipt' } } } },
  ]);
});

test('a paper that lay sideways is stored upright', async () => {
  const app = await launch();
  mlKit.sees = () => turnPage(RECEIPT, 90).boxes;
  await importPhotos(app, SMALL_PHOTO);
  await allRead(app);
  expect(pagesOf(app)).toMatchObject([{ width: 80, height: 120 }]);
});

test('discarding a blank page leaves no file, and joins the pages around it', async () => {
  const app = await launch();
  app.queue.reader.pause();
  await importPhotos(app, SMALL_PHOTO, SMALL_PHOTO, SMALL_PHOTO);
  const [first, blank] = pagesOf(app);
  await app.queue.discard([blank.id]);
  expect(await app.platform.files.size(blank.originalPath)).toBeNull();
  expect((await killAndLaunch(app)).queue.drafts[1]).toMatchObject({
    position: 3,
    follows: { id: first.id },
  });
});
