import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space, usePalette, type Space } from './theme';

interface Props extends ViewProps {
  gap?: Space;
  pad?: Space;
  /** Takes the room that is left. */
  grow?: boolean;
  wrap?: boolean;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
}

export function Column({ gap = 'none', pad = 'none', grow, wrap, align, justify, style, ...props }: Props) {
  const layout = { gap: space[gap], alignItems: align, justifyContent: justify };
  return (
    <View
      {...props}
      style={[
        layout,
        pad !== 'none' && { padding: space[pad] },
        grow && { flex: 1 },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}

export function Row({ gap = 's', align = 'center', style, ...props }: Props) {
  return <Column gap={gap} align={align} {...props} style={[{ flexDirection: 'row' }, style]} />;
}

export function Rule() {
  return <View style={{ height: 1, backgroundColor: usePalette().line }} />;
}
