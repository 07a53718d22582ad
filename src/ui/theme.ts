import { useColorScheme, type TextStyle } from 'react-native';

import { font } from './font';

const light = {
  ground: '#F3F5F4',
  surface: '#FFFFFF',
  fill: '#EAEEEC',
  line: '#D5DBD8',
  outline: '#848F8A',
  ink: '#151A18',
  inkSoft: '#59635F',
  accent: '#0B7A55',
  accentSoft: '#E1F3EB',
  onAccent: '#FFFFFF',
  warning: '#8A5300',
  warningSoft: '#FFF2D9',
  danger: '#C22B2B',
  dangerSoft: '#FDEAEA',
  scrim: '#0B100E80',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#101413',
  surface: '#1B211F',
  fill: '#2A322F',
  line: '#38423E',
  outline: '#75817C',
  ink: '#F1F4F2',
  inkSoft: '#A5B0AB',
  accent: '#4CD39B',
  accentSoft: '#15372A',
  onAccent: '#06281B',
  warning: '#F5BC5B',
  warningSoft: '#3A2C10',
  danger: '#FF8F87',
  dangerSoft: '#40201E',
  scrim: '#000000A6',
};

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? dark : light;
}

/** Marks drawn over a photo. Paper is white in either theme. */
export const onPaper = {
  danger: '#E02424',
  accent: '#0B7A55',
  accentWash: '#0B7A5526',
  paint: '#000000',
  sheet: '#FFFFFF',
};

/** What a colour means, as a text colour and the ground that goes with it. */
export const tones = {
  neutral: { ink: 'inkSoft', ground: 'fill' },
  accent: { ink: 'accent', ground: 'accentSoft' },
  warning: { ink: 'warning', ground: 'warningSoft' },
  danger: { ink: 'danger', ground: 'dangerSoft' },
} satisfies Record<string, { ink: ColorName; ground: ColorName }>;
export type Tone = keyof typeof tones;

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Space = keyof typeof space;

export const radius = { badge: 8, control: 14, card: 20, round: 999 };

export const MIN_TARGET = 44;

/** Centres content in one column on a wide window. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const typography = {
  figure: { ...font(34, 42), fontWeight: '700', letterSpacing: -0.6 },
  title: { ...font(22, 30), fontWeight: '700', letterSpacing: -0.3 },
  heading: { ...font(17, 24), fontWeight: '700' },
  strong: { ...font(16, 23), fontWeight: '600' },
  body: { ...font(16, 23), fontWeight: '400' },
  label: { ...font(14, 20), fontWeight: '600' },
  caption: { ...font(13, 19), fontWeight: '400' },
  badge: { ...font(12, 17), fontWeight: '600' },
} satisfies Record<string, TextStyle>;
