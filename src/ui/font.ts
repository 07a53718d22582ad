import type { TextProps, TextStyle } from 'react-native';

/** The system's face, which follows the phone's text size by itself. */
export function font(fontSize: number, lineHeight: number): TextStyle {
  return { fontSize, lineHeight };
}

/** Props that shrink a short text where it would not fit on one line of a card. */
export function fitOnOneLine(_text: string, _style: TextStyle): TextProps {
  return { numberOfLines: 1, adjustsFontSizeToFit: true };
}
