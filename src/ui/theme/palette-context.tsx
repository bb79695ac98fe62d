import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { LIGHT_PALETTE, type Palette } from './themes';
import { TypographyContext } from './typography-context';

/** The colors of the surrounding surface: the theme's, or the dark ones inside an inverse card. */
export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

/** Subscribes to the theme once, for every text and control below it. */
export function ThemePaletteProvider({ children }: PropsWithChildren): ReactNode {
  const { theme } = useUnistyles();
  const { fontScale, typography } = theme;
  const textTheme = useMemo(
    () => ({ fontScale, typography: StyleSheet.create(typography) }),
    [fontScale, typography],
  );
  return (
    <PaletteContext value={theme}>
      <TypographyContext value={textTheme}>{children}</TypographyContext>
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return use(PaletteContext);
}
