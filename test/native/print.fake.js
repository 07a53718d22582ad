const { randomUUID } = require('node:crypto');

const { disk } = require('./disk.fake');

/** `jobs` holds each call's options. While `hangs` is set, no call is answered. */
const printService = { jobs: [], hangs: false, extraSheets: 0 };

const mockPrint = {
  /** Lays nothing out: the PDF has one blank page for each section, and `extraSheets` for any that ran over. */
  async printToFileAsync(options) {
    printService.jobs.push(options);
    if (printService.hangs) return new Promise(() => {});
    const { html, width = 612, height = 792 } = options;
    const pdf = await require('@cantoo/pdf-lib').PDFDocument.create();
    const numberOfPages = (html.match(/<section class="page\b/g)?.length ?? 1) + printService.extraSheets;
    for (let page = 0; page < numberOfPages; page++)
      pdf.addPage([width, height]).drawRectangle({ opacity: 0 });
    const uri = `${disk.roots.cache}Print/${randomUUID()}.pdf`;
    disk.append(uri, await pdf.save({ objectsPerTick: Infinity }));
    return { uri, numberOfPages };
  },
};

jest.mock('expo-print', () => mockPrint);

beforeEach(() => void Object.assign(printService, { jobs: [], hangs: false, extraSheets: 0 }));

module.exports = { printService };
