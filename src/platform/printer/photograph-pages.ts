// A page cannot get at the browser's own PDF printer, so each sheet becomes an image.
import type { PDFDocument } from '@cantoo/pdf-lib';
import { domToJpeg, type Options as ScreenshotOptions } from 'modern-screenshot';

import { unique } from '@/domain/collections';
import { A4_POINTS } from '@/domain/report/page-layout';

import { A4_PIXELS, FONT_LINK, FONT_STYLESHEET, onPaper } from './paper';
import { loadPdfLib } from './pdf-lib';

const PHOTO = { width: A4_PIXELS.width, scale: 2, quality: 0.85, backgroundColor: '#fff' };
const CSS_URL = /url\("?(.+?)"?\)/;

async function layOut(frame: HTMLIFrameElement, html: string): Promise<Document> {
  frame.sandbox.add('allow-same-origin');
  frame.inert = true;
  frame.style.cssText = `position: fixed; right: 100vw; border: 0; width: ${A4_PIXELS.width}px; height: ${A4_PIXELS.height}px`;
  frame.srcdoc = onPaper(FONT_LINK + html);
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

/** By default, modern-screenshot copies every computed property of every node, which blocks the main thread. */
function getDeclaredStyleProperties(frameDocument: Document): string[] {
  const styleElements = [...frameDocument.querySelectorAll('style')];
  const rules = styleElements.flatMap(({ sheet }) => [...(sheet?.cssRules ?? [])]) as CSSStyleRule[];
  // The cloned page is taller than the original, so an element positioned by `bottom` needs its computed `top`.
  return unique(['top', ...rules.flatMap(({ style }) => [...style])]);
}

async function addPage(pdf: PDFDocument, page: Element, options: ScreenshotOptions): Promise<void> {
  // A section that came out too high is scaled down, so that none of it is cut off.
  const height = Math.max(A4_PIXELS.height, page.scrollHeight);
  const width = (A4_POINTS.width * A4_PIXELS.height) / height;
  const photo = await pdf.embedJpg(await domToJpeg(page, { ...PHOTO, ...options, height }));
  pdf
    .addPage([A4_POINTS.width, A4_POINTS.height])
    .drawImage(photo, { x: (A4_POINTS.width - width) / 2, width, height: A4_POINTS.height });
}

export async function photographPages(html: string): Promise<Uint8Array<ArrayBuffer>> {
  const frame = document.createElement('iframe');
  try {
    const paper = await layOut(frame, html);
    const options = {
      font: { cssText: await inlineFontsInUse(paper) },
      includeStyleProperties: getDeclaredStyleProperties(paper),
    };
    const { PDFDocument } = await loadPdfLib();
    const pdf = await PDFDocument.create({ updateMetadata: false });
    for (const page of paper.querySelectorAll('section.page')) await addPage(pdf, page, options);
    return new Uint8Array(await pdf.save());
  } finally {
    frame.remove();
  }
}
