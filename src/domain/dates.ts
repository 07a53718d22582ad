import dayjs from 'dayjs';

/** A calendar day as `YYYY-MM-DD`. It has no time zone, and days compare as strings. */
export type IsoDate = string;

/** Milliseconds since the epoch. */
export type Instant = number;

const ISO_DATE = 'YYYY-MM-DD';

/** The day with these parts, or null where the calendar has none (31 February). */
export function dateFromParts(year: number, month: number, day: number): IsoDate | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists =
    date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && year <= 9999 ? date.toISOString().slice(0, ISO_DATE.length) : null;
}

/** The day that it is on this device at an instant. */
export function localDay(instant: Instant): IsoDate {
  return dayjs(instant).format(ISO_DATE);
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return dayjs(date).add(days, 'day').format(ISO_DATE);
}

/** Clamps at the month's end: 30 November and 3 months is 28 February. */
export function addMonths(date: IsoDate, months: number): IsoDate {
  return dayjs(date).add(months, 'month').format(ISO_DATE);
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return Math.round(dayjs(to).diff(from, 'day', true));
}
