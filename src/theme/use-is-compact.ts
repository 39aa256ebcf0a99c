import { useWindowDimensions } from 'react-native';

/** True if the window, measured in units of the user's text size, is narrower than `minWidth`. */
export function useIsCompact(minWidth = 300): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
