import type { DocumentType } from '../model/document';
import type { IdRegion, Page } from '../model/page';
import { isCovered } from './coverage';

/**
 * - `exposed`: an outlined region is not wholly covered.
 * - `unchecked`: a number may have been missed, and the user has not looked yet.
 * - `masked`: every outlined region is covered.
 * - `clear`: there is nothing to cover.
 */
export type MaskState = 'exposed' | 'unchecked' | 'masked' | 'clear';

/** Prescriptions print the patient's number, and so do payment certificates, whose type is "other". */
const TYPES_WITH_ID_NUMBER: readonly unknown[] = ['prescription', 'other'] satisfies DocumentType[];

export function exposedRegions(page: Pick<Page, 'idRegions' | 'strokes' | 'width' | 'height'>): IdRegion[] {
  return page.idRegions.filter((region) => !region.dismissed && !isCovered(region, page.strokes, page));
}

export function maskStateOf(page: Page, type: DocumentType): MaskState {
  if (exposedRegions(page).length > 0) return 'exposed';
  if (!page.checkedByEye && mayHoldUnfoundNumber(page, type)) return 'unchecked';
  return page.idRegions.some((region) => !region.dismissed) ? 'masked' : 'clear';
}

/** Whether the outlines have nothing more to show, and yet are no reason to call the page masked. */
export function isLeftToTheEye(page: Page): boolean {
  const isBare = page.idRegions.every((region) => region.dismissed);
  return isBare || (mayHoldUnfoundNumber(page) && exposedRegions(page).length === 0);
}

function mayHoldUnfoundNumber({ reading, idRegions }: Page, type?: DocumentType): boolean {
  if (reading?.legibility !== 'legible') return true;
  const isExpected = [type, reading.fields.type.value].some((each) => TYPES_WITH_ID_NUMBER.includes(each));
  return isExpected && !idRegions.some((region) => region.kind === 'number' && !region.dismissed);
}
