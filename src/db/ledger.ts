import type { Case } from '@/domain/model/case';
import type { Document } from '@/domain/model/document';
import type { Ledger } from '@/domain/model/ledger';
import type { Person } from '@/domain/model/person';
import type { Plan } from '@/domain/model/plan';
import { difference, withRows, type Rows } from '@/domain/model/rows';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/model/settings';
import type { Submission } from '@/domain/model/submission';

import type { Connection } from './database';
import { Table } from './table';

const people = new Table<Person>('people', {
  id: 'plain',
  label: 'plain',
  sharePercent: 'plain',
  createdAt: 'plain',
});

const cases = new Table<Case>('cases', {
  id: 'plain',
  personId: 'plain',
  serviceDate: 'plain',
  note: 'plain',
  supplementOf: 'plain',
  exported: 'json',
  submitted: 'json',
  createdAt: 'plain',
});

const documents = new Table<Document>('documents', {
  id: 'plain',
  caseId: 'plain',
  personId: 'plain',
  type: 'plain',
  institutionKind: 'plain',
  institutionName: 'plain',
  treatmentDate: 'plain',
  paymentDate: 'plain',
  patientPaid: 'plain',
  category: 'plain',
  roomDays: 'plain',
  parts: 'json',
  continues: 'plain',
  marks: 'json',
  imageHash: 'plain',
  createdAt: 'plain',
  savedAt: 'plain',
});

const submissions = new Table<Submission>('submissions', {
  id: 'plain',
  submittedAt: 'plain',
  claims: 'json',
  amountReceived: 'plain',
  returnedAt: 'plain',
});

const plans = new Table<Plan>('plans', {
  id: 'plain',
  deductiblePerCase: 'plain',
  annualLimit: 'plain',
  claimWindowMonths: 'plain',
  upgradedRoomDailyLimit: 'plain',
  herbalAnnualLimit: 'plain',
  requirePrescription: 'json',
  requireItemizedAbove: 'plain',
});

const settings = new Table<{ id: 'settings'; value: Partial<Settings> }>('settings', {
  id: 'plain',
  value: 'json',
});

export async function readLedger(sql: Connection): Promise<Ledger> {
  const read = async <Row extends { id: string }>(table: Table<Row>): Promise<Rows<Row>> =>
    withRows(new Map<string, Row>(), await table.all(sql));
  const [stored] = await settings.all(sql);
  return {
    people: await read(people),
    cases: await read(cases),
    documents: await read(documents),
    submissions: await read(submissions),
    plans: await read(plans),
    settings: { ...DEFAULT_SETTINGS, ...stored?.value },
  };
}

/** Stores what differs between two ledgers, the first of which the database holds. */
export async function writeLedger(sql: Connection, before: Ledger, after: Ledger): Promise<void> {
  const write = async <Row extends { id: string }>(
    table: Table<Row>,
    rowsOf: (ledger: Ledger) => Rows<Row>,
  ): Promise<void> => {
    const { changed, removed } = difference(rowsOf(before), rowsOf(after));
    for (const row of removed) await table.remove(sql, row.id);
    for (const row of changed) await table.put(sql, row);
  };
  await write(people, (ledger) => ledger.people);
  await write(cases, (ledger) => ledger.cases);
  await write(documents, (ledger) => ledger.documents);
  await write(submissions, (ledger) => ledger.submissions);
  await write(plans, (ledger) => ledger.plans);
  if (before.settings !== after.settings) await settings.put(sql, { id: 'settings', value: after.settings });
}
