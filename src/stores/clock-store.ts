import dayjs from 'dayjs';
import { makeAutoObservable } from 'mobx';
import { AppState } from 'react-native';

import { localDay, type Instant, type IsoDate } from '@/domain/dates';

/** The device's day, which moves on at local midnight and whenever the user comes back to the app. */
export class ClockStore {
  today: IsoDate = localDay(Date.now());
  /** Observed by whatever may have changed behind the app's back, such as a permission. */
  lastTick: Instant = Date.now();

  constructor() {
    makeAutoObservable(this);
  }

  /** Returns a function that stops it. */
  start(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const tickUntilMidnight = (): void => {
      this.tick();
      clearTimeout(timer);
      timer = setTimeout(tickUntilMidnight, dayjs().endOf('day').diff() + 1);
    };
    tickUntilMidnight();
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && tickUntilMidnight(),
    );

    return () => {
      clearTimeout(timer);
      listener.remove();
    };
  }

  private tick(): void {
    this.lastTick = Date.now();
    this.today = localDay(this.lastTick);
  }
}
