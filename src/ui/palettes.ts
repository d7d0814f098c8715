// Free of React Native, so that the PDFs can be drawn in the same colours off the UI thread.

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
