import type { TextStyle } from 'react-native';

export const lightColors = {
  screen: '#F2F2F7',
  card: '#FFFFFF',
  field: '#F1F5F9',
  /** The groove of a segmented control, and skeletons. */
  track: '#E4E8EF',
  /** The raised part of a segmented control. */
  thumb: '#FFFFFF',
  separator: '#E2E8F0',
  outline: '#CBD5E1',
  text: '#0F172A',
  secondaryText: '#475569',
  placeholderText: '#5F6E84',
  disabledText: '#94A3B8',
  accent: '#2563EB',
  accentTint: '#DBEAFE',
  /** Accent text that keeps a contrast of 4.5 on `accentTint`. */
  accentText: '#1D4ED8',
  onAccent: '#FFFFFF',
  ai: '#7C3AED',
  aiTint: '#EDE9FE',
  success: '#059669',
  successTint: '#D1FAE5',
  warning: '#B45309',
  warningTint: '#FEF3C7',
  danger: '#DC2626',
  dangerTint: '#FEE2E2',
  /** Danger text that keeps a contrast of 4.5 on `dangerTint` and `screen`. */
  dangerText: '#B91C1C',
  /** Toasts and hints, which invert the theme. */
  inverse: '#0F172A',
  onInverse: '#FFFFFF',
  accentOnInverse: '#93C5FD',
  backdrop: 'rgba(15, 23, 42, 0.42)',
  /** Behind the picture on a card. */
  thumbnail: '#F8FAFC',
  /** Behind a product's picture. Black furniture must show on it in both themes. */
  productGround: '#F8FAFC',
  canvas: '#F8FAFC',
  /** The lower end of the gradient behind a 3D view. */
  sceneGround: '#DFE6EF',
  gridMinor: '#EDF1F6',
  gridMajor: '#DEE4ED',
  wall: '#1E293B',
  glazing: '#60A5FA',
  highlight: '#F59E0B',
  handle: '#FFFFFF',
  guide: '#DB2777',
};

export type ThemeColors = typeof lightColors;
export type ColorRole = keyof ThemeColors;

export const darkColors: ThemeColors = {
  screen: '#111113',
  card: '#1C1C1F',
  field: '#252528',
  track: '#2A2A2E',
  thumb: '#48484E',
  separator: '#2E2E33',
  outline: '#48484E',
  text: '#FFFFFF',
  secondaryText: '#AEB4BF',
  placeholderText: '#959CA8',
  disabledText: '#646A75',
  accent: '#409CFF',
  accentTint: '#12304F',
  accentText: '#66B0FF',
  onAccent: '#06152B',
  ai: '#BF9BFF',
  aiTint: '#2E2350',
  success: '#30D158',
  successTint: '#11351D',
  warning: '#FF9F0A',
  warningTint: '#3A2A0C',
  danger: '#FF6B60',
  dangerTint: '#401B19',
  dangerText: '#FF8077',
  inverse: '#F1F5F9',
  onInverse: '#0F172A',
  accentOnInverse: '#1D4ED8',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  thumbnail: '#242428',
  productGround: '#CBCED4',
  canvas: '#111113',
  sceneGround: '#3A3F49',
  gridMinor: '#19191C',
  gridMajor: '#26262B',
  wall: '#7C8AA0',
  glazing: '#6CB6FF',
  highlight: '#FF9F0A',
  handle: '#FFFFFF',
  guide: '#F472B6',
};

/** The header of the sign-in screens and the icon's ground. It is the same in both themes. */
export const brandGradient = ['#2563EB', '#667EEA'] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 10, md: 16, lg: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 54,
  /** Forms, sheets and lists stop growing here on a tablet. */
  maxContentWidth: 560,
} as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.8 },
  headline: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 21, lineHeight: 26, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400', letterSpacing: -0.1 },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600', letterSpacing: -0.1 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  /** Under an icon in a bar or an action row. */
  iconLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const shadows = {
  raised: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.12)' },
  floating: { boxShadow: '0 4px 16px rgba(15, 23, 42, 0.12)' },
  sheet: { boxShadow: '0 -4px 24px rgba(15, 23, 42, 0.14)' },
} as const;

/** Centres a column and caps its width on a tablet. */
export const contentColumn = { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' } as const;
