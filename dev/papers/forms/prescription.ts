import {
  across,
  blank,
  down,
  emptyRows,
  framed,
  layers,
  left,
  shifted,
  square,
  table,
  text,
} from '../blocks';
import type { Block } from '../blocks';
import { personName, phoneNumber, type Facts } from '../facts';
import type { Random } from '../random';
import { A4, longDate, type Form } from './form';
import { someMedicines } from './medicines';

/** The serial and the patient on the left, the clinic (의료기관) on the right. */
function parties(facts: Facts, random: Random): Block {
  const serial = random.digits('0####');
  const issued = random.pick([
    `${longDate(facts.treatmentDate)} - 제 ${serial} 호`,
    `${facts.treatmentDate.replaceAll('-', '')}-${serial}`,
  ]);
  const place = random.pick([left, (cell: Block) => cell]);
  const idNumber = framed(shifted(0, facts.idNumberDrift ?? 0, text(facts.idNumber ?? '')));
  const patient = table(
    [1, 2.2],
    [
      ['성      명', place(facts.patientName)],
      [random.pick(['주민등록번호', '주민등록번호', '주민등록\n번호']), place(idNumber)],
    ],
  );
  const clinic = table(
    [1, 2.4],
    [
      ['명    칭', place(facts.institutionName)],
      ['전화번호', place(phoneNumber(random))],
      ['팩스번호', place(phoneNumber(random))],
    ],
  );
  const serialRow = across(random.pick(['교부번호', '교부 연월일 및 번호', '발급 연월일 및 번호']), [
    1.7,
    issued,
  ]);
  return across([12, down(serialRow, [2, across('환\n자', [11, down(patient)])])], '의\n료\n기\n관', [
    8,
    down(clinic),
  ]);
}

/** The diagnosis code, and the doctor with a seal and a licence number. */
function prescriber(random: Random): Block {
  const doctor = personName(random);
  return across(
    '질병\n분류\n기호',
    [3, random.digits('J0##')],
    [1.4, '처방\n의료인의\n성명'],
    [3.4, layers(`${doctor}\n(서명 또는 날인)`, across([3, blank], square('seal', `${doctor}인`, 11)))],
    [1.6, down('면허종별', '면허번호')],
    [3, down('의사', random.digits('제 ##### 호'))],
  );
}

/** 처방전. Vendors put its 2D code in the top corner or beside the injections. */
export const prescription: Form = (facts, random) => {
  const code = square('code', random.digits('#x#Y'.repeat(random.whole(15, 110))), random.between(16, 25));
  const [topCode, lowCode] = random.chance() ? [code, blank] : [blank, code];
  const heading = down(
    left(text('■ 의료법 시행규칙 [별지 제9호서식] <개정 2018. 9. 27.>', { size: 2.5 })),
    [2.4, text([...'처방전'].join(' '.repeat(random.whole(2, 7))), { size: 7, bold: true })],
    text('[V]건강보험  [  ]의료급여  [  ]산업재해보험  [  ]자동차보험  [  ]기타'),
  );
  const medicines = someMedicines(random).map(({ name }) => [
    left(`${random.digits('6########')} ${name}`),
    ...['1', '3', String(random.whole(3, 7)), '식후 30분'],
  ]);
  const columns = [6, 1, 1, 1, 3];
  const content = down(
    [3.6, across([6, heading], topCode)],
    [0.8, left(`요양기관기호 : ${random.digits('1#######')}`)],
    [3.4, parties(facts, random)],
    [2, prescriber(random)],
    left('※ 환자가 요구하면 질병분류기호를 적지 않습니다.'),
    [
      1.4,
      down(
        table(columns, [['처방 의약품의 명칭', '1회\n투약량', '1일\n투여횟수', '총\n투약일수', '용    법']]),
      ),
    ],
    table(columns, [...medicines, ...emptyRows(11 - medicines.length)]),
    across([3, '주사제 처방명세 ([  ]원내조제, [  ]원외처방)'], '조제 시 참고사항'),
    [4, across([3, down(table(columns.slice(0, -1), emptyRows(4)))], framed(lowCode))],
    across('사용기간', [2, '교부일부터 ( 3 )일간'], [3, '사용기간 내에 약국에 제출하여야 합니다.']),
    '의약품 조제 명세',
    table(
      [1, 2, 2],
      [['조제기관의 명칭', '', '처방의 변경·수정·확인·대체 시 그 내용'], ['조제약사'], ['조제연월일']],
    ),
  );
  const { treatmentDate, patientName } = facts;
  return {
    stationery: { ...A4, fontSize: random.between(2.9, 3.6) },
    content,
    shows: { type: 'prescription', treatmentDate, marks: { patientName } },
  };
};
