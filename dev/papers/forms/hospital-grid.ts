import { sumBy } from '@/domain/collections';
import { across, down, layers, left, right, text, type Block, type Share } from '../blocks';
import type { Facts } from '../facts';
import type { Random } from '../random';
import { NO_CHARGE, type Bill, type Charge, type Item } from './hospital-bill';

/** How one vendor's program prints the form. */
export interface Vendor {
  /** The 2024 revision has one column for uninsured care, and a total for the insurer. */
  is2024: boolean;
  money(amount: number): string;
}

const LABEL_WIDTH = 1.9;

function headings({ is2024 }: Vendor): Block {
  // 급여 is insured care, split into the patient's share, the insurer's, and what the patient bears in full.
  const shared = down('일부 본인부담', across('본인부담금', '공단부담금'));
  const insured = down('급여', [2, across([2, shared], '전액\n본인부담')]);
  const uninsured: Share = is2024
    ? '비급여'
    : [2, down('비급여', [2, across('선택\n진료료', '선택진료료\n이외')])];
  return across([LABEL_WIDTH, '항    목'], [3, insured], uninsured);
}

/** The items on the left of a hospital receipt, with their sums. */
export function itemGrid(bill: Bill, vendor: Vendor): Block {
  const cellsOf = ({ copay, insurer, uninsured }: Charge) =>
    [copay, insurer, ...(vendor.is2024 ? [0] : [0, 0]), uninsured].map((sum) => right(vendor.money(sum)));
  const columns = cellsOf(NO_CHARGE).length;
  const rowsOf = (item: Item) =>
    typeof item === 'string' ? [item] : item.slice(1).map((row) => `${item[0]} ${row}`);
  const labelOf = (item: Item): Share =>
    typeof item === 'string' ? item : [item.length - 1, across(item[0], [1.2, down(...item.slice(1))])];
  const section = (title: string, items: readonly Item[]): Share => {
    const labels = across([...title].join('\n'), [5, down(...items.map(labelOf))]);
    const rows = items.flatMap(rowsOf).map((row) => across(...cellsOf(bill.charges.get(row) ?? NO_CHARGE)));
    return [
      sumBy(items, (item) => rowsOf(item).length),
      across([LABEL_WIDTH, labels], [columns, down(...rows)]),
    ];
  };
  const numbered = (cell: Block, index: number) => layers(cell, left(text(`${'①②③④⑤⑥'[index]}\n`)));
  return down(
    [3, headings(vendor)],
    section('기본항목', bill.basic),
    section('선택항목', bill.optional),
    [1.6, across([LABEL_WIDTH, '합    계'], ...cellsOf(bill.sum).map(numbered))],
    // What the insurer takes over past the patient's yearly ceiling.
    across([LABEL_WIDTH, '상한액 초과금'], numbered(right(vendor.money(0)), columns), [columns - 1, '-']),
  );
}

/** The form's 금액산정내용: from the total cost down to what was paid. */
export function settlement(facts: Facts, bill: Bill, vendor: Vendor, random: Random): Block {
  const { patientPaid, discount = 0, stay } = facts;
  const alreadyPaid = stay?.alreadyPaid ?? 0;
  const due = patientPaid - alreadyPaid - discount;
  const row = (label: string, amount: number, labelWidth = 1.3) =>
    across([labelWidth, label], right(vendor.money(amount)));
  const patientTotal = random.pick(['환자부담 총액', '환자부담총액', '환자 부담 총액']);
  const totals = vendor.is2024
    ? [
        row('⑥ 진료비 총액\n(①+②+③+④)', bill.total),
        row('⑦ 공단부담 총액\n(②+⑤)', bill.sum.insurer),
        row(`⑧ ${patientTotal}\n(①-⑤)+③+④`, patientPaid),
      ]
    : [row('⑦ 진료비 총액\n(①+②+③+④+⑤)', bill.total), row(`⑧ ${patientTotal}\n(①-⑥)+③+④+⑤`, patientPaid)];
  const discounts = discount > 0 || random.chance(0.3) ? [random.pick(['감면액', '할인액', '감액'])] : [];
  const paidBy = random.pick(['카드', '카드', '현금']); // card, cash
  const payments = ['카드', '현금영수증', '현금'].map((means) =>
    row(means, means === paidBy ? due : 0, 0.85),
  );
  return down(
    [0.5, '금액산정내용'],
    ...totals,
    row('⑨ 이미 납부한 금액', alreadyPaid),
    ...discounts.map((label): Share => [0.7, row(label, discount)]),
    row('⑩ 납부할 금액\n(⑧-⑨)', due),
    [2.2, across([0.45, '⑪\n납부한\n금액'], [1.85, down(...payments, row('합계', due, 0.85))])],
    [0.8, row('납부하지 않은 금액\n(⑩-⑪)', 0)],
  );
}
