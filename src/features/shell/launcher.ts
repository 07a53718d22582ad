import { makeObservable, observableRef, runInAction } from 'mobx';
import pLimit from 'p-limit';

import { startApp, type App } from '@/bootstrap';
import { isFailure } from '@/domain/failure';
import type { Explanation } from '@/i18n/failures';
import type { Platform } from '@/platform';

import { inOnlyTab } from './only-tab';

const KNOWN_PROBLEMS = ['databaseDamaged', 'databaseMissing', 'databaseTooNew', 'storageFull'] as const;

export type StartProblem = (typeof KNOWN_PROBLEMS)[number] | 'openElsewhere' | 'unexpected';

type Outcome = { app: App } | { problem: StartProblem };

/** How the work before a start went. */
interface Aftermath {
  notice?: Explanation;
  hasNewData?: boolean;
}

/** One try at starting the app. */
type Launch = Outcome & Aftermath & { id: number };

/** What the user is told after work on the stored data. Cancelled work needs no word. */
interface Endings {
  done: Explanation;
  failed: Explanation;
  storageFull?: Explanation;
}

/** Starts and stops the app, one step at a time. */
export class Launcher {
  /** Null until the first try has ended. */
  launch: Launch | null = null;
  private running: App | null = null;
  private readonly inTurn = pLimit(1);

  constructor(readonly platform: Platform) {
    makeObservable(this, { launch: observableRef });
  }

  start(): Promise<void> {
    return this.inTurn(async () => this.show(await this.tryToStart()));
  }

  /** Stops the app, does work that needs the stored data to itself, and starts on whatever is then stored. */
  whileStopped(work: () => Promise<void>, { done, failed, storageFull = failed }: Endings): Promise<void> {
    const explain = (error: unknown): Aftermath => {
      if (isFailure(error, 'cancelled')) return {};
      return { notice: isFailure(error, 'storageFull') ? storageFull : failed };
    };
    return this.inTurn(async () => {
      const aftermath = await this.stopRunning()
        .then(work)
        .then(() => ({ notice: done, hasNewData: true }), explain);
      this.show(await this.tryToStart(), aftermath);
      this.askForReminders();
    });
  }

  stop(): Promise<void> {
    return this.inTurn(() => this.stopRunning());
  }

  private async tryToStart(): Promise<Outcome> {
    try {
      const app = await inOnlyTab(
        () => startApp(this.platform),
        () => this.show({ problem: 'openElsewhere' }),
      );
      app.database.onDamage = () => this.show({ problem: 'databaseDamaged' });
      this.running = app;
      return { app };
    } catch (error) {
      return { problem: KNOWN_PROBLEMS.find((code) => isFailure(error, code)) ?? 'unexpected' };
    }
  }

  /** A restored backup can bring deadlines to a phone that has never been asked about notifications. */
  private askForReminders(): void {
    if (!this.running) return;
    const { claims, clock, reminders } = this.running;
    const mayAsk = claims.deadlines.some(({ deadline }) => deadline >= clock.today);
    reminders.reconcile({ mayAsk }).catch(() => {});
  }

  private async stopRunning(): Promise<void> {
    const { running } = this;
    this.running = null;
    await running?.stop();
  }

  private show(outcome: Outcome, aftermath?: Aftermath): void {
    runInAction(() => (this.launch = { ...outcome, ...aftermath, id: (this.launch?.id ?? 0) + 1 }));
  }
}
