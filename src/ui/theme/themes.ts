import {
  DARK_COLORS,
  DARK_TONES,
  LIGHT_COLORS,
  LIGHT_TONES,
  type Colors,
  type ToneColors,
} from './colors';
import { createTypography } from './typography';

export interface Palette {
  isDark: boolean;
  colors: Colors;
  tones: ToneColors;
}

export interface Theme extends Palette {
  /** Multiplies text sizes on top of the system's own scaling. It is 1 on a phone. */
  fontScale: number;
  typography: ReturnType<typeof createTypography>;
}

export const LIGHT_PALETTE: Palette = { isDark: false, colors: LIGHT_COLORS, tones: LIGHT_TONES };
export const DARK_PALETTE: Palette = { isDark: true, colors: DARK_COLORS, tones: DARK_TONES };

export function createTheme(palette: Palette, fontScale = 1): Theme {
  return { ...palette, fontScale, typography: createTypography(fontScale) };
}
