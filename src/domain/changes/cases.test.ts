import { LedgerBuilder, receipt } from '../../../dev/seed/ledger-builder';
import { mismatchesOf } from '../cases/placement';
import { institutionsOf } from '../cases/summary';
import { documentsOf } from '../model/ledger';
import { mergeCases, moveDocument, regroupDocument, setNote, splitAll, splitDocument } from './cases';
import { deleteDocument, editDocument } from './documents';
import { deletePerson, moveRecords } from './people';
import { markSubmitted, reopenCase } from './submissions';

let builder;
beforeEach(() => (builder = new LedgerBuilder().person('child', 'Child 1')));

const caseOf = ({ id }) => builder.ledger.cases.get(builder.ledger.documents.get(id).caseId);

test('documents group by person and day, the day of payment standing in for that of treatment', () => {
  const hospital = builder.add();
  const pharmacy = builder.add({ treatmentDate: null, paymentDate: '2025-03-10' });
  builder.add({ personId: 'child' });
  builder.add({ treatmentDate: '2025-03-11' });
  expect(pharmacy.caseId).toBe(hospital.caseId);
  expect(builder.ledger.cases.size).toBe(3);
});

test('a document with no date is refused', () => {
  expect(() => builder.add({ treatmentDate: null })).toThrow('dateRequired');
});

test('a prescription joins the most recent of several cases of its day', () => {
  builder.add();
  const second = builder.add();
  builder.apply(splitDocument(second.id));
  expect(builder.add({ type: 'prescription', patientPaid: 0 }).caseId).toBe(caseOf(second).id);
});

test('an edited document stays where it is until the user moves it, and its emptied case goes', () => {
  const first = builder.add();
  const second = builder.add({ treatmentDate: '2025-04-01' });
  builder.apply(editDocument(second.id, { ...second, treatmentDate: '2025-03-10' }));
  expect(caseOf(second).serviceDate).toBe('2025-04-01');
  builder.apply(regroupDocument(second.id));
  expect([...builder.ledger.cases.keys()]).toEqual([first.caseId]);
});

test('a merged case has the person and date of the one dropped on, and both notes', () => {
  const target = builder.add();
  const source = builder.add({ personId: 'child', treatmentDate: '2025-04-01' });
  builder.apply(setNote(target.caseId, 'a cold')).apply(setNote(source.caseId, 'a fever'));
  builder.apply(mergeCases(source.caseId, target.caseId));
  expect([...builder.ledger.cases.values()]).toMatchObject([
    { personId: 'me', serviceDate: '2025-03-10', note: 'a cold\na fever' },
  ]);
  expect(builder.ledger.documents.get(source.id).personId).toBe('child');
});

test('later pages stay behind their first page, also when it moves', () => {
  const statement = builder.add({ type: 'itemized', patientPaid: 0 });
  const paid = builder.add();
  const laterPage = builder.add({ type: 'other', patientPaid: 0, continues: statement.id });
  const idsWith = (document) => documentsOf(builder.ledger, caseOf(document).id).map(({ id }) => id);
  expect(idsWith(paid)).toEqual([paid.id, statement.id, laterPage.id]);
  builder.apply(splitAll(paid.caseId));
  expect(idsWith(statement)).toEqual([statement.id, laterPage.id]);
  builder.apply(moveDocument(statement.id, paid.caseId)).apply(deleteDocument(statement.id));
  expect(idsWith(paid)).toEqual([paid.id, laterPage.id]);
});

test('a first page’s corrected name reaches its later pages', () => {
  const first = builder.add({ institutionName: '새봄내괴의원' });
  builder.add({ institutionName: '새봄내괴의원', patientPaid: 0, continues: first.id });
  builder.apply(editDocument(first.id, { ...first, institutionName: '새봄내과의원' }));
  expect(institutionsOf(documentsOf(builder.ledger, first.caseId))).toEqual(['새봄내과의원']);
});

test('a later page that is given its own day and amount becomes a paper of its own', () => {
  const first = builder.add();
  const page = builder.add({ patientPaid: 0, continues: first.id });
  builder.apply(editDocument(page.id, { ...page, treatmentDate: '2025-02-01', patientPaid: 8_000 }));
  builder.apply(editDocument(first.id, { ...first, patientPaid: 31_000 }));
  expect(mismatchesOf(builder.ledger.documents.get(page.id), caseOf(page))).toEqual(['date']);
});

test('a case’s note follows its last document', () => {
  const document = builder.add();
  builder.apply(setNote(document.caseId, 'a cold'));
  builder.apply(editDocument(document.id, { ...document, treatmentDate: '2025-04-01' }));
  builder.apply(regroupDocument(document.id));
  expect(caseOf(document)).toMatchObject({ serviceDate: '2025-04-01', note: 'a cold' });
});

test('the oldest supplement takes the place of a case that is gone', () => {
  const first = builder.add();
  const second = builder.apply(markSubmitted([first.caseId])).add();
  const third = builder.apply(markSubmitted([second.caseId])).add();
  builder.apply(reopenCase(first.caseId)).apply(deleteDocument(first.id));
  expect([second, third].map((each) => caseOf(each).supplementOf)).toEqual([null, second.caseId]);
});

test('a person can be deleted only once their records have been moved, and never the last', () => {
  const moved = builder.add({ personId: 'child' });
  builder.apply(moveDocument(moved.id, builder.add().caseId));
  expect(() => builder.apply(deletePerson('child'))).toThrow('personInUse');
  builder.apply(moveRecords('child', 'me')).apply(deletePerson('child'));
  expect(() => new LedgerBuilder().apply(deletePerson('me'))).toThrow('lastPerson');
  expect([...builder.ledger.people.keys()]).toEqual(['me']);
});

test('an ID number typed into a name or a note is not stored', () => {
  const typed = '김하늘 900101-1234567';
  const { caseId, id } = builder.person('child', typed).add();
  builder.apply(setNote(caseId, typed)).apply(editDocument(id, receipt({ id, institutionName: typed })));
  const { people, cases, documents } = builder.ledger;
  expect(JSON.stringify([...people, ...cases, ...documents])).not.toMatch(/900101|1234567/);
});
