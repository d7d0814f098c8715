import { View } from 'react-native';
import type { ChoiceProps } from './Choice';
import { Text } from './Text';
import { space, TARGET, themedStyles } from './theme';
import { Touchable } from './Touchable';

/** The sub-views of one screen. */
export function Tabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.tab, chosen && styles.chosen]}
          >
            <Text variant={chosen ? 'strong' : 'body'} colour={chosen ? 'ink' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ line, ink }) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderColor: line },
  tab: {
    flexGrow: 1,
    maxWidth: 205,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  chosen: { borderColor: ink },
}));
