export type PrinterFailure = 'printFailed';

export interface Printer {
  /**
   * Makes a PDF with one A4 page for each `<section class="page">` of the HTML, which brings its own `<style>`
   * and can load nothing. The printer sets the font, the page breaks and each section's width of 794 px,
   * padding included. Keep a section under 1,100 px high: one that fills the page can spill onto a blank one.
   */
  toPdf(html: string): Promise<Uint8Array<ArrayBuffer>>;
}
