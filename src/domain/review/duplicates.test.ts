import { LedgerBuilder, receipt } from '../../../dev/seed/ledger-builder';
import { findDuplicate } from './duplicates';

const PHOTO = 'f0e1d2';
const REENCODED = 'efe3d1';
const marked = (marks, fields = {}) => ({ marks, ...fields });
const asRead = { institutionName: null, treatmentDate: '2025-03-10', patientPaid: 30_000 };

test.each([
  ['the same photo', { imageHash: PHOTO }, { imageHash: REENCODED }, 'samePhoto'],
  [
    'the same photo of a paper with no amount',
    { imageHash: PHOTO, patientPaid: 0 },
    { imageHash: PHOTO, patientPaid: 0 },
    'samePhoto',
  ],
  [
    'a photo whose amount was corrected',
    marked({ asRead }, { imageHash: PHOTO, patientPaid: 38_000 }),
    { imageHash: PHOTO },
    'samePhoto',
  ],
  ['another photo', {}, {}, 'sameReceipt'],
  ['another photo, before its patient is chosen', {}, { personId: null }, 'sameReceipt'],
  ['another photo with a misread name', {}, { institutionName: '의료법인 새봉내과 의원' }, 'sameReceipt'],
  [
    'another photo with a misread amount',
    marked({ receiptNumber: '25-01' }),
    marked({ receiptNumber: '2501' }, { patientPaid: 80_000 }),
    'sameReceipt',
  ],
  [
    'another photo under the wrong person',
    marked({ patientName: '김서준' }),
    marked({ patientName: '김서준' }, { personId: 'child' }),
    'sameReceipt',
  ],
  [
    'a scan of the same form from another day',
    { imageHash: PHOTO },
    { imageHash: PHOTO, treatmentDate: '2025-03-17' },
    undefined,
  ],
  [
    'another photo whose name was hard to read',
    {},
    marked(
      { asRead: { institutionName: '세몸내과의원', isNameDoubtful: true } },
      { institutionName: '세몸내과의원' },
    ),
    'sameReceipt',
  ],
  ['the same amount a week later', {}, { treatmentDate: '2025-03-17' }, undefined],
  [
    'a daily serial that comes again',
    marked({ receiptNumber: '012' }),
    marked({ receiptNumber: '012' }, { treatmentDate: '2025-03-17' }),
    undefined,
  ],
  ['a second visit that day', marked({ receiptNumber: '012' }), marked({ receiptNumber: '013' }), undefined],
  ['a sibling’s visit', marked({ patientName: '김서준' }), marked({ patientName: '김하준' }), undefined],
  [
    'a sibling’s visit under the same hidden name',
    marked({ patientName: '김*준' }),
    marked({ patientName: '김*준' }, { personId: 'child' }),
    undefined,
  ],
  ['another person’s visit', {}, { personId: 'child' }, undefined],
  ['another clinic', {}, { institutionName: '한빛내과의원' }, undefined],
  ['two papers with no amount', { patientPaid: 0 }, { patientPaid: 0 }, undefined],
])('%s', (_, saved, incoming, kind) => {
  const builder = new LedgerBuilder();
  builder.add(saved);
  expect(findDuplicate(builder.ledger, receipt(incoming))?.kind).toBe(kind);
});
