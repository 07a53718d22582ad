import type { Size } from '@/domain/geometry';

export const A4_PIXELS: Size = { width: 794, height: 1123 };

/** The browser build's Korean face. A phone has its own. */
export const FONT_STYLESHEET = '/fonts/pretendard.css';
export const FONT_LINK = `<link rel="stylesheet" href="${FONT_STYLESHEET}">`;

const POLICY = "default-src 'none'; style-src 'self' 'unsafe-inline'; font-src 'self' data:; img-src data:";

/** Wraps the pages in a document that sets them on A4 and cannot reach the network. */
export function onPaper(html: string): string {
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=${A4_PIXELS.width}">
<style>
  @page { size: A4; margin: 0 }
  html { background: #fff; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none }
  body { margin: 0; font-family: 'Pretendard Variable', 'Apple SD Gothic Neo', sans-serif }
  .page { box-sizing: border-box; width: ${A4_PIXELS.width}px }
  .page ~ .page { break-before: page }
</style>
${html}`;
}
