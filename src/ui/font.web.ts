import type { CSSProperties } from 'react';

const ROOT_FONT_SIZE = 16;
/** A bold digit's width in ems, with some to spare for the won sign. */
const DIGIT_WIDTH = 0.68;
/** The margins of the screen and of a card. */
const SIDES = '64px';

/** The bundled Korean face, sized in rem so that it follows the browser's text size. */
export function font(fontSize: number, lineHeight: number): CSSProperties {
  return {
    fontFamily: '"Pretendard Variable", system-ui, sans-serif',
    fontSize: `${fontSize / ROOT_FONT_SIZE}rem`,
    lineHeight: `${lineHeight / ROOT_FONT_SIZE}rem`,
    wordBreak: 'keep-all',
  };
}

export function fitOnOneLine(text: string, { fontSize }: CSSProperties): { style: CSSProperties } {
  return { style: { fontSize: `min(${fontSize}, (100vw - ${SIDES}) / ${text.length * DIGIT_WIDTH})` } };
}
