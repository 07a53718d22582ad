import { applyChange, type Change } from '@/domain/changes/change';
import { addDocument, type NewDocument } from '@/domain/changes/documents';
import { savePerson } from '@/domain/changes/people';
import { setRules } from '@/domain/changes/settings';
import type { Document } from '@/domain/model/document';
import { EMPTY_LEDGER, type Ledger } from '@/domain/model/ledger';
import { UNSET_RULES, type Rules } from '@/domain/model/plan';
import { rowOf } from '@/domain/model/rows';

/** A made-up hospital receipt, with any fields replaced. */
export function receipt(fields: Partial<NewDocument> = {}): NewDocument {
  return {
    id: 'receipt',
    personId: 'me',
    type: 'receipt',
    institutionKind: 'hospital',
    institutionName: '새봄내과의원',
    treatmentDate: '2025-03-10',
    paymentDate: null,
    patientPaid: 30_000,
    category: 'general',
    roomDays: null,
    parts: [],
    continues: null,
    marks: {},
    imageHash: null,
    ...fields,
  };
}

/** Builds a made-up ledger through the app's own changes. It starts with one person, whose id is "me". */
export class LedgerBuilder {
  ledger: Ledger = EMPTY_LEDGER;
  private lastId = 0;

  constructor(private now = Date.now() - 60_000) {
    this.person('me', 'Me');
  }

  apply(change: Change): this {
    this.ledger = applyChange(this.ledger, change, { now: ++this.now, newId: () => `id-${++this.lastId}` });
    return this;
  }

  person(id: string, label: string, sharePercent = 100): this {
    return this.apply(savePerson({ id, label, sharePercent }));
  }

  rules(rules: Partial<Rules>, year = 2025): this {
    return this.apply(setRules(year, { ...UNSET_RULES, ...rules }));
  }

  add(fields: Partial<NewDocument> = {}): Document {
    const document = receipt({ id: `document-${++this.lastId}`, ...fields });
    return rowOf(this.apply(addDocument(document)).ledger.documents, document.id);
  }
}
