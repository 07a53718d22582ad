import type { TextProps, TextStyle } from 'react-native';

/** The system's face, which follows the phone's text size by itself. */
export function font(fontSize: number, lineHeight: number): TextStyle {
  return { fontSize, lineHeight };
}

/** Props that shrink a short text where it would not fit on one line of a card. */
export function fitOnOneLine(_text: string, _style: TextStyle): TextProps {
  // A fixed line height that rounding leaves a hair too tall never fits, and iOS shrinks the text to 4 points.
  return { numberOfLines: 1, adjustsFontSizeToFit: true, style: { lineHeight: undefined } };
}
