// The browser app wrote these fixtures, and every later version has to open them on a phone.
import { readdirSync, readFileSync } from 'node:fs';

import { maskStateOf } from '@/domain/masking/mask-state';
import { restoreBackup } from '@/jobs/backup/restore-backup';
import { platform } from '@/platform';

import { disk } from '../native/disk.fake';
import { launch, quit } from '../support/app';
import { brightestIn } from '../support/pixels';
import { check, DATABASE, ignoreProgress, IMAGES, query } from '../support/stored';

const FOLDER = 'test/fixtures/format-1';

function copyStoredData() {
  disk.write(DATABASE, readFileSync(`${FOLDER}/claims.db`));
  for (const name of readdirSync(`${FOLDER}/images`))
    disk.write(`${IMAGES}/${name}`, readFileSync(`${FOLDER}/images/${name}`));
}

const restore = async () =>
  restoreBackup(platform, await check(readFileSync(`${FOLDER}/backup.medclaim`)), ignoreProgress);

test.each([
  ['stored data', copyStoredData],
  ['a backup', restore],
])('%s of format 1 opens with everything in it', async (_, putInPlace) => {
  await putInPlace();
  const app = await launch();
  const { ledger, claims, pages, queue } = app;
  const { people, cases, documents, settings } = ledger.current;

  expect(people.get('child')).toMatchObject({ label: '👧 <img src=x>', sharePercent: 80 });
  expect(settings.claimant).toEqual({ name: '../x', department: '총무팀', employeeNumber: '0042' });
  expect(documents.get('stay').institutionName).toBe("'; DROP TABLE");
  expect(cases.get(documents.get('stay').caseId).note).toBe('가'.repeat(200));
  expect(claims.estimateOf(2025)).toMatchObject({ submitted: 20_000, expected: 1_312_000 });
  expect(queue.drafts).toMatchObject([{ edits: { institutionName: 'Half typed' } }]);

  const [page] = await pages.load(['masked']);
  const exported = await platform.files.read((await pages.imageToExport('masked')).path);
  expect(page.reading.fields.patientPaid.value).toBe(64_200);
  expect(maskStateOf(page, 'receipt')).toBe('masked');
  expect(await brightestIn(exported, page.idRegions[0])).toBeLessThan(48);
  await quit(app);
  expect(disk.list(IMAGES)).toHaveLength(7);
});

test('format 1, once migrated, has the schema of a fresh install', async () => {
  const schema = async () =>
    quit(await launch()).then(() => query('SELECT name, sql FROM sqlite_schema ORDER BY name'));
  const fresh = await schema();
  copyStoredData();
  expect(await schema()).toEqual(fresh);
});
