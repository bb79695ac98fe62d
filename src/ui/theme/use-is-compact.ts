import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { TypographyContext } from './typography-context';

const MIN_REGULAR_WIDTH = 340;

/** True when the screen is narrow for its text size, so that side-by-side content should stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const theme = use(TypographyContext);
  return width / (fontScale * theme.fontScale) < MIN_REGULAR_WIDTH;
}
