import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { typefaces } from './typefaces';

const dayColors = {
  page: '#F5F8F9',
  card: '#FFFFFF',
  tint: '#EDF6F9',
  selection: '#DDF3FB',
  divider: '#DFE7EA',
  outline: '#7E8A90',
  ink: '#152126',
  muted: '#5C6970',
  accent: '#127297',
  good: '#3D7655',
  caution: '#8B6325',
  danger: '#AC4B52',
  signal: '#B8440B',
  violet: '#6B4FBB',
  /** Text on a fill of ink, accent, good, danger or signal. */
  onFill: '#FFFFFF',
  goodWash: '#E9F5EE',
  cautionWash: '#FBF3E4',
  dangerWash: '#FCEFF0',
  signalWash: '#FFF0E6',
  scrim: '#0D151880',
};

const nightColors: Colors = {
  page: '#0D1518',
  card: '#162126',
  tint: '#1C2C33',
  selection: '#123646',
  divider: '#2A3A41',
  outline: '#72858D',
  ink: '#E8F0F3',
  muted: '#9DB0B8',
  accent: '#6CC8EA',
  good: '#7CC79B',
  caution: '#E5B45F',
  danger: '#F08A91',
  signal: '#FF9A5C',
  violet: '#B9A5F5',
  onFill: '#0D1518',
  goodWash: '#17302A',
  cautionWash: '#332B1B',
  dangerWash: '#382226',
  signalWash: '#3A2618',
  scrim: '#000000A6',
};

export type Colors = typeof dayColors;

/** The colours that text and icons may take. */
export type Tone = 'ink' | 'muted' | 'accent' | 'good' | 'caution' | 'danger' | 'signal';

/** The soft background that goes with each tone. */
export const WASH: Record<Tone, keyof Colors> = {
  ink: 'tint',
  muted: 'tint',
  accent: 'selection',
  good: 'goodWash',
  caution: 'cautionWash',
  danger: 'dangerWash',
  signal: 'signalWash',
};

export const space = {
  none: 0,
  hair: 2,
  xs: 4,
  sm: 8,
  md: 12,
  gutter: 16,
  lg: 20,
  section: 24,
  xl: 32,
  xxl: 48,
} as const;
export type Space = keyof typeof space;

export const corner = {
  hero: 28,
  bar: 26,
  sheet: 24,
  card: 18,
  control: 16,
  small: 12,
  tiny: 6,
  round: 999,
} as const;

export const size = {
  touch: 44,
  control: 48,
  glove: 56,
  tabBar: 64,
  recordButton: 52,
  icon: 20,
  smallIcon: 16,
  largeIcon: 28,
  rowBadge: 40,
  thumbnail: 56,
  portrait: 128,
  hero: 160,
  sidebar: 256,
  sidePanel: 380,
  dialog: 480,
  column: 720,
  wideScreen: 1024,
} as const;

export const motionMs = { quick: 120, normal: 200, slow: 320 } as const;

/** What a press spreads over a control whose text has this colour. */
export const rippleOf = (textColor: string) => `${textColor}29`;

export const floatingShadow = { boxShadow: '0 8px 28px rgba(13, 21, 24, 0.14)' } as const;

export const textStyles = {
  display: { ...typefaces[600], fontSize: 32, lineHeight: 40 },
  title: { ...typefaces[600], fontSize: 28, lineHeight: 34 },
  heading: { ...typefaces[600], fontSize: 18, lineHeight: 24 },
  strong: { ...typefaces[600], fontSize: 16, lineHeight: 22 },
  body: { ...typefaces[400], fontSize: 16, lineHeight: 24 },
  compact: { ...typefaces[400], fontSize: 15, lineHeight: 22 },
  note: { ...typefaces[400], fontSize: 13, lineHeight: 18 },
  label: { ...typefaces[600], fontSize: 13, lineHeight: 18 },
  tiny: { ...typefaces[500], fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type Theme = { night: boolean; color: Colors };

export const themes = {
  day: { night: false, color: dayColors },
  night: { night: true, color: nightColors },
} satisfies Record<string, Theme>;

export const ThemeContext = createContext<Theme>(themes.day);

export const useTheme = () => useContext(ThemeContext);

/** `const useStyles = themedStyles((color) => ({ … }))`, at the foot of a component's file. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (color: Colors) => Styles,
) {
  const sheets = new Map<Colors, Styles>();
  return function useStyles(): Styles {
    const { color } = useTheme();
    if (!sheets.has(color)) sheets.set(color, StyleSheet.create(build(color)));
    return sheets.get(color)!;
  };
}
