import type { App } from '@/bootstrap';

export const STEPS = ['store', 'recognize', 'read', 'mask', 'pdf', 'encrypt', 'remind', 'cleanUp'] as const;
export type Step = (typeof STEPS)[number];

export interface StepResult {
  outcome: 'passed' | 'failed' | 'skipped';
  milliseconds: number;
  /** The error's own words, in English. */
  error?: string;
}

/** Runs every step, also after one has failed. After an abort it only cleans up. */
export async function checkDevice(
  app: App,
  signal: AbortSignal,
  report: (result: StepResult) => void,
): Promise<void> {
  const { Trial } = await import('./trial');
  const trial = new Trial(app, signal);
  for (const step of STEPS) {
    if (signal.aborted && step !== 'cleanUp') continue;
    const start = performance.now();
    const ending = await trial[step]().then(
      (skipped) => ({ outcome: skipped ?? ('passed' as const) }),
      (error: unknown) => ({ outcome: 'failed' as const, error: describe(error) }),
    );
    if (!signal.aborted) report({ ...ending, milliseconds: Math.round(performance.now() - start) });
  }
}

function describe(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describe(error.cause)}` : error.message;
}
