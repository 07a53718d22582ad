import fc from 'fast-check';

import { mergeCases, moveDocument, splitAll, splitDocument } from '@/domain/changes/cases';
import { deleteCase, deleteDocument, editDocument } from '@/domain/changes/documents';
import { savePerson } from '@/domain/changes/people';
import { setRules } from '@/domain/changes/settings';
import { markSubmitted, reopenCase } from '@/domain/changes/submissions';
import { readLedger } from '@/db/ledger';
import { addDays, addMonths } from '@/domain/dates';
import { EMPTY_LEDGER } from '@/domain/model/ledger';
import { UNSET_RULES } from '@/domain/model/plan';
import { platform } from '@/platform';

import { notificationCenter } from './native/notifications.fake';
import { launch, quit, saveReceipt } from './support/app';

const TODAY = '2026-01-15';
const WINDOW_MONTHS = 2;
const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

const won = fc.integer({ min: 0, max: 900 }).map((hundreds) => hundreds * 101);
// Expired, due today, past its reminder, and two that are far off, in two plan years.
const dates = fc.constantFrom('2025-10-01', '2025-11-15', '2025-11-18', '2025-12-31', '2026-01-02');
const fields = fc.record({
  personId: fc.constantFrom('me', 'child'),
  treatmentDate: dates,
  paymentDate: fc.option(dates, { freq: 2 }),
  patientPaid: fc.oneof(won, won, fc.constant(0)),
  category: fc.constantFrom('general', 'general', 'herbal', 'upgradedRoom', 'uncovered'),
});
const rules = fc.record({
  deductiblePerCase: won,
  annualLimit: won,
  herbalAnnualLimit: won,
  upgradedRoomDailyLimit: won,
});

const CHANGES = {
  edit: ({ document, fields }) => editDocument(document.id, { ...document, ...fields }),
  merge: ({ document, caseId }) => mergeCases(document.caseId, caseId),
  move: ({ document, caseId }) => moveDocument(document.id, caseId),
  split: ({ document }) => splitDocument(document.id),
  splitAll: ({ caseId }) => splitAll(caseId),
  submit: ({ caseId }) => markSubmitted([caseId]),
  reopen: ({ caseId }) => reopenCase(caseId),
  deleteDocument: ({ document }) => deleteDocument(document.id),
  deleteCase: ({ caseId }) => deleteCase(caseId),
  setRules: ({ rules }) => setRules(2025, { ...UNSET_RULES, ...rules, claimWindowMonths: WINDOW_MONTHS }),
};
const KINDS = [...Object.keys(CHANGES), 'undo', 'undo', 'restart', ...Array(5).fill('add')];
const actions = fc.record({
  kind: fc.constantFrom(...KINDS),
  first: fc.nat(),
  second: fc.nat(),
  fields,
  rules,
});

/** The app, beside the least that a user would remember: which documents they have. */
class Session {
  ids = [];

  async start() {
    this.app = await launch();
    await this.app.ledger.apply(() => EMPTY_LEDGER);
    await this.app.ledger.apply(savePerson({ id: 'me', label: 'Me', sharePercent: 100 }));
    await this.app.ledger.apply(savePerson({ id: 'child', label: 'Child', sharePercent: 70 }));
    await this.app.ledger.apply(
      CHANGES.setRules({ rules: { deductiblePerCase: 10_000, annualLimit: 90_000 } }),
    );
  }

