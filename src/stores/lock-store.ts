import { makeAutoObservable, runInAction } from 'mobx';
import { AppState, type AppStateStatus } from 'react-native';

import { changeSettings } from '@/domain/changes/settings';
import type { Instant } from '@/domain/dates';
import { common } from '@/i18n/common';
import { deviceLanguage } from '@/i18n/language';
import { lockText } from '@/i18n/lock';
import type { Lock } from '@/platform/lock/types';

import type { LedgerStore } from './ledger-store';

/** A user who stays this long in the camera, a picker or the share sheet has put the phone down. */
const SYSTEM_SCREEN_GRACE_MS = 10 * 60_000;

/** The optional lock. It closes whenever the user leaves the app. */
export class LockStore {
  isLocked = false;
  private locksAt: Instant = Infinity;

  constructor(
    private readonly lock: Lock,
    private readonly ledger: LedgerStore,
  ) {
    makeAutoObservable<LockStore, 'lock'>(this, { lock: false });
  }

  get isEnabled(): boolean {
    return this.ledger.current.settings.lockEnabled;
  }

  /** Returns a function that stops. */
  start(): () => void {
    if (this.isEnabled) this.lockAndAsk();
    const listener = AppState.addEventListener('change', (state) => this.follow(state));
    return () => listener.remove();
  }

  /** Only for someone who can pass the lock, so that nobody shuts themselves out. */
  async setEnabled(lockEnabled: boolean): Promise<void> {
    if (await this.isOwner()) await this.ledger.apply(changeSettings({ lockEnabled }));
  }

  async unlock(): Promise<void> {
    if (await this.isOwner()) runInAction(() => (this.isLocked = false));
  }

  private async isOwner(): Promise<boolean> {
    const language = deviceLanguage();
    const texts = { prompt: lockText[language].prompt, cancel: common[language].cancel };
    return (await this.lock.unlock(texts)) !== 'refused';
  }

  /** "Inactive" is not leaving: iOS also says so under its own prompts and the notification shade. */
  private follow(state: AppStateStatus): void {
    if (state === 'background' && this.isEnabled) {
      const hasLeft = !this.lock.isSystemScreenOpen();
      this.isLocked ||= hasLeft;
      this.locksAt = hasLeft ? -Infinity : Date.now() + SYSTEM_SCREEN_GRACE_MS;
    } else if (state === 'active') {
      if (Date.now() >= this.locksAt) this.lockAndAsk();
      this.locksAt = Infinity;
    }
  }

  private lockAndAsk(): void {
    this.isLocked = true;
    // The lock screen's button asks again.
    this.unlock().catch(() => {});
  }
}
