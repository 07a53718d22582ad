const { randomUUID } = require('node:crypto');

const { isIos } = require('./device');
const { disk } = require('./disk.fake');

/**
 * `jobs` holds each call's options. While `hangs` is set, no call is answered. `fontScale` is the phone's text
 * size, which Android's web view follows unless it is given a zoom.
 */
const printService = {};

const mockPrint = {
  /** Lays nothing out: the PDF has one blank page for each section, and `extraSheets` for any that ran over. */
  async printToFileAsync(options) {
    printService.jobs.push(options);
    if (printService.hangs) return new Promise(() => {});
    const { html, width = 612, height = 792, textZoom = printService.fontScale * 100 } = options;
    const pdf = await require('@cantoo/pdf-lib').PDFDocument.create();
    const sections = html.match(/<section class="page\b/g)?.length ?? 1;
    const numberOfPages = sections * (isIos ? 1 : Math.ceil(textZoom / 100)) + printService.extraSheets;
    for (let page = 0; page < numberOfPages; page++)
      pdf.addPage([width, height]).drawRectangle({ opacity: 0 });
    const uri = `${disk.roots.cache}Print/${randomUUID()}.pdf`;
    disk.append(uri, await pdf.save({ objectsPerTick: Infinity }));
    return { uri, numberOfPages };
  },
};

jest.mock('expo-print', () => mockPrint);

beforeEach(() => void Object.assign(printService, { jobs: [], hangs: false, extraSheets: 0, fontScale: 1 }));

module.exports = { printService };
