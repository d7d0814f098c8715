import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { readTypedLength } from '../../domain/measuring/typed';
import { isInRange, MAX_MM, MIN_MM } from '../../domain/sizes/millimetres';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { CORNER, fonts, GLOVED_TARGET, space, themedStyles } from '../../ui/theme';
import { Key } from './Key';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

/** React Native for Web knows only the older name of `submitBehavior`. */
const KEEP_FOCUS_IN_BROWSERS = { blurOnSubmit: false };

interface Props {
  /** The armed field's name. */
  label: string;
  typed: string;
  onType: (typed: string) => void;
  onEnter: (valueMm: number) => void;
  /** Given where the field holds a value. */
  onClear?: () => void;
  onClose: () => void;
}

/** Large keys over a text field, so that a hardware keyboard types into it too. */
export function Keypad({ label, typed, onType, onEnter, onClear, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [refused, setRefused] = useState<string | null>(null);
  const name = t('position.keypad.field', { target: label });
  useEffect(() => input.current?.focus(), [label, typed]);

  const save = () => {
    const valueMm = readTypedLength(typed);
    const valid = valueMm !== null && isInRange(valueMm);
    setRefused(valid ? null : typed);
    if (valid) onEnter(valueMm);
  };
  const digitKey = (digit: string) => (
    <Key key={digit} onPress={() => onType(typed + digit)}>
      <Text variant="largeFigure">{digit}</Text>
    </Key>
  );

  return (
    <Column gap="xs" pad="s" style={styles.keypad}>
      <Row gap="xs">
        <Column grow>
          <Text variant="smallStrong">{name}</Text>
        </Column>
        <TextInput
          ref={input}
          aria-label={name}
          autoFocus
          autoComplete="off"
          inputMode="none"
          showSoftInputOnFocus={false}
          submitBehavior="submit"
          value={typed}
          onChangeText={onType}
          onSubmitEditing={save}
          style={styles.display}
          {...KEEP_FOCUS_IN_BROWSERS}
        />
        {onClear && <IconButton gloved icon="eraser" label={t('position.keypad.clear')} onPress={onClear} />}
        <IconButton gloved icon="chevron-down" label={t('position.keypad.close')} onPress={onClose} />
      </Row>
      {refused === typed && (
        <Text role="alert" variant="small" colour="error">
          {t('common.wholeMillimetres', { min: MIN_MM, max: MAX_MM })}
        </Text>
      )}
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits[0]} gap="xs">
          {digits.map(digitKey)}
        </Row>
      ))}
      <Row gap="xs">
        <Key aria-label={t('position.keypad.backspace')} onPress={() => onType(typed.slice(0, -1))}>
          <Icon name="backspace-outline" size={26} />
        </Key>
        {digitKey('0')}
        <Key main onPress={save}>
          <Text variant="strong" colour="paper">
            {t('common.save')}
          </Text>
        </Key>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ ink, blue }) => ({
  keypad: { borderTopWidth: 2, borderColor: ink },
  display: {
    width: 124,
    minHeight: GLOVED_TARGET,
    paddingHorizontal: space.s,
    borderWidth: 2,
    borderColor: blue,
    borderRadius: CORNER,
    color: ink,
    fontFamily: fonts.mono,
    fontSize: 28,
    textAlign: 'right',
  },
}));
