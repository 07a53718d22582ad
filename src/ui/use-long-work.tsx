import { useEffect, useRef, useState, type ReactNode } from 'react';

import { Failure, isFailure } from '@/domain/failure';
import type { Progress } from '@/domain/progress';

import { ProgressSheet } from './progress';

interface LongWork {
  /** Resolves to undefined where `progress` ended the work: the user cancelled, or left the screen. */
  run<Result>(
    work: (progress: Progress, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result | undefined>;
  /** For the screen to render. */
  sheet: ReactNode;
}

/** The sheet stays until the work has ended. `closesOnCancel` is for work that may wind down unseen. */
export function useLongWork(title: string, { closesOnCancel = false } = {}): LongWork {
  const [percent, setPercent] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const close = (): void => {
    running.current = null;
    setPercent(null);
  };

  const run: LongWork['run'] = async (work) => {
    if (running.current) return undefined;
    const { signal } = (running.current = new AbortController());
    let shown = 0;
    setPercent(shown);
    const progress: Progress = (fraction) => {
      if (signal.aborted) throw new Failure('cancelled');
      // Deriving a key reports ten thousand times.
      if (fraction * 100 >= shown + 1) setPercent((shown = Math.floor(fraction * 100)));
    };
    try {
      return await work(progress, signal);
    } catch (error) {
      if (!isFailure(error, 'cancelled')) throw error;
    } finally {
      if (running.current?.signal === signal) close();
    }
  };

  const cancel = (): void => {
    running.current?.abort();
    if (closesOnCancel) close();
  };
  return {
    run,
    sheet: percent !== null && <ProgressSheet title={title} percent={percent} onCancel={cancel} />,
  };
}
