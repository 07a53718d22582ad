import { DEFAULT_EXCLUDED_WORDS } from '@/domain/reading/excluded-words';
import { readPaper } from '@/domain/reading/read-paper';
import { boxesOf } from '@/domain/recognition';

const COLUMN = 180;
const LINE = 40;
const TEXT = 20;

/** A page from a table typed as text: a line for each row, and `|` between its cells. */
export function typedPage(table: string) {
  const rows = table
    .trim()
    .split('\n')
    .map((line) => line.split('|').map((cell) => cell.trim()));
  const blocks = rows.flatMap((cells, row) =>
    cells.map((text, column) => {
      const width = Math.min(text.length * TEXT * 0.7, cells.length > 1 ? COLUMN - 30 : Infinity);
      return { text, frame: { left: column * COLUMN, top: row * LINE, width, height: TEXT } };
    }),
  );
  return { width: 8 * COLUMN, height: rows.length * LINE, boxes: boxesOf({ blocks }) };
}

/** The page with the recognizer unsure of the box that holds a text. */
export function unsureOf(text: string, table: string) {
  const page = typedPage(table);
  page.boxes.find((box) => box.text === text).confidence = 0.4;
  return page;
}

export function read(page, excludedWords = DEFAULT_EXCLUDED_WORDS) {
  return readPaper(typeof page === 'string' ? typedPage(page) : page, { today: '2026-01-01', excludedWords });
}

const RECEIPT = {
  title: '[V]외래 [ ]입원 ([ ]퇴원 [ ]중간) 진료비 계산서·영수증',
  periodLabel: '진료기간',
  period: '2025-03-10',
  item: '초음파진단료',
  cost: '85,000',
  totalLabel: '⑧ 환자부담 총액',
  total: '39,500',
  alreadyPaid: '0',
  deduction: '감면액 | 0',
  paid: '39,500',
  extra: '20,000',
  sums: '19,500 | 45,500 | 20,000',
  issuer: '상호 | 솔내음내과의원',
  foot: '2025년 03월 10일',
};

/** A made-up hospital receipt whose sums hold until a test changes one of its cells. */
export function hospitalReceipt(changes: Partial<typeof RECEIPT> = {}) {
  const cell = { ...RECEIPT, ...changes };
  return `
    ${cell.title}
    환자등록번호 | 환자 성명 | ${cell.periodLabel} | | 영수증번호(연월-일련번호)
    00481516 | 김하늘 | ${cell.period} | | 202503-000271
    항목 | 본인부담금 | 공단부담금 | 비급여 | 금액산정내용
    진찰료 | 4,500 | 10,500 | | ⑦ 진료비 총액 | ${cell.cost}
    검사료 | 15,000 | 35,000 | | ${cell.totalLabel} | ${cell.total}
    ${cell.item} | | | ${cell.extra} | ⑨ 이미 납부한 금액 | ${cell.alreadyPaid}
    1인실 | 0 | 0 | 0 | ${cell.deduction}
    제증명료 | | | | ⑩ 납부할 금액 | ${cell.paid}
    식대 | | | | 카드 | ${cell.paid}
    합계 | ${cell.sums}
    요양기관 종류 | [V]의원급·보건기관 | [ ]병원급 | [ ]종합병원 | [ ]상급종합병원
    사업자등록번호 | 123-45-67891 | ${cell.issuer} | 전화번호 | 02-000-0000
    ${cell.foot}`;
}
