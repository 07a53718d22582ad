import { PDFDocument } from '@cantoo/pdf-lib';

import { disk } from '../../../test/native/disk.fake';
import { printService } from '../../../test/native/print.fake';

import { printer } from '.';

const HTML = '<section class="page">One</section><section class="page">Two</section>';

afterEach(() => jest.useRealTimers());

test('the pages are A4, may load nothing, and leave no file', async () => {
  const pdf = await PDFDocument.load(await printer.toPdf(HTML));
  expect(pdf.getPages().map((page) => page.getSize())).toEqual(Array(2).fill({ width: 595, height: 842 }));
  expect(printService.jobs[0].html).toContain("default-src 'none'");
  expect(disk.list()).toEqual([]);
});

test("the phone's text size does not change the pages", async () => {
  printService.fontScale = 1.3;
  expect((await PDFDocument.load(await printer.toPdf(HTML))).getPageCount()).toBe(2);
});

test('a full disk is named', async () => {
  disk.fill();
  await expect(printer.toPdf(HTML)).rejects.toMatchObject({ code: 'storageFull' });
});

test('a printer that never answers is given up on', async () => {
  jest.useFakeTimers();
  printService.hangs = true;
  const outcome = printer.toPdf(HTML).catch((error) => error);
  await jest.runAllTimersAsync();
  expect(await outcome).toMatchObject({ code: 'printFailed' });
});
