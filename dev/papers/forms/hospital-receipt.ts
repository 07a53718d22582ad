import { addDays } from '@/domain/dates';
import { across, blank, down, framed, layers, left, right, shifted, square, table, text } from '../blocks';
import type { Block } from '../blocks';
import { address, personName, phoneNumber, type Facts } from '../facts';
import type { Random } from '../random';
import { A4, A4_LANDSCAPE, dateSpeller, longDate, receiptTruth, tick, timeOfDay, won } from './form';
import type { FilledForm, Form } from './form';
import { makeBill, type Bill, type Practice } from './hospital-bill';
import { itemGrid, settlement, type Vendor } from './hospital-grid';

export interface Variant {
  practice?: Practice;
  is2024?: boolean;
  isLandscape?: boolean;
}

const DEPARTMENTS = { medical: '내과', dental: '치과', herbal: '침구과' };

/** Notes with the dates, amounts and labels that mislead a reader. */
const SMALL_PRINT = [
  '1. 일부 본인부담: 외래는 요양기관 종별에 따라 30%~60%, 입원은 20%(식대 50%)를 환자가 냅니다.',
  '2. 2·3인실 입원료는 2018.07.01부터 급여이며, 1인실 등 상급병실 차액은 비급여입니다.',
  '3. 상한액 초과금: 2024년 1월 1일 이후 본인부담금이 연 8,080,000원을 넘으면 공단이 부담합니다.',
  '4. 제증명료, 예방접종, 건강검진 비용은 환자부담 총액에 포함되며 건강보험이 적용되지 않습니다.',
  '5. 이 계산서·영수증의 세부내역과 원외처방전은 원무과에 요청하실 수 있습니다. (문의 1644-0000)',
  '6. 의료비 공제에 쓸 수 있으며, 현금영수증은 주민등록번호 또는 휴대전화번호로 발급됩니다.',
].join('\n');

function lastDayOf({ treatmentDate, stay }: Facts) {
  return addDays(treatmentDate, (stay?.days ?? 1) - 1);
}

function heading({ stay }: Facts, { practice, is2024 }: Variant, random: Random): Block {
  // Outpatient or inpatient, and for an inpatient a final (퇴원) or an interim (중간) bill.
  const boxes = `${tick(!stay)}외래 ${tick(!!stay)}입원 (${tick(stay?.bill === 'final')}퇴원 ${tick(stay?.bill === 'interim')}중간)`;
  const word = stay ? `입원(${stay.bill === 'final' ? '퇴원' : '중간'})` : '외래';
  const title = `${random.pick([boxes, boxes, word])} ${practice === 'herbal' ? '한방' : ''}진료비 계산서·영수증`;
  const revised = is2024 ? '2024. 7. 18.' : '2018. 6. 29.';
  return down(
    left(
      text(`■ 국민건강보험 요양급여의 기준에 관한 규칙 [별지 제6호서식] <개정 ${revised}>`, { size: 2.4 }),
    ),
    [2.4, text(title, { size: 5, bold: true })],
  );
}

function patientRows(facts: Facts, practice: Practice, random: Random): Block {
  const spell = dateSpeller(random);
  const [first, last] = [spell(facts.treatmentDate), spell(lastDayOf(facts))];
  const period = random.pick([
    facts.stay ? `${first}~${last}` : first,
    `${first} ~ ${last}`,
    `${first} 부터 ${last} 까지`,
  ]);
  const dayCount = facts.stay && random.chance() ? `(${facts.stay.days}일)` : '';
  const chartNumber = facts.idNumber ?? random.digits('000#####');
  const ward = facts.stay ? random.digits('70#호') : '';
  return down(
    table(
      [1, 1, 2, 1.2],
      [
        ['환자등록번호', '환자 성명', '진료기간', '야간(공휴일)진료'],
        [chartNumber, facts.patientName, period + dayCount, '[  ]야간 [  ]공휴일'],
      ],
    ),
    table(
      [1, 1, 0.6, 1, 1.6],
      [
        ['진료과목', '질병군(DRG)번호', '병실', '환자구분', '영수증번호(연월-일련번호)'],
        [DEPARTMENTS[practice], '', ward, '건강보험', facts.receiptNumber],
      ],
    ),
  );
}

