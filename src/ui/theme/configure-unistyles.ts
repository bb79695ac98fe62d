import { StyleSheet } from 'react-native-unistyles';
import { createTheme, DARK_PALETTE, LIGHT_PALETTE, type Theme } from './themes';

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

StyleSheet.configure({
  themes: { light: createTheme(LIGHT_PALETTE), dark: createTheme(DARK_PALETTE) },
  settings: { adaptiveThemes: true },
});
