import { useWindowDimensions } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

const MIN_REGULAR_WIDTH = 340;

/** True when the screen is narrow for its text size, so that side-by-side content should stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const { theme } = useUnistyles();
  return width / (fontScale * theme.fontScale) < MIN_REGULAR_WIDTH;
}
