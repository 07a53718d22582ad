import { action, makeObservable, observable, observableRef } from 'mobx';
import type { SharedValue } from 'react-native-reanimated';

import { transferOf, type Destination, type Subject, type Transfer } from '@/domain/cases/transfer';
import { refusalOf } from '@/domain/changes/refusal';
import type { Point, Rect } from '@/domain/geometry';
import type { Haptics } from '@/platform/haptics/types';
import type { LedgerStore } from '@/stores/ledger-store';

import { ListSurface } from './list-surface';

/** A card that is lifted at an edge scrolls nothing until the finger has come this far. */
const SCROLL_AFTER = 12;

export interface Lifted extends Subject {
  /** Where it was taken hold of, from its own corner. */
  grip: Point;
  /** The same place, in the window. */
  start: Point;
}

/** One card or row in the hand: what it is over, and what letting go would do. */
export class CaseDrag {
  held: Lifted | null = null;
  /** The list's place in the window, measured at each lift. */
  frame: Rect | null = null;
  transfer: Transfer | null = null;
  isRefused = false;
  readonly surface = new ListSurface();
  private destination: Destination | null = null;

  constructor(
    /** Written on the UI thread, so that what is held follows the finger however busy JavaScript is. */
    readonly finger: SharedValue<Point>,
    private readonly ledger: LedgerStore,
    private readonly haptics: Haptics,
  ) {
    makeObservable<CaseDrag, 'aimAt'>(this, {
      held: observableRef,
      frame: observableRef,
      transfer: observableRef,
      isRefused: observable,
      lift: action,
      release: action,
      aimAt: action,
    });
  }

  holds({ summary, document }: Subject): boolean {
    return this.held?.summary.id === summary.id && this.held.document?.id === document?.id;
  }

  lift(held: Lifted): void {
    this.held = held;
    this.haptics.lift();
    this.surface.measure(action((frame) => (this.frame = frame)));
    this.follow(held);
  }

  /** Ends the drag at a point, or calls it off where there is none. Returns what is to be done. */
  release(point: Point | null): Transfer | null {
    this.aimAt(point);
    const { transfer } = this;
    this.aimAt(null);
    this.held = null;
    return transfer;
  }

  /** Each frame, since the list also moves under a finger that rests at its edge. */
  private follow(held: Lifted): void {
    let hasMoved = false;
    const step = (time: number, lastTime = time): void => {
      if (this.held !== held) return;
      const point = this.finger.get();
      hasMoved ||= Math.abs(point.y - held.start.y) > SCROLL_AFTER;
      this.aimAt(point);
      if (hasMoved && this.frame && this.transfer?.effect !== 'split')
        this.surface.scrollBy(this.surface.edgeSpeedAt(point, this.frame) * (time - lastTime));
      requestAnimationFrame((next) => step(next, time));
    };
    requestAnimationFrame(step);
  }

  private aimAt(point: Point | null): void {
    const destination = point && this.frame && this.surface.destinationAt(point, this.frame);
    if (destination === this.destination) return;
    this.destination = destination;
    this.transfer = this.held && destination && transferOf(this.held, destination);
    this.isRefused = Boolean(this.transfer && refusalOf(this.ledger.current, this.transfer.change));
    if (this.transfer && !this.isRefused) this.haptics.tick();
  }
}
