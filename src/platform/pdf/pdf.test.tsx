import { render } from '@testing-library/react-native';
import { when } from 'mobx';

import { Failure } from '@/domain/failure';

import { disk } from '../../../test/native/disk.fake';
import { documentPicker } from '../../../test/native/document-picker.fake';
import { launch } from '../../../test/support/app';
import { whiteJpeg } from '../../../test/support/pixels';
import { strayFiles } from '../../../test/support/seen-paper';

import { pdf } from '.';

/** pdf.js itself runs in the browser tests. */
const mockPdfJs = { open: jest.fn(), views: new Set() };

// As across a real web view's edge, every call is async and only JSON gets through.
jest.mock('./web-view', () => ({
  __esModule: true,
  default: function FakeWebView({ dom, size, readPiece, readData, deliver }) {
    jest.requireActual('react').useEffect(() => {
      const copy = (value) => JSON.parse(JSON.stringify(value));
      const across = (call) => async (argument) => copy(await call(copy(argument)));
      const bridge = {
        size,
        readPiece: across(readPiece),
        readData: across(readData),
        deliver: across(deliver),
      };
      jest.requireActual('./bridge').serveOrders(bridge, mockPdfJs.open);
      mockPdfJs.views.add(dom);
      return () => mockPdfJs.views.delete(dom);
    }, [dom, size, readPiece, readData, deliver]);
    return null;
  },
}));
jest.mock('pdfjs-dist/cmaps/UniKS-UCS2-H.bcmap', () => 7);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (id) => ({ downloadAsync: async () => ({ localUri: `file:///bundle/${id}` }) }) },
}));

/** Longer than one piece. */
const PDF = Buffer.concat([
  Buffer.from('%PDF-1.7'),
  Buffer.alloc(1_100_000, 'abcdefg'),
  Buffer.from('%%EOF'),
]);

async function startImport(opened) {
  mockPdfJs.open.mockReturnValue({
    countPages: async () => 3,
    drawPage: (number) => whiteJpeg(60 + number),
    ...opened,
  });
  render(<pdf.Host />);
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const { queue, pages, platform } = await launch();
  queue.reader.pause();
  documentPicker.chosen = [{ name: '영수증.pdf', bytes: PDF }];
  return { queue, pages, adding: queue.add(await platform.picker.pickFiles('papers')) };
}

test('a PDF from Files becomes a draft for each page, and no copy of it stays', async () => {
  const { queue, pages, adding } = await startImport();
  expect(await adding).toEqual([]);
  expect(queue.drafts.map(({ id }) => pages.get(id).width)).toEqual([61, 62, 63]);
  expect(queue.drafts.map(({ follows }) => follows?.isSameFile)).toEqual([undefined, true, true]);
  expect(strayFiles()).toEqual([]);

  const [data, { readData }] = mockPdfJs.open.mock.lastCall;
  expect(PDF.equals(data)).toBe(true);
  disk.write('file:///bundle/7', Uint8Array.of(1, 2, 255));
  expect([...(await readData('UniKS-UCS2-H.bcmap'))]).toEqual([1, 2, 255]);
  await expect(readData('../../claims.db')).rejects.toThrow('not bundled');
});

const forEver = () => new Promise(() => {});
const atSecondPage = (happen) => ({ drawPage: (number) => (number === 2 ? happen() : whiteJpeg()) });
function endWebView() {
  for (const view of mockPdfJs.views) view.onRenderProcessGone();
  return forEver();
}

test.each([
  ['pdfLocked', { countPages: () => Promise.reject(new Failure('pdfLocked')) }],
  ['pdfTooLong', { countPages: async () => 101 }],
  ['pdfDamaged', atSecondPage(() => Promise.reject(new Error('Bad stream')))],
  ['unexpected', atSecondPage(endWebView)],
])('a PDF that fails with %s leaves none of its pages', async (code, opened) => {
  const { queue, adding } = await startImport(opened);
  expect(await adding).toMatchObject([{ code, file: { name: '영수증.pdf' } }]);
  expect([queue.drafts, disk.list(`${disk.roots.document}images`)]).toEqual([[], []]);
});

test('a PDF that never finishes drawing can be cancelled', async () => {
  const { queue, adding } = await startImport(atSecondPage(forEver));
  await when(() => queue.drafts.length === 1);
  queue.importing.cancel();
  expect([await adding, queue.drafts, queue.importing]).toEqual([[], [], null]);
});
