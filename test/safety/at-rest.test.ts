import { setNote } from '@/domain/changes/cases';
import { deleteDocument } from '@/domain/changes/documents';
import { savePerson } from '@/domain/changes/people';
import { changeSettings, setRules } from '@/domain/changes/settings';
import { UNSET_RULES } from '@/domain/model/plan';
import { editsOf } from '@/domain/review/edits';
import { erase } from '@/jobs/erase';
import { platform } from '@/platform';

import { receipt } from '../../dev/seed/ledger-builder';
import { disk } from '../native/disk.fake';
import { documentPicker } from '../native/document-picker.fake';
import { imageCache } from '../native/image-cache.fake';
import { notificationCenter } from '../native/notifications.fake';
import { launch, quit, saveReceipt } from '../support/app';
import { importPhoto, printLines, STROKE } from '../support/household';
import { DATABASE, filesHolding, settle, storedRows } from '../support/stored';

const ID_NUMBER = '850315-2718281';
const CLINIC = '숨은정신건강의학과의원';

const tablesInUse = () =>
  Object.entries(storedRows()).flatMap(([table, rows]) => (rows.length > 0 ? table : []));

/** A masked receipt with a reminder, saved through the queue. */
async function storeSecret(app) {
  notificationCenter.permission = 'granted';
  await app.ledger.apply(setRules(2025, { ...UNSET_RULES, claimWindowMonths: 3 }));
  printLines('진료비 영수증', CLINIC, ...Array(60).fill(`${CLINIC} 안내`));
  await importPhoto(app);
  const [[{ id }], [personId]] = [app.queue.drafts, app.ledger.current.people.keys()];
  await app.pages.update(id, { strokes: [STROKE] });
  await app.queue.save(receipt({ id, personId, institutionName: CLINIC, treatmentDate: app.clock.today }));
  const pdf = await platform.sharing.write('claim.pdf', 'application/pdf', (append) =>
    append(new TextEncoder().encode(CLINIC)),
  );
  await pdf.share('');
  await settle();
  expect(filesHolding(CLINIC)).toHaveLength(2);
  expect(notificationCenter.scheduled.size).toBe(1);
  return id;
}

test('no ID digits are stored or logged, whether they were read or typed', async () => {
  const logs = ['log', 'info', 'warn', 'error', 'debug'].map((level) => jest.spyOn(console, level));
  const expectNoDigits = async (marker) => {
    await settle();
    expect(filesHolding(marker)).toEqual([DATABASE]);
    expect(ID_NUMBER.split('-').flatMap(filesHolding)).toEqual([]);
  };
  const app = await launch();

  printLines('처방전', `주민등록번호 ${ID_NUMBER}`, `보호자 ${ID_NUMBER.replace('-', '')}`);
  await importPhoto(app);
  await expectNoDigits('보호자');

  const [{ id }] = app.queue.drafts;
  const typed = (label) => `${label} ${ID_NUMBER}`;
  const part = { category: 'uncovered', reason: 'excludedItem', item: typed('item') };
  const inReview = {
    institutionName: typed('half typed'),
    patientPaid: ID_NUMBER,
    roomDays: '',
    parts: [{ ...part, amount: 1 }],
  };
  app.queue.edit(id, { edits: editsOf(inReview, {}, app.clock.today) });
  await expectNoDigits('half typed');

  await app.ledger.apply(savePerson({ id: 'child', label: typed('child'), sharePercent: 100 }));
  await app.queue.save(
    receipt({ id, personId: 'child', institutionName: typed('clinic'), parts: [{ ...part, amount: 1 }] }),
  );
  await app.ledger.apply(setNote(app.ledger.current.documents.get(id).caseId, typed('a note')));
  const claimant = { name: typed('name'), department: typed('department'), employeeNumber: ID_NUMBER };
  await app.ledger.apply(changeSettings({ claimant, excludedWords: [ID_NUMBER] }));
  await expectNoDigits('a note');
  for (const log of logs) expect(log).not.toHaveBeenCalled();
});

test.each([
  ['once Undo has run out', (app) => app.ledger.dismissUndo()],
  ['if the app is closed while Undo is on offer', (app) => quit(app).then(launch)],
])('a deleted document leaves no file, row, remnant or reminder %s', async (_, finish) => {
  const app = await launch();
  const id = await storeSecret(app);
  await app.ledger.apply(deleteDocument(id), { undoMessage: () => 'Deleted' });
  await finish(app);
  await settle();

  expect(disk.list()).toEqual([DATABASE]);
  expect(filesHolding(CLINIC)).toEqual([]);
  expect(tablesInUse()).toEqual(['people', 'plans', 'settings']);
  expect(notificationCenter.scheduled.size).toBe(0);
});

test('Delete all data leaves nothing at all, even on a full disk', async () => {
  const app = await launch();
  await storeSecret(app);
  notificationCenter.shown.push({ identifier: 'an earlier reminder' });
  documentPicker.chosen = [{ name: 'left behind.jpg', bytes: CLINIC }];
  await platform.picker.pickFiles('papers');
  imageCache.disk.add('receipt');
  imageCache.memory.add('receipt');
  await quit(app);

  disk.fill();
  await erase(platform);
  expect(disk.list()).toEqual([]);
  expect([
    ...imageCache.disk,
    ...imageCache.memory,
    ...notificationCenter.scheduled,
    ...notificationCenter.shown,
  ]).toEqual([]);

  disk.makeRoom();
  const fresh = await launch();
  const { id } = await saveReceipt(fresh);
  await quit(fresh);
  expect([...(await launch()).ledger.current.documents.keys()]).toEqual([id]);
});
