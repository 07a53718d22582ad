import type { CSSProperties } from 'react';

const ROOT_FONT_SIZE = 16;

/** The bundled Korean face, sized in rem so that it follows the browser's text size. */
export function font(fontSize: number, lineHeight: number): CSSProperties {
  return {
    fontFamily: '"Pretendard Variable", system-ui, sans-serif',
    fontSize: `${fontSize / ROOT_FONT_SIZE}rem`,
    lineHeight: `${lineHeight / ROOT_FONT_SIZE}rem`,
    wordBreak: 'keep-all',
  };
}
