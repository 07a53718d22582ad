import { scan } from '../../dev/papers/images';
import { makePaper } from '../../dev/papers/paper';
import { seedPage } from '../../dev/seed/pages';
import { jpegFile } from './intake';

const VISIT = { patientName: '김하늘', treatmentDate: '2025-03-10', paymentDate: '2025-03-10' };
const CLINIC = { institutionName: '새봄내과의원', businessNumber: '123-90-45674', patientPaid: 45_300 };
const PHARMACY = { institutionName: '한빛약국', patientPaid: 12_300 };

/** A made-up paper of one visit to a clinic and its pharmacy. */
export function visitPaper(kind, facts = {}) {
  return makePaper(kind, {
    typeface: 'sans',
    ...VISIT,
    ...(kind === 'briefPharmacy' ? PHARMACY : CLINIC),
    ...facts,
  });
}

/** Such a paper as a file to import. */
export async function visitFile(kind, facts = {}) {
  return jpegFile(`${kind}.jpg`, (await scan(visitPaper(kind, facts))).jpeg);
}

/** Such a paper already read, for `openWith`'s `drafts`. */
export function draftOf(kind, facts = {}) {
  return seedPage(visitPaper(kind, facts));
}
