import Glyph from '@expo/vector-icons/MaterialCommunityIcons';
import { usePalette, type Colour } from './theme';

export type IconName = keyof typeof Glyph.glyphMap;

/** Decoration: whatever holds an icon carries the name. */
export function Icon({ name, colour = 'ink', size = 22 }: { name: IconName; colour?: Colour; size?: number }) {
  return <Glyph aria-hidden name={name} size={size} color={usePalette()[colour]} />;
}
