import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { palettes, type Palette } from './palettes';

export { palettes, type Colour } from './palettes';

export const space = { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export type Space = keyof typeof space;

export const CORNER = 2;
export const TARGET = 48;
export const GLOVED_TARGET = 56;
export const READING_WIDTH = 760;

export const fonts = { regular: 'PlexSans', strong: 'PlexSansSemiBold', mono: 'PlexMonoMedium' };

/** Read once at the root: in a browser, a component that renders while the scheme changes would miss it. */
export const SchemeContext = createContext<keyof typeof palettes>('light');

export function useScheme(): keyof typeof palettes {
  return use(SchemeContext);
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Builds a style sheet once for light and once for dark, and gives the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesFor: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(stylesFor(palettes.light)),
    dark: StyleSheet.create(stylesFor(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

/** Whether there is room for two panes. */
export function useWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= READING_WIDTH && height >= 480;
}
