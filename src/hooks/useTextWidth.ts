import { useWindowDimensions } from 'react-native';
import { useDevice } from './useRuntime';

/** Below this text width, side-by-side text no longer fits and layouts stack it instead. */
const MIN_SIDE_BY_SIDE_WIDTH = 290;

/** The window width in units of default-sized text: 320 points at 200% text size give 160. */
export function useTextWidth(): number {
  const { width } = useWindowDimensions();
  return width / useDevice().display.getFontScale();
}

export function useIsLargeText(): boolean {
  return useTextWidth() < MIN_SIDE_BY_SIDE_WIDTH;
}
