import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

const light = {
  paper: '#FFFFFF',
  shade: '#F1F3F4',
  ink: '#14181D',
  muted: '#515A63',
  line: '#CDD2D7',
  blue: '#0B53C4',
  blueTint: '#E6EFFD',
  ok: '#136C35',
  okTint: '#E3F4E8',
  warning: '#855400',
  warningTint: '#FFF1CF',
  error: '#B3201A',
  errorTint: '#FDE8E6',
  scrim: 'rgba(20, 24, 29, 0.55)',
};

export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  paper: '#12161A',
  shade: '#1E242A',
  ink: '#EEF1F3',
  muted: '#A7B0B9',
  line: '#39424B',
  blue: '#8AB8FF',
  blueTint: '#15294A',
  ok: '#6FD694',
  okTint: '#14301F',
  warning: '#FFC24D',
  warningTint: '#382A0B',
  error: '#FF9189',
  errorTint: '#401B19',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };

export const space = { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export type Space = keyof typeof space;

export const CORNER = 2;
export const TARGET = 48;
export const GLOVED_TARGET = 56;
export const READING_WIDTH = 760;

export const fonts = { regular: 'PlexSans', strong: 'PlexSansSemiBold', mono: 'PlexMonoMedium' };

export function useScheme(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Builds a style sheet once for light and once for dark, and gives the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesFor: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = { light: StyleSheet.create(stylesFor(light)), dark: StyleSheet.create(stylesFor(dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

/** Whether there is room for two panes. */
export function useWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= READING_WIDTH && height >= 480;
}
