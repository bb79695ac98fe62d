import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { LIGHT_PALETTE, type Palette } from './themes';

/** The colors of the surrounding surface: the theme's, or the dark ones inside an inverse card. */
export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export function ThemePaletteProvider({ children }: PropsWithChildren): ReactNode {
  const { theme } = useUnistyles();
  return <PaletteContext value={theme}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return use(PaletteContext);
}
