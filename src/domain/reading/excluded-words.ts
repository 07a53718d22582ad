/** Items that most employers' plans leave out. Users edit their own copy of this list in Settings. */
export const DEFAULT_EXCLUDED_WORDS: readonly string[] = [
  '제증명', // certificate fees
  '진단서', // a doctor's certificate
  '예방접종', // vaccination
  '검진', // check-ups
  '미용', // cosmetic care
  '영양제', // nutrients
  '영양주사', // nutrition injections
];

const OTHER_NAMES = new Map([
  ['제증명', '제증명료 제증명수수료 증명료 증명서'],
  ['진단서', '소견서'],
  ['예방접종', '예방접종료 예방주사 접종료 백신'],
  ['영양주사', '영양수액'],
]);

/** A user's word, and the other headings under which receipts list the same item. */
export function namesOfItem(word: string): string[] {
  return [word, ...(OTHER_NAMES.get(word)?.split(' ') ?? [])];
}
