import type { Instant } from '../dates';

export interface Person {
  id: string;
  label: string;
  /** How much of this person's costs the plan pays back, from 0 to 100. */
  sharePercent: number;
  createdAt: Instant;
}
