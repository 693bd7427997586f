import type { ColorRole } from '@/theme/colors';

/** The tinted fill and readable content color of each tone, for badges, tiles and notices. */
export const TONE_COLORS = {
  neutral: { fill: 'surfaceMuted', content: 'textSecondary' },
  primary: { fill: 'primaryMuted', content: 'onPrimaryMuted' },
  accent: { fill: 'accentMuted', content: 'onAccentMuted' },
  success: { fill: 'successMuted', content: 'onSuccessMuted' },
  danger: { fill: 'dangerMuted', content: 'onDangerMuted' },
} as const satisfies Record<string, { fill: ColorRole; content: ColorRole }>;

export type Tone = keyof typeof TONE_COLORS;
