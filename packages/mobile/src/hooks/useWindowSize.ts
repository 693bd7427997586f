import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme/tokens';

/** Whether the window is small for its text: a small phone, or any phone with enlarged text. */
export function useWindowSize(): { isNarrow: boolean; isShort: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.max(1, fontScale);
  return {
    isNarrow: width / textScale < sizes.narrowWindow,
    isShort: height / textScale < sizes.shortWindow,
  };
}
