import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette } from './palettes';

interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
}

export const themes = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
  brand: { scheme: 'dark', colors: palettes.brand },
} satisfies Record<string, Theme>;

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes a hook for styles that depend on the theme. Each theme's sheet is built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  const sheetFor = (theme: Theme): Styles => {
    const sheet = sheets.get(theme) ?? StyleSheet.create<Styles>(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
