import type { Facts } from '../facts';
import type { Random } from '../random';

/** Generic names, each with what a pharmacy prints about it. */
const MEDICINES = [
  { name: '아세트아미노펜정 500mg', advice: '[해열진통제] 열을 내리고 통증을 줄입니다' },
  { name: '아목시실린캡슐 250mg', advice: '[항생제] 처방된 날까지 모두 복용하세요' },
  { name: '세티리진정 10mg', advice: '[항히스타민제] 졸릴 수 있습니다' },
  { name: '레바미피드정 100mg', advice: '[위점막보호제] 위를 보호합니다' },
  { name: '암브록솔정 30mg', advice: '[거담제] 물을 충분히 드세요' },
  { name: '록소프로펜정 60mg', advice: '[소염진통제] 식후에 복용하세요' },
];

export function someMedicines(random: Random): typeof MEDICINES {
  return random.some(MEDICINES, random.whole(2, 5));
}

/** The rows of a pharmacy's bill: the total, the co-payment, the insurer's share and uninsured drugs. */
export function pharmacyCharges({ patientPaid }: Facts, random: Random): [label: string, amount: number][] {
  const uninsured = random.chance(0.4) ? random.whole(0, patientPaid * 0.8, 100) : 0;
  const copay = patientPaid - uninsured;
  const insurer = Math.round((copay * 7) / 30) * 10 + random.whole(0, 300, 10);
  const [one, two, three] = random.pick([
    ['①', '②', '③'],
    ['(1)', '(2)', '(3)'],
  ]);
  return [
    [`약제비총액(${one}+${two}+${three})`, patientPaid + insurer],
    [`본인부담금 ${one}`, copay],
    [`보험자부담금 ${two}`, insurer],
    [`${random.pick(['비급여', '비급여 및 전액본인부담'])} ${three}`, uninsured],
  ];
}
