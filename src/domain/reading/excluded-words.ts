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
