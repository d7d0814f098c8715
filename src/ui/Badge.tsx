import { View } from 'react-native';
import type { Tone } from './Notice';
import { Text } from './Text';
import { CORNER, usePalette } from './theme';

/** A word or two of state. */
export function Badge({ label, tone }: { label: string; tone?: Tone }) {
  const backgroundColor = usePalette()[tone ? (`${tone}Tint` as const) : 'shade'];
  return (
    <View style={{ backgroundColor, borderRadius: CORNER, paddingHorizontal: 6, paddingVertical: 2, flexShrink: 1 }}>
      <Text variant="smallStrong" colour={tone ?? 'muted'}>
        {label}
      </Text>
    </View>
  );
}
