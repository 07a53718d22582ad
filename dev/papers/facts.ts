import dayjs from 'dayjs';
import { addDays, type IsoDate } from '@/domain/dates';
import { businessCheckDigit } from '@/domain/reading/fields/marks';
import type { Random } from './random';
import { TYPEFACE_NAMES, type TypefaceName } from './typefaces';

export interface Stay {
  /** Counting both the first day and the last. */
  days: number;
  bill: 'interim' | 'final';
  /** What interim bills have covered of a final one. */
  alreadyPaid?: number;
}

/** What only a hospital receipt shows. The amounts are in won, and are within `patientPaid`. */
export interface Extras {
  stay?: Stay;
  upgradedRoom?: number;
  herbal?: number;
  certificateFee?: number;
  vaccination?: number;
  discount?: number;
  /** For a copy printed after the day of payment. */
  printedOn?: IsoDate;
}

/** What a paper is about. A caller can fix any of it, and the seed makes up the rest. */
export interface Facts extends Extras {
  patientName: string;
  institutionName: string;
  treatmentDate: IsoDate;
  paymentDate: IsoDate;
  patientPaid: number;
  receiptNumber: string;
  businessNumber: string;
  /** As printed. Unless told otherwise, only prescriptions and payment certificates have one. */
  idNumber: string | null;
  /** In millimetres: how far down a printer has put it from its place on a ready-printed prescription. */
  idNumberDrift?: number;
  typeface: TypefaceName;
}

const FAMILY_NAMES = [...'김이박최정강조윤장임한오서신권황'];
const GIVEN_NAMES = '하늘 서연 도윤 지우 민재 수빈 예준 은서 태호 미경 영수 보람 나래 준혁'.split(' ');
const NAME_STEMS =
  '푸른솔 한빛 새봄 늘푸른 가온 별내림 다솜 온새미 라온 물빛 해오름 은가람 미리내 참조은 도담 너른들 으뜸 꽃마을'.split(
    ' ',
  );

/** Clinics by specialty, hospitals, dental and Korean-medicine clinics, and pharmacies. */
const NAME_ENDINGS = {
  clinic: [
    '내과의원',
    '이비인후과의원',
    '정형외과',
    '소아청소년과의원',
    ' 안과의원',
    '가정의학과의원',
    '병원',
  ],
  hospital: ['병원', '대학교병원', '의료원', '중앙병원', '여성병원'],
  dental: ['치과', '치과의원', '치과병원'],
  herbal: ['한의원', '한방병원'],
  pharmacy: ['약국', '약국', '사랑약국', '큰길약국'],
};
export type Issuer = keyof typeof NAME_ENDINGS;

const RECEIPT_NUMBERS = ['YYYYMM-00####', 'YYMMDD-######', 'YYYYMMDD-0###', 'YYYYMMDD-#####'];

export function someDay(random: Random): IsoDate {
  return addDays('2024-08-01', random.whole(0, 200));
}

export function personName(random: Random): string {
  return random.pick(FAMILY_NAMES) + random.pick(GIVEN_NAMES);
}

export function institutionName(issuer: Issuer, random: Random): string {
  return random.pick(NAME_STEMS) + random.pick(NAME_ENDINGS[issuer]);
}

export function address(random: Random): string {
  const city = random.pick(['서울특별시 가람구', '경기도 누리시', '부산광역시 해솔구']);
  return `${city} ${random.pick(NAME_STEMS)}로 ${random.whole(1, 300)}, ${random.whole(1, 5)}층`;
}

export function phoneNumber(random: Random): string {
  return random.digits(random.pick(['02-000-####', '031-000-####', '02-0000-####']));
}

function businessNumber(random: Random): string {
  const start = random.digits(`${random.whole(1, 8)}##-9#-####`);
  return start + businessCheckDigit(start.replaceAll('-', ''));
}

export function idNumber(random: Random): string {
  const birth = addDays('1935-01-01', random.whole(0, 88 * 365));
  const foreigner = random.chance(0.1) ? 4 : 0;
  const seventh = (birth < '2000' ? 1 : 3) + random.whole(0, 1) + foreigner;
  return `${birth.replaceAll('-', '').slice(2)}-${seventh}${random.digits('######')}`;
}

/** What the patient pays for the items that a plan treats apart. */
export function extrasCost({
  upgradedRoom = 0,
  herbal = 0,
  certificateFee = 0,
  vaccination = 0,
}: Extras): number {
  return upgradedRoom + herbal + certificateFee + vaccination;
}

export function makeFacts(issuer: Issuer, fixed: Partial<Facts>, random: Random): Facts {
  const { stay, discount = 0 } = fixed;
  const nights = (stay?.days ?? 1) - 1;
  const treatmentDate = fixed.treatmentDate ?? addDays(fixed.paymentDate ?? someDay(random), -nights);
  const care = stay
    ? random.whole(300_000, 2_500_000, 10) + (stay.alreadyPaid ?? 0)
    : random.whole(3_000, issuer === 'pharmacy' ? 45_000 : 140_000, 100);
  return {
    patientName: personName(random),
    institutionName: institutionName(stay && issuer === 'clinic' ? 'hospital' : issuer, random),
    treatmentDate,
    paymentDate: addDays(treatmentDate, nights),
    patientPaid: care + extrasCost(fixed) + discount,
    receiptNumber: random.digits(dayjs(treatmentDate).format(random.pick(RECEIPT_NUMBERS))),
    businessNumber: businessNumber(random),
    idNumber: null,
    typeface: random.pick(TYPEFACE_NAMES),
    ...fixed,
  };
}
