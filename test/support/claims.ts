import { draftClaim } from '@/domain/report/claim';

export const PHOTO = { path: 'images/photo.jpg', width: 1936, height: 2581, bytes: 650_000 };

/** The claim of all of a LedgerBuilder's cases. */
export function claimOf({ ledger }, imageOf = (_document) => ({ ...PHOTO })) {
  return draftClaim(ledger, ledger.cases.values(), '2026-02-01', imageOf);
}
