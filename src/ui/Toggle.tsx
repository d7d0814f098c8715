import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { GLOVED_TARGET, space, TARGET } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  gloved?: boolean;
}

/** A check box whose whole row can be pressed. */
export function Toggle({ label, detail, value, onChange, disabled, gloved }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, gloved && styles.gloved]}
    >
      <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} size={26} />
      <Column style={styles.words}>
        <Text>{label}</Text>
        {Boolean(detail) && (
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.s },
  gloved: { minHeight: GLOVED_TARGET },
  words: { flexShrink: 1 },
});
