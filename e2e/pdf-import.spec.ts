import {
  beginText,
  endText,
  moveText,
  PDFDocument,
  PDFHexString,
  PDFString,
  setFontAndSize,
  showText,
} from '@cantoo/pdf-lib';

import { button } from '../dev/controls';
import { expectAccessible } from './support/access';
import { dateField, importFiles, storedPageSizes } from './support/intake';
import { expect, test } from './support/test';

const pdfFile = (name, bytes) => ({ name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) });

/** As hospitals' systems write them: the Korean font is only named, and its text needs a character map. */
async function koreanPdf(pages) {
  const pdf = await PDFDocument.create();
  const BaseFont = 'HYGoThic-Medium';
  const glyphs = {
    Type: 'Font',
    Subtype: 'CIDFontType0',
    BaseFont,
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Korea1'), Supplement: 1 },
    FontDescriptor: { Type: 'FontDescriptor', FontName: BaseFont, Flags: 4 },
    W: [1, 95, 600],
  };
  const font = pdf.context.register(
    pdf.context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont,
      Encoding: 'UniKS-UCS2-H',
      DescendantFonts: [glyphs],
    }),
  );
  for (const lines of pages) {
    const page = pdf.addPage();
    const print = (line) => [
      showText(PDFHexString.of(Buffer.from(line, 'utf16le').swap16().toString('hex'))),
      moveText(0, -36),
    ];
    const start = [
      beginText(),
      setFontAndSize(page.node.newFontDictionary('F', font), 16),
      moveText(60, 760),
    ];
    page.pushOperators(...start, ...lines.flatMap(print), endText());
  }
  return pdf;
}

test('each page of a PDF is read and masked like a photo, and a later page adds no money', async ({
  page,
}) => {
  const pdf = await koreanPdf([
    [
      '진료비 계산서 영수증',
      '진료기간 2025-03-10',
      '진료비 총액 135,900',
      '공단부담 총액 90,600',
      '환자부담 총액 45,300',
      '상호 새봄내과의원',
    ],
    ['주민등록번호 900101-1234567', '진찰료 15,000', '검사료 30,300'],
  ]);
  await page.goto('/');
  await importFiles(page, [pdfFile('영수증.PDF', await pdf.save())]);
  await expect(page.getByLabel('Patient-paid amount')).toHaveValue('45,300');
  await expect(page.getByLabel('Institution name')).toHaveValue('새봄내과의원');
  await expect(dateField(page, 'Treatment date')).toHaveText('Mar 10, 2025');
  await button(page, 'Save').tap();

  await expect(page.getByText('A later page of Receipt (새봄내과의원)', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cover all').tap();
  await expect(page.getByText('ID number masked')).toBeVisible();
  await button(page, 'Save').tap();
  await expect(page.getByRole('article')).toContainText('₩45,300');
});

test('a locked, damaged or overlong PDF gets a message that says so', async ({ page }) => {
  const locked = await koreanPdf([['영수증']]);
  locked.encrypt({ userPassword: '900101', ownerPassword: 'issuer' });
  const long = await (await koreanPdf(Array(101).fill([]))).save();
  await page.goto('/');
  await importFiles(page, [
    pdfFile('locked.pdf', await locked.save()),
    pdfFile('cut.pdf', long.subarray(0, long.length / 2)),
    pdfFile('garbled.pdf', Buffer.from('%PDF-1.7 nothing %%EOF')),
    pdfFile('long.pdf', long),
  ]);

  const message = page.getByRole('dialog', { name: '4 files couldn’t be added' });
  await expect(message).toContainText('locked.pdf The PDF is locked');
  await expect(message).toContainText('cut.pdf The PDF is damaged');
  await expect(message).toContainText('garbled.pdf The PDF is damaged');
  await expect(message).toContainText('long.pdf The PDF has over 100 pages');
  await button(page, 'OK').tap();
  await expect(page.getByText('No receipts yet')).toBeVisible();
  expect(await storedPageSizes(page)).toEqual([]);
});
