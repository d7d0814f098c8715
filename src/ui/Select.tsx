import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChoiceProps } from './Choice';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Column } from './layout';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { CORNER, GLOVED_TARGET, space, TARGET, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface Props<Value> extends ChoiceProps<Value> {
  /** It shares a row with other controls. */
  compact?: boolean;
}

/** A button named "label: value" that opens its options in a dialog. */
export function Select<Value>({ label, hideLabel, options, value, onChange, gloved, compact }: Props<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? t('common.choose');
  return (
    <Column gap="xs" style={[styles.select, compact && styles.compact]}>
      {!hideLabel && <Text variant="smallStrong">{label}</Text>}
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[styles.field, gloved && styles.gloved]}
      >
        <Text numberOfLines={1}>{shown}</Text>
        <Icon name="chevron-down" />
      </Touchable>
      {open && (
        <Dialog title={label} rows onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option, index) => (
              <ListRow
                key={index}
                role="radio"
                aria-label={option.label}
                aria-checked={option.value === value}
                leading={<Icon name={option.value === value ? 'radiobox-marked' : 'radiobox-blank'} />}
                title={option.label}
                detail={option.detail}
                onPress={() => {
                  setOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ muted, paper }) => ({
  select: { flexShrink: 1 },
  compact: { maxWidth: '40%' },
  field: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingLeft: space.m,
    paddingRight: space.s,
    borderWidth: 1,
    borderColor: muted,
    borderRadius: CORNER,
    backgroundColor: paper,
  },
  gloved: { minHeight: GLOVED_TARGET },
}));
