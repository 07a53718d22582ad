import type { TextStyle } from 'react-native';

/** The system's face, which follows the phone's text size by itself. */
export function font(fontSize: number, lineHeight: number): TextStyle {
  return { fontSize, lineHeight };
}
