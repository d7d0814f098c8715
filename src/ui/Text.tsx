import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { fonts, usePalette, type Colour } from './theme';

const variants = StyleSheet.create({
  title: { fontFamily: fonts.strong, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.strong, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16, letterSpacing: 0.5, textTransform: 'uppercase' },
  figure: { fontFamily: fonts.mono, fontSize: 16, lineHeight: 22 },
  largeFigure: { fontFamily: fonts.mono, fontSize: 28, lineHeight: 34 },
});

const base = StyleSheet.create({ text: { flexShrink: 1, minWidth: 0 } });

interface Props extends TextProps {
  variant?: keyof typeof variants;
  colour?: Colour;
}

export function Text({ variant = 'body', colour = 'ink', style, ...props }: Props) {
  const palette = usePalette();
  const role = variant === 'title' || variant === 'heading' ? 'heading' : undefined;
  return (
    <NativeText
      role={role}
      maxFontSizeMultiplier={2}
      {...props}
      style={[base.text, variants[variant], { color: palette[colour] }, style]}
    />
  );
}
