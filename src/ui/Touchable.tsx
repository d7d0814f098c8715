import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it shows that it is pressed, and answers to Enter and Space. */
export function Touchable({ role = 'button', style, children, onPress, disabled, ...props }: TouchableProps) {
  // Browsers press only buttons with Space.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={[style, disabled && styles.disabled]}
      {...(Platform.OS === 'web' && { onKeyDown })}
      {...props}
    >
      {({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => (
        <>
          {children}
          {(pressed || hovered) && <View style={[styles.veil, pressed && styles.pressed]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  veil: { ...StyleSheet.absoluteFill, pointerEvents: 'none', backgroundColor: 'rgba(128, 136, 144, 0.1)' },
  pressed: { backgroundColor: 'rgba(128, 136, 144, 0.32)' },
  disabled: { opacity: 0.4 },
});
