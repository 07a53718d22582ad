import { exposedRegions } from '@/domain/masking/mask-state';
import { coverRegions } from '@/domain/masking/strokes';
import type { PagesStore } from '@/stores/pages-store';

/** Paints over every outlined region that is still in sight on these pages, and saves their masked copies. */
export async function coverAll(pages: PagesStore, ids: readonly string[]): Promise<void> {
  for (const page of await pages.load(ids)) {
    const added = coverRegions(exposedRegions(page), page);
    if (added.length > 0) await pages.update(page.id, { strokes: [...page.strokes, ...added] });
  }
}
