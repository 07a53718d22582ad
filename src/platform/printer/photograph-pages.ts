// A page cannot get at the browser's own PDF printer, so each sheet becomes an image.
import { PDFDocument } from '@cantoo/pdf-lib';
import { domToJpeg } from 'modern-screenshot';

import { A4_PIXELS, A4_POINTS, onPaper } from './paper';

const FONT_STYLESHEET = '/fonts/pretendard.css';
const PHOTO = { ...A4_PIXELS, scale: 2, quality: 0.85, backgroundColor: '#fff' };
const CSS_URL = /url\("?(.+?)"?\)/;

async function layOut(frame: HTMLIFrameElement, html: string): Promise<Document> {
  frame.sandbox.add('allow-same-origin');
  frame.inert = true;
  frame.style.cssText = `position: fixed; right: 100vw; border: 0; width: ${A4_PIXELS.width}px; height: ${A4_PIXELS.height}px`;
  frame.srcdoc = onPaper(`<link rel="stylesheet" href="${FONT_STYLESHEET}">${html}`);
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const paper = frame.contentDocument;
  if (!paper) throw new Error('The pages could not be laid out');
  // Fonts start to load only once a layout has needed them.
  paper.body.getBoundingClientRect();
  await paper.fonts.ready;
  return paper;
}

async function dataUrlOf(url: URL): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(url)).blob());
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
  });
}

/** Left to itself, the library would embed every one of the font's ninety subsets in every page. */
async function inlineFontsInUse(paper: Document): Promise<string> {
  const faces = [...paper.fonts].filter(({ status }) => status !== 'unloaded');
  if (faces.length === 0 || faces.some(({ status }) => status === 'error')) {
    throw new Error('The font did not load, so Korean could come out as empty boxes');
  }
  const ranges = new Set(faces.map(({ unicodeRange }) => unicodeRange));
  const rules = [...(paper.querySelector('link')?.sheet?.cssRules ?? [])] as CSSFontFaceRule[];
  const inlined = rules
    .filter(({ style }) => ranges.has(style.getPropertyValue('unicode-range')))
    .map(async ({ cssText }) => {
      const file = new URL(CSS_URL.exec(cssText)?.[1] ?? '', location.origin + FONT_STYLESHEET);
      return cssText.replace(CSS_URL, `url(${await dataUrlOf(file)})`);
    });
  return (await Promise.all(inlined)).join('\n');
}

export async function photographPages(html: string): Promise<Uint8Array<ArrayBuffer>> {
  const frame = document.createElement('iframe');
  try {
    const paper = await layOut(frame, html);
    const font = { cssText: await inlineFontsInUse(paper) };
    const pdf = await PDFDocument.create({ updateMetadata: false });
    for (const page of paper.querySelectorAll('section.page')) {
      const photo = await pdf.embedJpg(await domToJpeg(page, { ...PHOTO, font }));
      pdf.addPage([A4_POINTS.width, A4_POINTS.height]).drawImage(photo, A4_POINTS);
    }
    return new Uint8Array(await pdf.save());
  } finally {
    frame.remove();
  }
}
