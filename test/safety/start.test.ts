import { setNote } from '@/domain/changes/cases';
import { restoreBackup } from '@/jobs/backup/restore-backup';
import { rescuePhotos, startOverWithPhotos } from '@/jobs/rescue-photos';
import { platform } from '@/platform';

import { disk } from '../native/disk.fake';
import { faults } from '../native/faults.fake';
import { launch, quit, saveReceipt } from '../support/app';
import { STROKE } from '../support/household';
import {
  alterDatabase,
  backUp,
  check,
  DATABASE,
  fileHashes,
  ignoreProgress,
  IMAGES,
  query,
  saveDisk,
  settle,
} from '../support/stored';

const PAGE_BYTES = 4096;

let putDiskBack, backup, backedUp, originals;

beforeAll(async () => {
  const app = await launch();
  backedUp = await saveReceipt(app);
  backup = await check((await backUp(app)).bytes);
  const later = await saveReceipt(app);
  await app.pages.update(later.id, { strokes: [STROKE] });
  originals = [backedUp, later].map(({ id }) => app.pages.get(id).originalPath);
  await quit(app);
  putDiskBack = saveDisk();
});

beforeEach(() => putDiskBack());

/** Changes the bytes of the first page of a table or an index. */
function damage(name, change) {
  const [{ rootpage }] = query(`SELECT rootpage FROM sqlite_schema WHERE name = '${name}'`);
  const bytes = disk.read(DATABASE);
  change(bytes.subarray((rootpage - 1) * PAGE_BYTES, rootpage * PAGE_BYTES));
  disk.write(DATABASE, bytes);
}

const cutDatabase = () => disk.write(DATABASE, disk.read(DATABASE, 0, 3 * PAGE_BYTES));

const queuedOriginals = ({ queue, pages }) => queue.drafts.map(({ id }) => pages.get(id).originalPath);

const MISHAPS = [
  ['overwritten', 'databaseDamaged', () => disk.write(DATABASE, disk.read(DATABASE).fill(7))],
  ['cut short', 'databaseDamaged', cutDatabase],
  ['damaged in one table', 'databaseDamaged', () => damage('documents', (page) => page.fill(7))],
  ['short of a table', 'databaseDamaged', () => alterDatabase('DROP TABLE plans')],
  [
    'from a newer version',
    'databaseTooNew',
    () => alterDatabase('CREATE TABLE tags (id); PRAGMA user_version = 99'),
  ],
  [
    'emptied of rows',
    'databaseMissing',
    () =>
      alterDatabase(
        ['documents', 'pages', 'cases', 'people'].map((table) => `DELETE FROM ${table}`).join(';'),
      ),
  ],
  ['of no length', 'databaseMissing', () => disk.write(DATABASE, '')],
  ['gone', 'databaseMissing', () => disk.remove(DATABASE)],
];

describe.each(MISHAPS)('a database that is %s', (_, code, mishap) => {
  beforeEach(() => void mishap());

  test('stops every start, and no stored byte changes', async () => {
    const before = fileHashes(disk.isFile(DATABASE) && disk.read(DATABASE).length > 0 ? '/' : IMAGES);
    await expect(launch()).rejects.toMatchObject({ code });
    await expect(launch()).rejects.toMatchObject({ code });
    await settle();
    expect(fileHashes()).toMatchObject(before);
  });

  test('gives way to a backup, and the photo that came later waits for review', async () => {
    const queuePhotos = await rescuePhotos(platform, ignoreProgress, (path) => backup.images.has(path));
    await restoreBackup(platform, backup, ignoreProgress, queuePhotos);
    const app = await launch();
    expect([...app.ledger.current.documents.values()]).toEqual([backedUp]);
    expect(queuedOriginals(app)).toEqual([originals[1]]);
  });
});

test('damage that start-up does not meet ends all writing once it is met', async () => {
  damage('pages', (page) => page.fill(7));
  const before = fileHashes();
  const { database, pages, ledger } = await launch();
  database.onDamage = jest.fn();
  await expect(pages.load([backedUp.id])).rejects.toMatchObject({ code: 'databaseDamaged' });
  await expect(ledger.apply(setNote(backedUp.caseId, 'x'))).rejects.toMatchObject({
    code: 'databaseDamaged',
  });
  expect(database.onDamage).toHaveBeenCalled();
  expect(fileHashes()).toEqual(before);
});

test.each(['pageFiles', 'sqlite_autoindex_documents_1'])(
  'the sweep takes no image when %s silently loses its entries',
  async (index) => {
    damage(index, (page) => page.fill(0, 3, 5));
    const before = fileHashes();
    await quit(await launch());
    expect(fileHashes()).toEqual(before);
  },
);

test('starting again from the photos loses none, at whatever step it is killed', async () => {
  for (let step = 1, wasKilled = true; wasKilled; step++) {
    putDiskBack();
    cutDatabase();
    disk.write(`${IMAGES}/never-finished.jpg`, '');
    faults.killAt(step);
    await startOverWithPhotos(platform, ignoreProgress).catch(() => {});
    wasKilled = faults.struck;
    faults.restart();
    const app = await launch().catch(() => startOverWithPhotos(platform, ignoreProgress).then(launch));
    await settle();
    expect(queuedOriginals(app).sort()).toEqual([...originals].sort());
    expect(disk.list(IMAGES)).toHaveLength(4);
    await quit(app);
  }
});
