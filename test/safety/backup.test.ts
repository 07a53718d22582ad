import fc from 'fast-check';
import { createDecipheriv, createHash, scryptSync } from 'node:crypto';

import { deleteDocument } from '@/domain/changes/documents';
import { Failure } from '@/domain/failure';
import { EntryReader, writeEntries } from '@/jobs/backup/entries';
import { readBackupKey, readHeader } from '@/jobs/backup/header';
import { restoreBackup } from '@/jobs/backup/restore-backup';
import { writeBackup } from '@/jobs/backup/write-backup';
import { platform } from '@/platform';

import { disk } from '../native/disk.fake';
import { launch, quit, saveReceipt } from '../support/app';
import { ODD_NAMES, storeHousehold } from '../support/household';
import {
  backUp,
  check,
  fileHashes,
  fileOf,
  filesHolding,
  ignoreProgress,
  IMAGES,
  PASSPHRASE,
  saveDisk,
  storedRows,
} from '../support/stored';

const { cryptography } = platform;

let putDiskBack, documents, made, key, checked;

beforeAll(async () => {
  const app = await launch();
  documents = await storeHousehold(app);
  made = await backUp(app);
  await quit(app);
  putDiskBack = saveDisk();
  key = await readBackupKey(cryptography, fileOf(made.bytes), PASSPHRASE, ignoreProgress);
  // As a Mac would give it, and with the space that a keyboard's suggestion adds.
  checked = await check(made.bytes, `${PASSPHRASE.normalize('NFD')} `);
});

/** Opens a backup as docs/storage.md describes it, with none of the app's code. */
function entriesByTheDocs(bytes) {
  const file = Buffer.from(bytes);
  const sha256 = (data) => createHash('sha256').update(data).digest();
  const header = file.subarray(0, 89);
  const secret = scryptSync(PASSPHRASE, header.subarray(9, 25), 32, {
    N: 32_768,
    r: 8,
    p: 1,
    maxmem: 2 ** 26,
  });
  expect(header.toString('latin1', 0, 9)).toBe('MEDCLAIM\x01');
  expect(header.subarray(25)).toEqual(Buffer.concat([sha256(secret), sha256(header.subarray(0, 57))]));

  const entries = [];
  for (let at = header.length; at < file.length; at += 4 + file.readUInt32BE(at)) {
    const raw = file.subarray(at, at + 4 + file.readUInt32BE(at));
    const cipher = createDecipheriv('aes-256-gcm', secret, raw.subarray(4, 16))
      .setAAD(Buffer.concat([header, Buffer.of(0, 0, 0, entries.length)]))
      .setAuthTag(raw.subarray(-16));
    const plain = Buffer.concat([cipher.update(raw.subarray(16, -16)), cipher.final()]);
    const nameEnd = plain.indexOf('\n');
    entries.push({ name: plain.toString('utf8', 0, nameEnd), content: plain.subarray(nameEnd + 1), raw });
  }
  return entries;
}

/** The backup with its entries changed, as someone who knows the passphrase could make it. */
async function forged(change) {
  const entries = [];
  await checked.entries.readAll(({ name, content }) => entries.push([name, Buffer.from(content)]));
  const pieces = [];
  await writeEntries(
    cryptography,
    key,
    async (piece) => pieces.push(piece),
    async (add) => {
      for (const [name, content] of entries.flatMap(change))
        await add(name, new Uint8Array(Buffer.from(content)));
    },
  );
  return Buffer.concat(pieces);
}

const replacing = (entry, from, to) =>
  forged(([name, content]) => [[name, name === entry ? String(content).replace(from, to) : content]]);

test('a new phone gets every row and image, and the date of the backup', async () => {
  putDiskBack();
  const [{ settings, ...rows }, images] = [storedRows(), fileHashes(IMAGES)];
  disk.reset();
  const old = await launch();
  await saveReceipt(old, { institutionName: 'Only on the new phone' });
  await quit(old);

  await restoreBackup(platform, checked, ignoreProgress);
  const app = await launch();
  await quit(app);
  const { current } = app.ledger;
  expect(storedRows()).toMatchObject(rows);
  expect(current.settings).toEqual({ ...JSON.parse(settings[0].value), lastBackupAt: made.createdAt });
  expect(documents.map(({ id }) => current.documents.get(id).institutionName)).toEqual(ODD_NAMES);
  expect(fileHashes(IMAGES)).toEqual(images);
  expect(filesHolding('Only on the new phone')).toEqual([]);
});

test('the file is as documented, and shows nothing without its passphrase', () => {
  const entries = entriesByTheDocs(made.bytes);
  expect([entries[0].name, entries.at(-1).name]).toEqual(['manifest', 'end']);
  expect(JSON.parse(entries[0].content)).toMatchObject({
    databaseFormat: 1,
    rowCounts: { documents: 6, drafts: 1 },
  });
  for (const text of ['JFIF', 'documents', ODD_NAMES[0]]) {
    expect(entries.some(({ content }) => content.includes(text))).toBe(true);
    expect(Buffer.from(made.bytes).includes(text)).toBe(false);
  }
});

