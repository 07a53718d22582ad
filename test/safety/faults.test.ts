// Fails, and then kills, each file and database step of each action in turn.
import { Platform } from 'react-native';

import { mergeCases, moveDocument } from '@/domain/changes/cases';
import { deleteCase } from '@/domain/changes/documents';
import { restoreBackup } from '@/jobs/backup/restore-backup';
import { erase } from '@/jobs/erase';
import { platform } from '@/platform';

import { receipt } from '../../dev/seed/ledger-builder';
import { disk } from '../native/disk.fake';
import { faults } from '../native/faults.fake';
import { launch, quit, saveReceipt } from '../support/app';
import { importPhoto, storeHousehold, STROKE } from '../support/household';
import { whiteJpeg } from '../support/pixels';
import {
  backUp,
  check,
  DATABASE,
  fileHashes,
  ignoreProgress,
  saveDisk,
  settle,
  storedRows,
} from '../support/stored';

let putDiskBack, documents, backup, known;

beforeAll(async () => {
  const other = await launch();
  await saveReceipt(other, { institutionName: 'From the backup' });
  backup = await check((await backUp(other)).bytes);
  await quit(other);
  disk.reset();

  const app = await launch();
  documents = await storeHousehold(app);
  await quit(app);
  putDiskBack = saveDisk();
  known = JSON.stringify(storedRows());
});

const whileStopped = (work) => (app) => quit(app).then(work);

/** iOS also deletes the copy that the document picker leaves in the app's Inbox directory. */
const IMPORT_STEP_COUNT = Platform.select({ ios: 13, android: 12 });

/** With the number of steps that each takes, which docs/storage.md gives too. */
const ACTIONS = [
  ['import', IMPORT_STEP_COUNT, async (app) => expect(await importPhoto(app)).toEqual([])],
  [
    'crop',
    11,
    async ({ queue }) => queue.replaceImage(queue.drafts[0].id, await whiteJpeg(40, 40), { isCropped: true }),
  ],
  ['save', 4, ({ queue }) => queue.save(receipt({ id: queue.drafts[0].id, personId: 'child' }))],
  ['mask', 10, ({ pages }) => pages.update(documents[0].id, { strokes: [{ ...STROKE, width: 0.5 }] })],
  ['merge', 5, ({ ledger }) => ledger.apply(mergeCases(documents[0].caseId, documents[2].caseId))],
  ['move', 2, ({ ledger }) => ledger.apply(moveDocument(documents[0].id, documents[2].caseId))],
  ['delete', 12, ({ ledger }) => ledger.apply(deleteCase(documents[0].caseId))],
  ['restore', 22, whileStopped(() => restoreBackup(platform, backup, ignoreProgress))],
  ['delete all', 20, whileStopped(() => erase(platform))],
];

/** All that is on the phone after a restart, with each path replaced by its file's hash. */
async function restart() {
  faults.restart();
  const app = await launch();
  app.queue.reader.pause();
  await quit(app);
  await settle();

  const { [DATABASE]: _, ...unused } = fileHashes();
  const rows = JSON.stringify(storedRows())
    .replace(/images\/[^"]+/g, (path) => {
      const hash = unused[disk.roots.document + path];
      delete unused[disk.roots.document + path];
      return hash ?? 'MISSING';
    })
    // New ids and times differ from run to run.
    .replace(/[0-9a-f-]{36}|\b\d{13}\b/g, (value) => (known.includes(value) ? value : '0'));
  expect(rows).not.toContain('MISSING');
  expect(unused).toEqual({});
  return JSON.parse(rows);
}

async function run(action, arm) {
  putDiskBack();
  const app = await launch();
  app.queue.reader.pause();
  await settle();
  const shown = app.ledger.current;
  arm();
  const isDone = await action(app).then(
    () => true,
    () => false,
  );
  await settle();
  const {
    struck,
    steps: { length: steps },
  } = faults;
  await quit(app).catch(() => {});
  if (!isDone) expect(app.ledger.current).toBe(shown);
  return { isDone, struck, steps, stored: await restart() };
}

test.each(ACTIONS)('%s leaves the data whole, at each of its %i steps', async (name, steps, action) => {
  putDiskBack();
  const before = await restart();
  const unbroken = await run(action, () => faults.failAt(Infinity));
  expect(unbroken).toMatchObject({ isDone: true, steps });
  expect(unbroken.stored).not.toEqual(before);

  for (const breakAt of [faults.failAt, faults.killAt]) {
    for (let step = 1; step <= steps; step++) {
      const { isDone, struck, stored } = await run(action, () => breakAt(step));
      // What the user was told has happened, has. Only deleting everything goes on after a restart.
      const isAfter = isDone || (name === 'delete all' && stored.documents.length === 0);
      expect({ step, struck, stored }).toEqual({
        step,
        struck: true,
        stored: isAfter ? unbroken.stored : before,
      });
    }
  }
});
