import { TONE_COLORS } from '@/components/ui/tones';

import { darkColors, indigoColors, lightColors, type ColorRole } from './colors';

const SURFACES: ColorRole[] = ['background', 'surface', 'surfaceMuted'];
const TEXT_ROLES: ColorRole[] = ['text', 'textSecondary', 'textMuted', 'primary'];
const STATUS_ROLES: ColorRole[] = ['accent', 'success', 'danger'];

const COLOR_PAIRS: [ColorRole, ColorRole][] = [
  ...SURFACES.flatMap((surface) =>
    TEXT_ROLES.map((role): [ColorRole, ColorRole] => [role, surface]),
  ),
  ...STATUS_ROLES.flatMap((role): [ColorRole, ColorRole][] => [
    [role, 'background'],
    [role, 'surface'],
    ['onStatus', role],
  ]),
  ...Object.values(TONE_COLORS).map(({ content, fill }): [ColorRole, ColorRole] => [content, fill]),
  ['onPrimary', 'primary'],
];

/** WCAG relative luminance. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

test.each(Object.entries({ lightColors, darkColors, indigoColors }))(
  'text in %s has a contrast of 4.5',
  (_name, palette) => {
    const failingPairs = COLOR_PAIRS.filter((pair) => {
      const luminances = pair.map((role) => getLuminance(palette[role]) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < 4.5;
    });
    expect(failingPairs).toEqual([]);
  },
);
