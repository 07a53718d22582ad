import { maxBy, sortBy } from '../collections';
import { dateFromParts, type IsoDate } from '../dates';
import { boundsOf, toFractions } from '../geometry';
import type { DocumentType } from '../model/document';
import type { RecognizedPage } from '../recognition';
import { findInRows, rowsOf } from './layout/rows';
import { gapBetween, isRightOf, linesApart, type Found } from './layout/spot';
import { straighten } from './layout/straighten';
import type { Doubt, FieldReading, Reading } from './reading';

export interface ReadingOptions {
  today: IsoDate;
  /** Words for the items that the user's plan does not cover. */
  excludedWords: readonly string[];
}

/** Reads the fields of an upright page, which may be tilted. */
export function readPaper(page: RecognizedPage, { today }: ReadingOptions): Reading {
  const { boxes, locate } = straighten({ ...page, boxes: page.boxes.filter((box) => box.text.trim()) });
  const rows = rowsOf(boxes, sortBy(boxes, (box) => box.height)[boxes.length >> 1]?.height ?? 1);
  const label = (...words: string[]) =>
    findInRows(
      rows,
      new RegExp(words.map((word) => word.split('').join('\\s*')).join('|'), 'g'),
      () => true,
    )[0];
  const field = <Value>(
    found: Found<Value> | undefined,
    doubt: Doubt | null = null,
  ): FieldReading<Value> => ({
    value: found?.value ?? null,
    where: found ? locate(found) : null,
    confidence: found ? (doubt ? 0.5 : 0.9) : 0,
    doubt: found ? doubt : 'notFound',
    candidates: [],
  });
  const given = <Value>(value: Value | null): FieldReading<Value> => ({
    value,
    where: null,
    confidence: 0.9,
    doubt: null,
    candidates: [],
  });

  const amounts = findInRows(rows, /\d{1,3}(?:,\d{3})+/g, ([text]) => Number(text.replace(/,/g, '')));
  const dates = findInRows(rows, /(20\d\d)\s*[-./년]\s*(\d\d?)\s*[-./월]\s*(\d\d?)/g, ([, y, m, d]) =>
    dateFromParts(Number(y), Number(m), Number(d)),
  ).filter((date) => date.value <= today);
  const dateAt = (...words: string[]) => {
    const at = label(...words);
    return at && maxBy(dates, (date) => -gapBetween(at, date) - 3 * linesApart(at, date));
  };
  const total = label('환자부담총액', '본인부담총액', '총수납금액');
  const paid =
    total &&
    maxBy(
      amounts.filter((each) => isRightOf(total, each)),
      (each) => -linesApart(total, each),
    );
  const name = findInRows(rows, /[가-힣]{2,}(?:의원|병원|약국|치과)/g, ([text]) =>
    text.endsWith('종합병원') ? null : text,
  ).pop();
  let type: DocumentType = total ? 'receipt' : 'other';
  if (label('세부산정내역')) type = 'itemized';
  else if (!total && label('처방전')) type = 'prescription';
  const amount = paid
    ? field(paid, 'unconfirmed')
    : field(
        maxBy(amounts, (each) => each.value),
        'largestAmount',
      );

  return {
    fields: {
      type: given(type),
      institutionKind: given(name?.value.endsWith('약국') ? 'pharmacy' : 'hospital'),
      institutionName: field(name),
      treatmentDate: field(dateAt('진료기간', '조제일', '교부')),
      paymentDate: field(dateAt('수납일', '발행일', '거래일')),
      patientPaid: type === 'receipt' ? amount : given<number>(null),
    },
    parts: [],
    marks: {},
    legibility: boxes.length > 0 ? 'legible' : 'noText',
    boxes: page.boxes.map(({ text, corners }) => ({ text, where: toFractions(boundsOf(corners), page) })),
  };
}
