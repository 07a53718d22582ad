import { useEffect, useRef, useState, type ReactNode } from 'react';

import { Failure, isFailure } from '@/domain/failure';
import type { Progress } from '@/jobs/backup/progress';
import { ProgressSheet } from '@/ui/progress';

interface LongWork {
  /** Resolves to undefined where the user cancels or leaves the screen. */
  run<Result>(work: (progress: Progress) => Promise<Result>): Promise<Result | undefined>;
  /** For the screen to render. */
  sheet: ReactNode;
}

export function useLongWork(title: string): LongWork {
  const [percent, setPercent] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const run: LongWork['run'] = async (work) => {
    if (running.current) return undefined;
    const { signal } = (running.current = new AbortController());
    let shown = 0;
    setPercent(shown);
    try {
      return await work((fraction) => {
        if (signal.aborted) throw new Failure('cancelled');
        // Deriving a key reports ten thousand times.
        if (fraction * 100 >= shown + 1) setPercent((shown = Math.floor(fraction * 100)));
      });
    } catch (error) {
      if (!isFailure(error, 'cancelled')) throw error;
    } finally {
      running.current = null;
      setPercent(null);
    }
  };

  const cancel = (): void => running.current?.abort();
  return {
    run,
    sheet: percent !== null && <ProgressSheet title={title} done={percent} total={100} onCancel={cancel} />,
  };
}
