import { daysBetween } from '../../dates';
import type { PaperMarks } from '../../model/document';
import { linesApart } from '../layout/spot';
import type { Sheet } from '../sheet';
import { findWords, vocabularyOf, type Word } from '../text/find-words';
import { standsAlone } from '../text/prose';
import type { Treatment } from './treatment-date';

/** A hospital receipt's title has tick boxes: [ ]외래 [V]입원 ([ ]퇴원 [V]중간). */
const CHOICES = vocabularyOf({ outpatient: '외래', inpatient: '입원', final: '퇴원', interim: '중간' });

/** A tick or a filled box, or anything but a speck between brackets, at the end of some text. */
const TICK = /(?:[Vv√✓✔☑☒■▣●◼\\][\s\])]*|\[\s*[\w가-힣<>/+*○◯×]{1,2}\s*\]\s*|\/\]\s*)$/;
/** In heights of the title, which may take two lines. */
const TITLE_LINES = 2;
/** As in 2024-03-02 ~ 2024-03-08 (7일). */
const PRINTED_DAYS = /^[\s.일까지]*\(\s*(\d{1,3})\s*일/;

export function readBillKind(sheet: Sheet): PaperMarks['bill'] {
  const [title] = sheet.labelsFor('hospitalTitle', 'receiptTitle');
  if (!title) return undefined;
  const choices = sheet.rows
    .filter((row) => row.pieces.some((piece) => linesApart(title, piece) < TITLE_LINES))
    .flatMap((row) => findWords(row, CHOICES));
  const offered = new Set(choices.map((choice) => choice.value));
  // Some vendors print only the words that apply.
  const hasBoxes =
    offered.has('outpatient') ||
    (offered.has('final') && offered.has('interim')) ||
    /[[\]□]/.test(title.row.text);
  const chosen = new Set(
    choices
      .filter((choice) => (hasBoxes ? isTicked(choice) : choice.isExact && standsAlone(choice)))
      .map((choice) => choice.value),
  );
  if (chosen.has('outpatient') || chosen.has('final') === chosen.has('interim')) return undefined;
  return chosen.has('final') ? 'final' : 'interim';
}

function isTicked({ row, start }: Word<string>): boolean {
  return TICK.test(row.text.slice(0, start));
}

/** The days of the period with both its ends, unless the paper itself counts only the nights. */
export function daysOfStay({ chosen: firstDay, lastDay }: Treatment): number {
  if (!firstDay || !lastDay) return 1;
  const nights = daysBetween(firstDay.value, lastDay.value);
  const printed = Number(PRINTED_DAYS.exec(lastDay.row.text.slice(lastDay.end))?.[1]);
  return printed === nights ? nights : nights + 1;
}
