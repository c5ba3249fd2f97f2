import { useWindowDimensions } from 'react-native';

/** Narrower, a long word such as "Commercial" breaks in half of the window. */
const MIN_SIDE_BY_SIDE_WIDTH = 260;

/** The width of a window that holds as much text at the default text size as this one does. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True when the system's text size leaves no room for a picture or a button beside text. */
export function useIsTextLarge(): boolean {
  return useScaledWindowWidth() < MIN_SIDE_BY_SIDE_WIDTH;
}
