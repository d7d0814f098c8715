import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './layout';
import { Text } from './Text';
import { GLOVED_TARGET, space, TARGET, themedStyles } from './theme';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, shown by `Select`. */
  detail?: string;
  /** A drawing above the label, shown by `Choice`. */
  picture?: ReactNode;
}

export interface ChoiceProps<Value> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  gloved?: boolean;
}

/** One of a few short options, all in view. For more, or longer ones, there is `Select`. */
export function Choice<Value>({ label, hideLabel, options, value, onChange, gloved }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <Column gap="xs">
      {!hideLabel && <Text variant="smallStrong">{label}</Text>}
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.option, gloved && styles.gloved, chosen && styles.chosen]}
            >
              {option.picture}
              <Text variant={chosen ? 'smallStrong' : 'small'} colour={chosen ? 'blue' : 'ink'} style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Column>
  );
}

const useStyles = themedStyles(({ muted, blue, blueTint, paper }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: 1, paddingTop: 1 },
  option: {
    flexGrow: 1,
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    marginLeft: -1,
    marginTop: -1,
    borderWidth: 1,
    borderColor: muted,
    backgroundColor: paper,
  },
  gloved: { minHeight: GLOVED_TARGET },
  chosen: { backgroundColor: blueTint, borderColor: blue, borderBottomWidth: 3, paddingBottom: 2, zIndex: 1 },
  label: { textAlign: 'center' },
}));
