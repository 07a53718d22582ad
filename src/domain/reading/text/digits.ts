/** The places where two numbers or dates of the same length have different digits. */
export function differingPlaces(a: string, b: string): number[] {
  return a.split('').flatMap((digit, at) => (digit === b[at] ? [] : [at]));
}

export function differsByOneDigit(a: string, b: string): boolean {
  return a.length === b.length && differingPlaces(a, b).length === 1;
}