function issuerRows(facts: Facts, printedOn: string, random: Random): Block {
  const isClinic = !/병원|의료원/.test(facts.institutionName);
  const levels = `${tick(isClinic)}의원급·보건기관   ${tick(!isClinic)}병원급   [  ]종합병원   [  ]상급종합병원`;
  const seal = square('seal', facts.institutionName, random.between(13, 19));
  const [overName, overDirector] = random.chance(0.3) ? [seal, blank] : [blank, seal];
  return down(
    across('요양기관 종류', [5, left(levels)]),
    across(
      '사업자등록번호',
      [1.1, facts.businessNumber],
      [0.5, random.pick(['상호', '상  호'])],
      [1.8, layers(facts.institutionName, shifted(random.between(12, 22), 2, overName))],
      [0.6, '전화번호'],
      phoneNumber(random),
    ),
    across(
      '사업장 소재지',
      [3.4, left(address(random))],
      [0.6, '대표자'],
      layers(left(personName(random)), overDirector),
    ),
    longDate(printedOn),
  );
}

/** The space that the form leaves to the hospital: the day of payment, and the next appointment. */
function freeSpace(facts: Facts, showsPayment: boolean, random: Random): Block {
  const spell = dateSpeller(random);
  const paid = spell(facts.paymentDate);
  const payment = random.pick([
    `수납일 : ${paid}`,
    `수납일자 ${paid}`,
    `수납일시: ${paid} ${timeOfDay(random)}`,
    `카드번호 ${random.digits('53##-##**-****-####')}\n승인번호 ${random.digits('########')}\n거래일자 ${paid}`,
  ]);
  const appointment = `다음 예약일 ${spell(addDays(facts.paymentDate, random.whole(3, 30)))}`;
  const lines = [showsPayment ? payment : '', random.chance() ? appointment : ''];
  return down('현금영수증(          )', table([1.3, 1], [['신분확인번호'], ['현금영수증 승인번호']]), [
    7,
    framed(left(down(text('* 요양기관 임의활용공간'), [4, text(lines.join('\n'))], [2, blank]))),
  ]);
}

/** The tear-off on a landscape sheet, which repeats the totals. */
function stub(facts: Facts, bill: Bill, { money }: Vendor): Block {
  const rows = [
    ['환자 성명', facts.patientName],
    ['진료비 총액', right(money(bill.total))],
    ['보험자 부담', right(money(bill.sum.insurer))],
    ['환자부담 총액', right(money(facts.patientPaid))],
  ];
  return down([2, text('진료비 영수증(보관용)')], table([1, 1], rows), [20, blank]);
}

function truthOf(facts: Facts, bill: Bill, showsPayment: boolean): FilledForm['shows'] {
  const truth = receiptTruth(facts);
  const { stay } = facts;
  const stayMarks = stay && { bill: stay.bill, lastDay: lastDayOf(facts), alreadyPaid: stay.alreadyPaid };
  return {
    ...truth,
    paymentDate: showsPayment ? facts.paymentDate : null,
    parts: bill.parts,
    marks: { ...truth.marks, ...stayMarks },
  };
}

/** 진료비 계산서·영수증, the official bill and receipt of a hospital or clinic. */
export function hospitalReceipt(variant: Variant = {}): Form {
  const { practice = 'medical', is2024 = false, isLandscape = false } = variant;
  return (facts, random) => {
    const bill = makeBill(facts, practice, random);
    const zero = random.pick(['', '', '0']);
    const spellAmount = random.pick([won, won, won, won, String]);
    const vendor: Vendor = { is2024, money: (amount) => (amount ? spellAmount(amount) : zero) };
    // The footer gives the day of printing, which tells the day of payment only when it is the day of the visit.
    const printedOn = facts.printedOn ?? facts.paymentDate;
    const labelsPayment = random.chance(0.4) || facts.paymentDate !== facts.treatmentDate;

    const sums = down(
      [1.7, settlement(facts, bill, vendor, random)],
      freeSpace(facts, labelsPayment, random),
    );
    const form = down(
      [15, heading(facts, variant, random)],
      [23, patientRows(facts, practice, random)],
      [170, across([2.1, itemGrid(bill, vendor)], sums)],
      [27, issuerRows(facts, printedOn, random)],
    );
    const notes = down('항목별 설명 및 일반사항 안내', [5, framed(left(text(SMALL_PRINT, { size: 2.6 })))]);
    return {
      stationery: isLandscape ? A4_LANDSCAPE : A4,
      content: isLandscape
        ? across([40, form], blank, [10, stub(facts, bill, vendor)])
        : down([7, form], notes),
      shows: truthOf(facts, bill, labelsPayment || printedOn === facts.treatmentDate),
    };
  };
}
