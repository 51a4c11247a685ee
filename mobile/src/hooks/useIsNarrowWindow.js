import { useScaledWindowWidth } from './useScaledWindowWidth';

const MIN_SCALED_WINDOW_WIDTH = 360;

/** Whether an icon, a text and an amount or button no longer fit side by side at this font size. */
export function useIsNarrowWindow() {
  return useScaledWindowWidth() < MIN_SCALED_WINDOW_WIDTH;
}
