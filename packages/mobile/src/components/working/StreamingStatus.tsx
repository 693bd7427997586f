import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { BAR_MAX_FONT_SCALE } from '@/theme/tokens';

/** Mounted while a turn streams. It keeps the screen on, because a lock can drop the connection. */
export function StreamingStatus({ hasLines }: { hasLines: boolean }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Text variant="label" color="textMuted" isCentered maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
      {hasLines ? 'Still writing…' : 'Working it through…'}
    </Text>
  );
}
