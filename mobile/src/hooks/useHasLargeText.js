import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WINDOW_WIDTH = 240;

/** Whether the system's font size is so large for this window that a row's text needs all of it. */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WINDOW_WIDTH;
}
