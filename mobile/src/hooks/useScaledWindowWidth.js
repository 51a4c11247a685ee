import { useWindowDimensions } from 'react-native';

/** Returns the window's width divided by the system's font scale: a measure of how much text fits. */
export function useScaledWindowWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
