import { useScaledWindowWidth } from './useScaledWindowWidth';

const MIN_SCALED_WINDOW_WIDTH = 240;

/** Whether the system's font size is so large for this window that a row's text needs all of it. */
export function useHasLargeText() {
  return useScaledWindowWidth() < MIN_SCALED_WINDOW_WIDTH;
}
