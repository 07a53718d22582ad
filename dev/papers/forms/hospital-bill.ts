import { sumBy } from '@/domain/collections';
import type { Part } from '@/domain/model/document';
import { extrasCost, type Facts } from '../facts';
import type { Random } from '../random';

/** One row of the grid: the patient's and the insurer's share of insured care, and uninsured care. */
export interface Charge {
  copay: number;
  insurer: number;
  uninsured: number;
}

/** A row's label, or a heading over several. */
export type Item = string | readonly [heading: string, ...rows: string[]];

export interface Bill {
  /** The grid's 기본항목 (basic items) and 선택항목 (optional items). */
  basic: readonly Item[];
  optional: readonly Item[];
  /** By the row's label, after its heading and a space where it has one. */
  charges: ReadonlyMap<string, Charge>;
  sum: Charge;
  total: number;
  parts: Part[];
}

export type Practice = 'medical' | 'dental' | 'herbal';

export const NO_CHARGE: Charge = { copay: 0, insurer: 0, uninsured: 0 };

// Consultation; wards with 1, 2 or 3, and more beds; meals; dispensing, as labour and drugs.
const FIRST_ITEMS: Item[] = [
  '진찰료',
  ['입원료', '1인실', '2·3인실', '4인실 이상'],
  '식대',
  ['투약 및\n조제료', '행위료', '약품비'],
];
// Injections, anaesthesia, surgery, tests, imaging, radiotherapy, materials, physiotherapy, psychotherapy, blood.
const MEDICAL_ITEMS: Item[] = [
  ['주사료', '행위료', '약품비'],
  ...'마취료,처치 및 수술료,검사료,영상진단료,방사선치료료,치료재료대,재활 및 물리치료료,정신요법료,전혈 및 혈액성분제제료'.split(
    ',',
  ),
];
const PRACTICES = {
  // Scans and ultrasound.
  medical: {
    basic: MEDICAL_ITEMS,
    optional: ['CT 진단료', 'MRI 진단료', 'PET 진단료'],
    uninsuredItem: '초음파 진단료',
  },
  // Crowns and braces.
  dental: { basic: MEDICAL_ITEMS, optional: ['CT 진단료'], uninsuredItem: '보철·교정료' },
  // Acupuncture and the like, and Korean-medicine physiotherapy.
  herbal: {
    basic: ['시술 및 처치료', '검사료', '치료재료대'],
    optional: [],
    uninsuredItem: '한방물리요법료',
  },
};
const COMMON_ITEMS = ['처치 및 수술료', '시술 및 처치료', '검사료', '영상진단료', '치료재료대'];
const HERBAL_MEDICINE = '한약(첩약)';
const VACCINATION = '예방접종료';
const CERTIFICATE_FEES = ['제증명료', '제증명', '진단서 및 증명료', '제증명수수료'];

function partsOf(facts: Facts, certificates: string): Part[] {
  const { upgradedRoom = 0, herbal = 0, certificateFee = 0, vaccination = 0, discount = 0 } = facts;
  const parts: Part[] = [
    { category: 'upgradedRoom', amount: upgradedRoom, roomDays: facts.stay?.days ?? 1 },
    { category: 'herbal', amount: herbal },
    { category: 'uncovered', amount: certificateFee, reason: 'excludedItem', item: certificates },
    { category: 'uncovered', amount: vaccination, reason: 'excludedItem', item: VACCINATION },
    { category: 'uncovered', amount: discount, reason: 'notPaid', item: '' },
  ];
  return parts.filter((part) => part.amount > 0);
}

function spreadOver(rows: readonly string[], copay: number, insurerRatio: number, random: Random) {
  let rest = copay;
  return rows.map((row, index): [string, Charge] => {
    const share = index === rows.length - 1 ? rest : Math.round(rest * random.between(0.2, 0.6));
    rest -= share;
    return [row, { ...NO_CHARGE, copay: share, insurer: Math.round(share * insurerRatio) }];
  });
}

/** Works back from what the patient paid to a grid that adds up to it. */
export function makeBill(facts: Facts, practice: Practice, random: Random): Bill {
  const care = facts.patientPaid - extrasCost(facts);
  if (care < 0) throw new RangeError('The extras cost more than patientPaid.');
  const { basic, optional, uninsuredItem } = PRACTICES[practice];
  const certificates = random.pick(CERTIFICATE_FEES);
  const uninsured = random.chance() ? random.whole(0, care * 0.7, 1000) : 0;
  const roundedOff = random.chance(0.4) ? random.whole(1, facts.patientPaid % 100 ? 9 : 99) : 0;
  const insuredRows = [
    '진찰료',
    ...(facts.stay ? ['입원료 4인실 이상', '식대'] : []),
    ...random.some(
      COMMON_ITEMS.filter((item) => basic.includes(item)),
      random.whole(1, 3),
    ),
  ];
  const uninsuredRows = Object.entries({
    [uninsuredItem]: uninsured,
    '입원료 1인실': facts.upgradedRoom,
    [HERBAL_MEDICINE]: facts.herbal,
    [VACCINATION]: facts.vaccination,
    [certificates]: facts.certificateFee,
  });
  const charges = new Map([
    ...spreadOver(insuredRows, care - uninsured + roundedOff, facts.stay ? 4 : 7 / 3, random),
    ...uninsuredRows.map(([row, amount = 0]) => [row, { ...NO_CHARGE, uninsured: amount }] as const),
  ]);
  const column = (name: keyof Charge) => sumBy(charges.values(), (charge) => charge[name]);
  const sum = { copay: column('copay'), insurer: column('insurer'), uninsured: column('uninsured') };
  return {
    basic: [...FIRST_ITEMS, ...basic],
    optional: [
      ...optional,
      uninsuredItem,
      ...(practice === 'herbal' || facts.herbal ? [HERBAL_MEDICINE] : []),
      ...(random.chance(0.3) || facts.vaccination ? [VACCINATION] : []),
      certificates,
    ],
    charges,
    sum,
    total: sum.copay + sum.insurer + sum.uninsured,
    parts: partsOf(facts, certificates),
  };
}
