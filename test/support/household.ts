import { setNote } from '@/domain/changes/cases';
import { inSequence } from '@/domain/changes/change';
import { savePerson } from '@/domain/changes/people';
import { changeSettings, setRules } from '@/domain/changes/settings';
import { markSubmitted } from '@/domain/changes/submissions';
import { UNSET_RULES } from '@/domain/model/plan';
import { platform } from '@/platform';

import { documentPicker } from '../native/document-picker.fake';
import { mlKit } from '../native/ml-kit.fake';
import { saveReceipt } from './app';
import { whiteJpeg } from './pixels';
import { settle } from './stored';

export const ODD_NAMES = [
  '<img src=x>',
  "'; DROP TABLE people; --",
  '../x',
  '👩‍⚕️🏥 "\\u0041"',
  '가'.repeat(200),
  '007',
];

export const STROKE = {
  points: [
    { x: 0.2, y: 0.5 },
    { x: 0.8, y: 0.5 },
  ],
  width: 0.2,
};

/** Has ML Kit see these lines, one under the other, on any image. */
export function printLines(...lines) {
  mlKit.sees = () =>
    lines.map((text, row) => {
      const [top, bottom] = [4 + row * 10, 10 + row * 10];
      return {
        text,
        corners: [
          { x: 4, y: top },
          { x: 56, y: top },
          { x: 56, y: bottom },
          { x: 4, y: bottom },
        ],
      };
    });
}

/** Brings a photo into the review queue from Files, and lets the queue read it. Resolves to the refusals. */
export async function importPhoto(app) {
  documentPicker.chosen = [{ name: 'photo.jpg', bytes: (await whiteJpeg(64, 88)).bytes }];
  const refusals = await app.queue.add(await platform.picker.pickFiles('papers'));
  await settle();
  return refusals;
}

/** Stores something of every kind: people, rules, cases, parts, a mask, a submission and a draft. */
export async function storeHousehold(app, names = ODD_NAMES) {
  await app.ledger.apply(
    inSequence([
      savePerson({ id: 'child', label: names[0], sharePercent: 80 }),
      setRules(2025, {
        ...UNSET_RULES,
        deductiblePerCase: 10_000,
        annualLimit: 500_000,
        claimWindowMonths: 6,
      }),
      changeSettings({ claimant: { name: names[1], department: '총무팀', employeeNumber: '0042' } }),
    ]),
  );
  const documents = [];
  for (const [index, institutionName] of names.entries()) {
    const fields = {
      institutionName,
      treatmentDate: `2025-03-1${Math.floor(index / 2)}`,
      parts: [{ category: 'uncovered', amount: 1_000, reason: 'excludedItem', item: '제증명료' }],
    };
    documents.push(await saveReceipt(app, fields, { image: await whiteJpeg(60 + index, 80) }));
  }
  await app.pages.update(documents[0].id, { strokes: [STROKE] });
  await app.ledger.apply(
    inSequence([setNote(documents[0].caseId, names.join('\n')), markSubmitted([documents.at(-1).caseId])]),
  );
  printLines('진료비 영수증', '다솜약국', '주민등록번호 900101-1234567', '환자부담 총액 12,300');
  await importPhoto(app);
  return documents;
}