test('rows beyond one batch all come back, in pieces that do not grow with the data', async () => {
  const app = await launch();
  for (let count = 0; count < 24; count++) await saveReceipt(app);
  const { bytes } = await backUp(app);
  await quit(app);
  const { settings, ...rows } = storedRows();
  const batches = entriesByTheDocs(bytes).filter(({ name }) => name === 'rows/pages');
  expect(batches.map(({ content }) => JSON.parse(content).length)).toEqual([10, 10, 4]);

  disk.reset();
  await restoreBackup(platform, await check(bytes), ignoreProgress);
  expect(storedRows()).toMatchObject(rows);
});

describe('a file is refused', () => {
  const readAll = async (bytes) => {
    await readHeader(cryptography, fileOf(bytes));
    await new EntryReader(cryptography, key, fileOf(bytes)).readAll(() => {});
  };
  const anywhere = () =>
    fc.oneof(fc.integer({ min: 9, max: 100 }), fc.integer({ min: 9, max: made.bytes.length - 1 }));
  const DAMAGED = { code: 'backupDamaged' };

  test('with a wrong passphrase, from a newer version, or if it is no backup', async () => {
    await expect(check(made.bytes, `${PASSPHRASE}!`)).rejects.toMatchObject({ code: 'wrongPassphrase' });
    await expect(check(Buffer.from(made.bytes).fill(2, 8, 9))).rejects.toMatchObject({
      code: 'backupTooNew',
    });
    await expect(check(await replacing('manifest', 'Format":1', 'Format":99'))).rejects.toMatchObject({
      code: 'backupTooNew',
    });
    for (const other of ['', '%PDF-1.7 and so on'])
      await expect(check(Buffer.from(other))).rejects.toMatchObject({ code: 'notABackup' });
  });

  test('wherever it is cut, and whichever bit is changed', () =>
    fc.assert(
      fc.asyncProperty(anywhere(), fc.nat(7), async (at, bit) => {
        await expect(readAll(made.bytes.subarray(0, at))).rejects.toMatchObject(DAMAGED);
        await expect(
          readAll(Buffer.from(made.bytes).fill(made.bytes[at] ^ (1 << bit), at, at + 1)),
        ).rejects.toMatchObject(DAMAGED);
      }),
      { seed: 1, numRuns: 60 },
    ));

  test('with an entry dropped, moved or added', async () => {
    const raw = entriesByTheDocs(made.bytes).map((entry) => entry.raw);
    const joined = (entries) => readAll(Buffer.concat([key.header, ...entries]));
    await joined(raw);
    for (const entries of [
      raw.slice(0, -1),
      raw.slice(1),
      [raw[0], raw[2], raw[1], ...raw.slice(3)],
      [...raw, raw[1]],
    ]) {
      await expect(joined(entries)).rejects.toMatchObject(DAMAGED);
    }
  });

  test.each(['../x.jpg', 'images/../SQLite/claims.jpg', 'pending/erase'])(
    'with a file named %s',
    async (path) => {
      const bytes = await forged((entry) => (entry[0] === 'manifest' ? [entry, [path, 'x']] : [entry]));
      await expect(check(bytes)).rejects.toMatchObject({ code: 'unsafePath' });
    },
  );

  test('with a page that points outside the images', async () => {
    await expect(
      check(await replacing('rows/pages', /images\/[^"]+/, 'SQLite/claims.db')),
    ).rejects.toMatchObject({ code: 'unsafePath' });
  });
});

describe('a restore changes nothing', () => {
  const cancelHalfway = (fraction) => {
    if (fraction > 0.5) throw new Failure('cancelled');
  };
  const restoreForged = async (...change) =>
    restoreBackup(platform, await check(await replacing(...change)), ignoreProgress);
  const onFullDisk = () => {
    disk.fill(2_000);
    return restoreBackup(platform, checked, ignoreProgress);
  };

  test.each([
    ['once cancelled', 'cancelled', () => restoreBackup(platform, checked, cancelHalfway)],
    ['on a full disk', 'storageFull', onFullDisk],
    ['if a document has no case', 'FOREIGN KEY', () => restoreForged('rows/cases', '"id":"', '"id":"x')],
    [
      'if the app could not read its rows',
      'JSON',
      () => restoreForged('rows/documents', '"parts":"[', '"parts":"'),
    ],
  ])('%s', async (_, cause, restore) => {
    const app = await launch();
    await saveReceipt(app);
    await quit(app);
    const before = [storedRows(), fileHashes(IMAGES)];
    await expect(restore()).rejects.toThrow(cause);
    expect([storedRows(), fileHashes(IMAGES)]).toEqual(before);
  });

  test('and a cancelled backup leaves no file', async () => {
    putDiskBack();
    const before = disk.list();
    await expect(
      writeBackup(await launch(), { passphrase: PASSPHRASE, title: 'x', progress: cancelHalfway }),
    ).rejects.toThrow('cancelled');
    expect(disk.list()).toEqual(before);
  });
});

test('a lost image is named and does not block a backup, and an earlier backup repairs it', async () => {
  putDiskBack();
  const images = fileHashes(IMAGES);
  const app = await launch();
  const [lost, spoilt] = await app.pages.load([documents[0].id, documents[1].id]);
  disk.remove(disk.roots.document + lost.originalPath);
  disk.write(disk.roots.document + spoilt.originalPath, 'spoilt');
  await app.ledger.apply(deleteDocument(documents[2].id));
  expect((await backUp(app)).incomplete).toEqual([lost.id]);
  await quit(app);

  await restoreBackup(platform, checked, ignoreProgress);
  expect(fileHashes(IMAGES)).toEqual(images);
});
