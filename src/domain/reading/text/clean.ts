const FULL_WIDTH = /[！-～]+/g;
/** A run of digits in which some were read as the letters that they resemble. */
const NUMBER = /(?<![A-Za-z])[\dOolI]*\d[\dOolI,.-]*[\dOo](?![A-Za-z])/g;

/** Text as if it had been typed: composed syllables, plain digits and dashes. */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(FULL_WIDTH, (wide) => wide.normalize('NFKC'))
    .replace(/~?[-‐–—−]~?/g, '-')
    .replace(NUMBER, (number) => number.replace(/[Oo]/g, '0').replace(/[lI]/g, '1'))
    .trim();
}
