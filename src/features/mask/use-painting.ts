import { useMemo, useState } from 'react';

import type { IdRegion, MaskStroke, Page } from '@/domain/model/page';

export type Painting = Pick<Page, 'strokes' | 'idRegions'>;

export interface PaintingActions {
  paint(...strokes: MaskStroke[]): void;
  dismiss(region: IdRegion): void;
  /** Takes off all paint, and brings back the outlines that were dismissed. */
  clear(): void;
  /** Takes back the last edit, and after those the saved strokes one by one. */
  undo(): void;
}

/** The unsaved edits to a page's mask. */
export function usePainting({ strokes, idRegions }: Page): [Painting, PaintingActions, canUndo: boolean] {
  const [{ now, past }, setHistory] = useState({ now: { strokes, idRegions }, past: [] as Painting[] });

  const actions = useMemo((): PaintingActions => {
    const edit = (change: (painting: Painting) => Partial<Painting>): void =>
      setHistory(({ now, past }) => ({ now: { ...now, ...change(now) }, past: [now, ...past] }));
    return {
      paint: (...added) => edit((painting) => ({ strokes: [...painting.strokes, ...added] })),
      dismiss: (region) =>
        edit((painting) => ({
          idRegions: painting.idRegions.map((each) =>
            each === region ? { ...each, dismissed: true } : each,
          ),
        })),
      clear: () =>
        edit((painting) => ({
          strokes: [],
          idRegions: painting.idRegions.map((each) => ({ ...each, dismissed: false })),
        })),
      undo: () =>
        setHistory(({ now, past: [last, ...past] }) => ({
          now: last ?? { ...now, strokes: now.strokes.slice(0, -1) },
          past,
        })),
    };
  }, []);

  return [now, actions, past.length + now.strokes.length > 0];
}
