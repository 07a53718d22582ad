import { Failure } from '../failure';
import type { Ledger } from '../model/ledger';
import type { Person } from '../model/person';
import { rowOf, withoutRows, withRows, type Rows } from '../model/rows';
import type { Change, ChangeFailure } from './change';
import { redacted } from './typed-text';

/** Adds a person, or changes the one with this id. */
export function savePerson(person: Omit<Person, 'createdAt'>): Change {
  return (ledger, context) => {
    const createdAt = ledger.people.get(person.id)?.createdAt ?? context.now;
    const label = redacted(person.label, context);
    return { ...ledger, people: withRows(ledger.people, [{ ...person, label, createdAt }]) };
  };
}

export function hasRecords(ledger: Ledger, personId: string): boolean {
  return [...ledger.cases.values(), ...ledger.documents.values()].some((each) => each.personId === personId);
}

export function deletePerson(id: string): Change {
  return (ledger) => {
    if (hasRecords(ledger, id)) throw new Failure<ChangeFailure>('personInUse');
    if (ledger.people.size === 1) throw new Failure<ChangeFailure>('lastPerson');
    return { ...ledger, people: withoutRows(ledger.people, [{ id }]) };
  };
}

/** Hands one person's cases and documents to another. Frozen figures stay as they are. */
export function moveRecords(fromId: string, toId: string): Change {
  return (ledger) => {
    const personId = rowOf(ledger.people, toId).id;
    const handOver = <Row extends { id: string; personId: string }>(rows: Rows<Row>): Rows<Row> => {
      const theirs = [...rows.values()].filter((row) => row.personId === fromId);
      return withRows(
        rows,
        theirs.map((row) => ({ ...row, personId })),
      );
    };
    return { ...ledger, cases: handOver(ledger.cases), documents: handOver(ledger.documents) };
  };
}
