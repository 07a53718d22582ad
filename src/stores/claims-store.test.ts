import { editDocument } from '@/domain/changes/documents';
import { changeSettings } from '@/domain/changes/settings';

import { launch, saveReceipt } from '../../test/support/app';

test('the year on show follows its receipts when the plan year’s first month changes', async () => {
  const app = await launch();
  await saveReceipt(app, { treatmentDate: '2025-02-10' });
  await app.ledger.apply(changeSettings({ planYearStartMonth: 3 }));
  expect(app.claims.estimate).toMatchObject({ year: 2024, expected: 30_000 });
});

test('a case says so when none of its papers has its date any more', async () => {
  const app = await launch();
  const documents = [await saveReceipt(app), await saveReceipt(app)];
  const seen = [];
  for (const document of documents) {
    await app.ledger.apply(editDocument(document.id, { ...document, treatmentDate: '2024-03-10' }));
    seen.push(app.claims.summaryOf(document.caseId).mismatches);
  }
  expect(seen).toEqual([[], ['date']]);
});
