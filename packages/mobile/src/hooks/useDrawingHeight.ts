import { useWindowDimensions } from 'react-native';

/** The height of a drawing that takes `fraction` of the window, and less when text is enlarged. */
export function useDrawingHeight(fraction: number): number {
  const { height, fontScale } = useWindowDimensions();
  return Math.round((height * fraction) / Math.max(1, fontScale));
}
