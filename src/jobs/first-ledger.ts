import { savePerson } from '@/domain/changes/people';
import { EMPTY_LEDGER, type Ledger } from '@/domain/model/ledger';
import { deviceLanguage } from '@/i18n/language';
import { terms } from '@/i18n/terms';

/** What a fresh install holds: one person, "Me". */
export function firstLedger(newId: () => string): Ledger {
  const me = { id: newId(), label: terms[deviceLanguage()].me, sharePercent: 100 };
  return savePerson(me)(EMPTY_LEDGER, { now: Date.now(), newId });
}
