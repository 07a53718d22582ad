import type { CaseSummary } from '../cases/summary';
import { groupBy, sumBy } from '../collections';
import type { Case } from '../model/case';
import type { Ledger } from '../model/ledger';

/** What Export was opened for. With neither, it is for every ready case. */
export interface ExportRequest {
  caseIds?: readonly string[];
  submissionId?: string;
}

/**
 * The submitted cases whose PDF is wanted again, or null for a new claim. The two kinds never share a PDF,
 * which would claim the submitted ones twice.
 */
export function casesToRepeat(ledger: Ledger, { caseIds = [], submissionId }: ExportRequest): Case[] | null {
  if (submissionId)
    return [...ledger.cases.values()].filter(({ submitted }) => submitted?.submissionId === submissionId);
  const named = caseIds.flatMap((id) => ledger.cases.get(id) ?? []);
  return named.length > 0 && named.every(({ submitted }) => submitted) ? named : null;
}

/** The cases that are ticked to begin with. */
export function firstChoice(offered: readonly CaseSummary[], { caseIds }: ExportRequest): CaseSummary[] {
  const named = new Set(caseIds);
  return offered.filter(({ id, status }) => (caseIds ? named.has(id) : status !== 'draft'));
}

/** For each PDF that was made and not yet marked as submitted: its cases, and what its cover claimed. */
export function unmarkedExports({ cases }: Ledger): { caseIds: string[]; claim: number }[] {
  const exported = [...cases.values()].flatMap(({ id, exported }) => (exported ? { id, ...exported } : []));
  return Array.from(groupBy(exported, (each) => each.exportId).values(), (same) => ({
    caseIds: same.map(({ id }) => id),
    claim: sumBy(same, ({ claim }) => claim),
  }));
}
