import { addDays } from '@/domain/dates';
import { across, blank, down, filled, framed, layers, left, right, shifted, square } from '../blocks';
import { styled, table, text, type Block } from '../blocks';
import { address, institutionName, personName, type Facts } from '../facts';
import type { Random } from '../random';
import { BLACK_INK } from '../sheet';
import { receiptTruth, won, type Form } from './form';
import { pharmacyCharges, someMedicines } from './medicines';

const BAG = { width: 220, height: 160, margin: 6, fontSize: 3 };
const INKS = ['#1f6fa8', '#2c7d4f', '#6b4a9b', '#b4432f'];
/** How far the pharmacy's printer misses the bag's own rows, in millimetres. A row is about 6. */
const MAX_DRIFT = 3.5;

/** A bag comes with its coloured labels and rules, and the pharmacy prints the values over them. */
interface Press {
  banner(title: string): Block;
  overprint(value: string): Block;
}

function receiptPanel(facts: Facts, { banner, overprint }: Press, random: Random): Block {
  const cell = (value: string) => framed(overprint(value));
  const money = (amount: number) => right(cell(won(amount)));
  const byCard = random.chance(0.7) ? facts.patientPaid : 0;
  const payments = table(
    [0.55, 1],
    [
      ['카 드', money(byCard)],
      ['현금영수증', money(0)],
      ['현 금', money(facts.patientPaid - byCard)],
      ['합 계', money(facts.patientPaid)],
    ],
  );
  const name = random.chance(0.3) ? [...facts.institutionName].join(' ') : facts.institutionName;
  return down(
    [1.3, banner('약제비 계산서·영수증')],
    table(
      [1.1, 1],
      [
        ['영수증번호', cell(facts.receiptNumber)],
        ['환 자 성 명', cell(facts.patientName)],
        ['조 제 일 자', cell(facts.treatmentDate)],
        ['투 약 일 수', cell(String(random.whole(3, 7)))],
        ...pharmacyCharges(facts, random).map(([label, amount]) => [label, money(amount)]),
      ],
    ),
    [4, across([0.55, '총수납금액\n(①+③)'], [1.55, down(payments)])],
    table(
      [0.7, 1],
      [
        ['신분확인번호'],
        ['사업자등록번호', cell(facts.businessNumber)],
        ['사업장소재지', cell(address(random))],
        ['상      호', cell(name)],
        [
          '성      명',
          layers(left(cell(personName(random))), shifted(random.between(9, 17), 0, square('seal', name, 10))),
        ],
        ['발  행  일', cell(facts.paymentDate)],
      ],
    ),
    [
      4,
      framed(
        left(
          text('이 계산서·영수증은 의료비 공제신청에\n사용할 수 있습니다. 현금영수증 문의 126', {
            size: 2.2,
          }),
        ),
      ),
    ],
  );
}

/** The directions, which name the prescribing clinic and the next visit. */
function guidePanel(facts: Facts, { banner, overprint }: Press, random: Random): Block {
  const patient = facts.idNumber ? `${facts.patientName}(${facts.idNumber})` : facts.patientName;
  const serial = facts.treatmentDate.replaceAll('-', '') + random.digits(random.pick(['0####', '-0####']));
  const field = (label: string, value: string) => across(text(label), [1.7, overprint(value)]);
  const medicines = someMedicines(random).map(({ name, advice }) =>
    across(overprint(name), [1.6, overprint(`${advice}\n1회 1정씩 1일 3회`)]),
  );
  return down(
    [1.6, banner('조제약 복약안내')],
    [
      3,
      left(
        across(
          down(
            field('환자정보', patient),
            field('처방전교부번호', serial),
            field('처방전발행기관', institutionName('clinic', random)),
          ),
          down(
            field('조제약사', personName(random)),
            field('조제일자', facts.treatmentDate),
            field('다음내방일', addDays(facts.treatmentDate, random.whole(3, 14))),
          ),
        ),
      ),
    ],
    [0.6, blank],
    across('약품명', [1.6, '복약안내 (투약량/횟수/일수)']),
    [15, framed(left(down([0.3, blank], ...medicines, [7 - medicines.length, blank])))],
  );
}

/** A pharmacy's paper bag, with the receipt as a panel beside the directions. */
export const medicineBag: Form = (facts, random) => {
  const colour = random.pick(INKS);
  const drift = { x: random.between(-1.5, 0.5), y: random.between(-MAX_DRIFT, MAX_DRIFT) };
  const press: Press = {
    banner: (title) =>
      down([3, filled(colour, text(title, { size: 4.2, bold: true, colour: 'white' }))], blank),
    overprint: (value) => shifted(drift.x, drift.y, text(value, { colour: BLACK_INK })),
  };
  const panels = [
    [16, receiptPanel(facts, press, random)],
    blank,
    [36, guidePanel(facts, press, random)],
  ] as const;
  const content = across(...(random.chance() ? panels : [...panels].reverse()));
  return {
    stationery: BAG,
    content: styled({ colour, ruleColour: `${colour}80` }, content),
    shows: receiptTruth(facts),
  };
};
