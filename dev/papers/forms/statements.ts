import { sumBy } from '@/domain/collections';
import { addDays } from '@/domain/dates';
import { across, blank, down, emptyRows, layers, left, right, square, table, text } from '../blocks';
import type { Block } from '../blocks';
import { address, personName, type Facts } from '../facts';
import type { Random } from '../random';
import { A4, A4_LANDSCAPE, dateSpeller, longDate, won, type Form } from './form';
import { makeBill, type Charge } from './hospital-bill';

const title = (words: string) => text(words, { size: 6, bold: true });
const money = (...amounts: number[]) => amounts.map((amount) => right(won(amount)));
const costOf = ({ copay, insurer, uninsured }: Charge) => copay + insurer + uninsured;

function director({ institutionName }: Facts, random: Random): Block {
  return layers(left(personName(random)), square('seal', institutionName, 15));
}

/** 진료비 세부산정내역: a receipt's money again, item by item. */
export const itemizedStatement: Form = (facts, random) => {
  const { treatmentDate, patientName } = facts;
  const day = dateSpeller(random)(treatmentDate);
  const bill = makeBill(facts, 'medical', random);
  const shares = (charge: Charge) => money(costOf(charge), charge.copay, charge.insurer, 0, charge.uninsured);
  const items = [...bill.charges]
    .filter(([, charge]) => costOf(charge) > 0)
    .map(([item, charge]) => [
      ...[item, day, random.digits('AA###'), left(`${item} (기본)`), ...money(costOf(charge), 1, 1)],
      ...shares(charge),
    ]);
  const content = down(
    left(text('■ [별지 제1호 서식]')),
    [2, title('진료비 세부산정내역')],
    table(
      [1, 1, 1.5, 1, 1, 1],
      [
        ['환자등록번호', '환자성명', '진료기간', '병실', '환자구분', '비고'],
        [facts.idNumber ?? random.digits('000#####'), patientName, `${day} ~ ${day}`, '', '건강보험'],
      ],
    ),
    [0.4, blank],
    table(
      [2.4, 2, 1.3, 4, 1.5, 0.8, 0.8, 1.5, 1.6, 1.6, 1.8, 1.5],
      [
        '항목 일자 코드 명칭 금액 횟수 일수 총액 본인부담금 공단부담금 전액본인부담 비급여'.split(' '),
        ...items,
        ...emptyRows(11 - items.length),
        ['합계', '', '', '', '', '', '', ...shares(bill.sum)],
      ],
    ),
    [
      2,
      text(
        `신청인 ${patientName} (환자와의 관계: 본인)의 요청에 따라\n진료비 계산서·영수증 세부산정내역을 발급합니다.`,
      ),
    ],
    text(longDate(facts.printedOn ?? facts.paymentDate)),
    across('요양기관 명칭', [3, left(facts.institutionName)], '대표자', director(facts, random)),
  );
  return {
    stationery: A4_LANDSCAPE,
    content,
    shows: { type: 'itemized', treatmentDate, marks: { patientName } },
  };
};

/** 진료비 납입 확인서: a list of visits for the tax office, from the treatment date on. */
export const paymentCertificate: Form = (facts, random) => {
  const { treatmentDate, patientName, businessNumber } = facts;
  const spell = dateSpeller(random);
  const laterVisits = Array.from({ length: random.whole(2, 6) }, () => random.whole(4_000, 60_000, 100));
  const payments = [facts.patientPaid, ...laterVisits];
  const dayOf = (visit: number) => addDays(treatmentDate, 3 * visit);
  const shares = (paid: number) => money(3 * paid, 2 * paid, paid, paid, 0);
  const content = down(
    [3, title('진료비(약제비) 납입 확인서')],
    across('환자 성명', [1.5, patientName], '주민등록번호', [1.5, facts.idNumber ?? '']),
    table(
      [1.4, 0.7, 1, 1, 1.2, 1, 1],
      [
        ['진료·조제일자', '구분', '총액', '공단부담액', '환자부담 총액', '카드', '현금'],
        ...payments.map((paid, visit) => [spell(dayOf(visit)), '외래', ...shares(paid)]),
        ...emptyRows(12 - payments.length),
        ['계', '', ...shares(sumBy(payments, (paid) => paid))],
      ],
    ),
    table(
      [1, 2.2, 0.7, 1.6],
      [
        ['사업자등록번호', businessNumber, '상  호', facts.institutionName],
        ['사업장 소재지', address(random), '대표자', director(facts, random)],
      ],
    ),
    longDate(dayOf(payments.length)),
    left(text('※ 이 납입확인서는 소득세법에 따른 의료비 공제신청에 사용할 수 있습니다.', { size: 2.6 })),
    [8, blank],
  );
  return {
    stationery: A4,
    content,
    shows: { type: 'other', treatmentDate, marks: { patientName, businessNumber } },
  };
};