  /** Resolves to whether the action could be taken. */
  async take({ kind, first, second, ...values }) {
    const { ledger } = this.app;
    const before = ledger.current;
    if (kind === 'add') return this.ids.push((await saveReceipt(this.app, values.fields)).id) > 0;
    if (kind === 'restart') {
      await quit(this.app);
      this.app = await launch();
      expect(this.app.ledger.current).toEqual(before);
      return true;
    }
    if (kind === 'undo') {
      if (!ledger.undoOffer) return false;
      await ledger.undo();
      expect(ledger.current).toEqual(this.undone.ledger);
      this.ids = this.undone.ids;
      return true;
    }

    const [document, other] = [first, second].map((pick) =>
      before.documents.get(this.ids[pick % this.ids.length]),
    );
    if (!document) return false;
    try {
      await ledger.apply(CHANGES[kind]({ document, caseId: other.caseId, ...values }), {
        undoMessage: () => kind,
      });
    } catch (error) {
      expect(error.message).toBe('caseSubmitted');
      expect(ledger.current).toBe(before);
      return false;
    }
    this.undone = { ledger: before, ids: [...this.ids] };
    if (kind === 'deleteDocument') this.ids = this.ids.filter((id) => id !== document.id);
    if (kind === 'deleteCase')
      this.ids = this.ids.filter((id) => before.documents.get(id).caseId !== other.caseId);
    return true;
  }
}

async function expectEachDocumentOnce({ claims, pages }, ids) {
  const cases = claims.years.flatMap((year) => claims.estimateOf(year).cases);
  expect(cases.flatMap(({ documents }) => documents.map(({ id }) => id)).sort()).toEqual([...ids].sort());
  expect(cases.filter(({ documents }) => documents.length === 0)).toEqual([]);

  const files = await platform.files.list('images');
  const withImage = (await pages.load(ids)).filter(({ originalPath }) => files.includes(originalPath));
  expect(withImage).toHaveLength(ids.length);
}

function expectBannersToAddUp({ claims }) {
  for (const banner of claims.years.map(claims.estimateOf)) {
    const { paid, excluded, deductible, ownShare, overLimit, submitted, expected, rules, cases } = banner;
    expect(paid).toBe(sum(cases.flatMap(({ documents }) => documents.map((each) => each.patientPaid))));
    expect(paid - excluded - deductible - ownShare - overLimit).toBe(submitted + expected);
    expect(Math.min(excluded, deductible, ownShare, overLimit, submitted, expected)).toBeGreaterThanOrEqual(
      0,
    );
    expect(expected).toBeLessThanOrEqual(Math.max(0, (rules.annualLimit || Infinity) - submitted));
  }
}

/** Worked out apart from the app's own rules. It is 8:00, so today's 9:00 is still to come. */
function reminderTimes({ cases, documents }) {
  const days = [...cases.values()]
    .filter(({ submitted }) => !submitted)
    .map(({ id }) => {
      const own = [...documents.values()].filter(({ caseId }) => caseId === id);
      const counted = own.filter(
        ({ patientPaid }) => patientPaid > 0 || own.every((each) => !each.patientPaid),
      );
      return addMonths(
        counted.map((each) => each.paymentDate ?? each.treatmentDate).sort()[0],
        WINDOW_MONTHS,
      );
    })
    .filter((deadline) => deadline >= TODAY)
    .map((deadline) => [addDays(deadline, -7), TODAY].sort()[1]);
  return [...new Set(days)].map((day) => new Date(`${day}T09:00`).getTime()).sort();
}

test('any sequence of actions keeps every document, the sums, the database and the reminders right', async () => {
  let now = new Date(`${TODAY}T08:00`).getTime();
  jest.spyOn(Date, 'now').mockImplementation(() => Math.floor((now += 0.25)));
  const taken = new Set();

  const property = fc.asyncProperty(fc.array(actions, { minLength: 30, maxLength: 50 }), async (sequence) => {
    const session = new Session();
    await session.start();
    for (const action of sequence) {
      if (await session.take(action)) taken.add(action.kind);
      const { app, ids } = session;
      await expectEachDocumentOnce(app, ids);
      expectBannersToAddUp(app);
      expect(await app.database.read(readLedger)).toEqual(app.ledger.current);
      await new Promise((resolve) => setTimeout(resolve));
      const scheduled = [...notificationCenter.scheduled.values()].map(({ trigger }) => trigger.date);
      expect(scheduled.sort()).toEqual(reminderTimes(app.ledger.current));
    }
    await quit(session.app);
  });
  await fc.assert(property, { seed: 1, numRuns: 15, endOnFailure: true });
  expect(taken).toEqual(new Set(KINDS));
});
