import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, field: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  primaryButton: 56,
  marker: 28,
  illustration: 64,
  tabBar: 60,
  multilineField: 88,
  /** Below this window width, toolbars drop optional icons. */
  narrowWindow: 360,
  /** Below this window height, screens drop their illustrations. */
  shortWindow: 740,
} as const;

export const iconSizes = { xs: 14, sm: 18, md: 22, lg: 28, xl: 34 } as const;

export const borderWidths = { thin: 1, thick: 2 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const shadows = {
  card: '0 2px 6px rgba(15, 23, 42, 0.12)',
  floating: '0 4px 14px rgba(15, 23, 42, 0.35)',
} as const;

export const typography = {
  display: { fontSize: 44, lineHeight: 52, fontWeight: '800' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  headline: { fontSize: 21, lineHeight: 28, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  input: { fontSize: 17, fontWeight: '400' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Font scale cap for headers and bars, which do not scroll and must leave room for content. */
export const BAR_MAX_FONT_SCALE = 1.4;

/** Font scale caps for the large variants, whose words would otherwise be wider than the screen. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.4,
  headline: 1.7,
};
