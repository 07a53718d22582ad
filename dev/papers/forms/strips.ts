import { across, blank, down, left, right, text, type Block } from '../blocks';
import { address, institutionName, personName, phoneNumber, type Facts } from '../facts';
import type { Random } from '../random';
import { dateSpeller, longDate, receiptTruth, timeOfDay, won, type FilledForm, type Form } from './form';
import { pharmacyCharges, someMedicines } from './medicines';

const ROLL = { width: 80, margin: 5, fontSize: 3.2 };
const LINE_HEIGHT = 5;

const title = (words: string) => text(words, { size: 4.2, bold: true });
const line = (words: string) => left(text(words));
const priced = (label: string, amount: number, unit = '') =>
  across([2, line(label)], right(text(won(amount) + unit)));
const rule: Block = (area, { colour }) => [
  { kind: 'fill', ...area, y: area.y + area.height / 2, height: 0.15, colour },
];

/** Thermal paper, cut after its last line. */
function strip(lines: Block[], shows: FilledForm['shows']): FilledForm {
  const height = lines.length * LINE_HEIGHT + 2 * ROLL.margin;
  return { stationery: { ...ROLL, height }, content: down(...lines), shows };
}

function patientLines({ patientName, idNumber }: Facts, random: Random): Block[] {
  const name = `환자성명 : ${patientName}`;
  if (!idNumber) return [line(name)];
  return random.pick([[`${name} (${idNumber})`], [name, `주민번호 : ${idNumber}`]]).map(line);
}

export const pharmacyStrip: Form = (facts, random) => {
  const spell = dateSpeller(random);
  const paid = random.pick(['총수납금액', '총수납금액(1)+(3)', '수납금액', '받을금액']);
  return strip(
    [
      title(random.pick(['약제비 계산서·영수증', '약 제 비 영 수 증'])),
      blank,
      line(`영수증번호 : ${facts.receiptNumber}`),
      ...patientLines(facts, random),
      line(`조제일자 : ${spell(facts.treatmentDate)}`),
      line(`진료병원 : ${institutionName('clinic', random)}`),
      rule,
      ...someMedicines(random).map(({ name }) => across([2, line(name)], right(text('1.00   3   5')))),
      rule,
      ...pharmacyCharges(facts, random).map(([label, amount]) => priced(label, amount)),
      rule,
      ...random.pick([
        [priced(paid, facts.patientPaid)],
        [title(paid), priced('', facts.patientPaid, ' 원')],
      ]),
      priced('카드', facts.patientPaid),
      priced('현금영수증', 0),
      priced('현금', 0),
      rule,
      line(`사업자등록번호 : ${facts.businessNumber}`),
      line(`상    호 : ${facts.institutionName}`),
      line(`성    명 : ${personName(random)}`),
      line(address(random)),
      line(`발행일 : ${longDate(facts.paymentDate)}`),
    ],
    receiptTruth(facts),
  );
};

/** 신용카드 매출전표. It names the merchant (가맹점명) and has no breakdown of the care. */
export const cardSlip: Form = ({ paymentDate, businessNumber, ...facts }, random) =>
  strip(
    [
      title('신용카드 매출전표'),
      text('(고객용)'),
      line(`가맹점명 : ${facts.institutionName}`),
      line(`사업자번호 : ${businessNumber}`),
      line(`대표자 : ${personName(random)}   TEL ${phoneNumber(random)}`),
      line(address(random)),
      rule,
      line(`카드번호 : ${random.digits(random.pick(['53##-##**-****-####', '94####******####']))}`),
      line(`거래일시 : ${dateSpeller(random)(paymentDate)} ${timeOfDay(random)}`),
      line('할부 : 일시불'),
      rule,
      priced('판매금액', facts.patientPaid, '원'),
      priced('부가세', 0, '원'),
      priced('합    계', facts.patientPaid, '원'),
      rule,
      line(`승인번호 : ${random.digits('########')}`),
      line(`가맹점번호 : ${random.digits('7########')}`),
    ],
    { type: 'other', paymentDate, marks: { businessNumber } },
  );

/** The fewest lines that still prove a receipt's values, for tests that shouldn't wait on recognition. */
function briefReceipt(facts: Facts, heading: string, dated: string, rest: Block[]): FilledForm {
  return strip(
    [
      title(heading),
      blank,
      line(`환자성명 ${facts.patientName}`),
      ...(facts.idNumber ? [line(`주민등록번호 ${facts.idNumber}`)] : []),
      line(`영수증번호 ${facts.receiptNumber}`),
      line(`${dated} ${facts.treatmentDate}`),
      ...rest,
      line(`사업자등록번호 ${facts.businessNumber}`),
      line(`상호 ${facts.institutionName}`),
    ],
    receiptTruth(facts),
  );
}

export const briefHospitalReceipt: Form = (facts) =>
  briefReceipt(facts, '진료비 계산서·영수증', '진료기간', [
    priced('진료비 총액', 3 * facts.patientPaid),
    priced('공단부담 총액', 2 * facts.patientPaid),
    priced('환자부담 총액', facts.patientPaid),
    priced('납부할 금액', facts.patientPaid),
    line(`수납일 ${facts.paymentDate}`),
  ]);

export const briefPharmacyReceipt: Form = (facts) =>
  briefReceipt(facts, '약제비 계산서·영수증', '조제일자', [
    priced('약제비총액', 3 * facts.patientPaid),
    priced('본인부담금', facts.patientPaid),
    priced('보험자부담금', 2 * facts.patientPaid),
    priced('총수납금액', facts.patientPaid),
    line(`발행일 ${facts.paymentDate}`),
  ]);

export const briefPrescription: Form = ({ patientName, treatmentDate, ...facts }) =>
  strip(
    [
      title('처  방  전'),
      blank,
      line(`교부번호 ${longDate(treatmentDate)} 제 00012 호`),
      line(`의료기관 명칭 ${facts.institutionName}`),
      line(`환자 성명 ${patientName}`),
      line(facts.idNumber ? `주민등록번호 ${facts.idNumber}` : ''),
      line('질병분류기호 J069'),
      line('사용기간 교부일부터 3일간'),
    ],
    { type: 'prescription', treatmentDate, marks: { patientName } },
  );
