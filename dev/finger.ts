import type { CDPSession, Locator, Page } from '@playwright/test';

import type { Point } from '@/domain/geometry';

/** A point of an element, given in fractions of its box. */
export async function pointIn(element: Locator, { x = 0.5, y = 0.5 } = {}): Promise<Point> {
  const box = await element.boundingBox();
  if (!box) throw new Error('The element is not shown');
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

/** Real touch input, which the browser scrolls on and cancels as it would a finger's. */
export class Finger {
  private points: Point[] = [];

  private constructor(private readonly session: CDPSession) {}

  static async on(page: Page): Promise<Finger> {
    return new Finger(await page.context().newCDPSession(page));
  }

  /** Two points make a pinch. */
  down(...points: Point[]): Promise<void> {
    return this.send('touchStart', points);
  }

  async moveTo(targets: Point | Point[], steps = 10): Promise<void> {
    const starts = this.points;
    for (let step = 1; step <= steps; step++) {
      const points = [targets].flat().map((to, index) => {
        const from = starts[index] ?? to;
        return { x: from.x + ((to.x - from.x) * step) / steps, y: from.y + ((to.y - from.y) * step) / steps };
      });
      await this.send('touchMove', points);
    }
  }

  up(): Promise<void> {
    return this.send('touchEnd', []);
  }

  async swipe(from: Point, to: Point, steps?: number): Promise<void> {
    await this.down(from);
    await this.moveTo(to, steps);
    await this.up();
  }

  private async send(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]): Promise<void> {
    this.points = points;
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }
}
