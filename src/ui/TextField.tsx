import type { Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Column } from './layout';
import { Text } from './Text';
import { CORNER, fonts, space, TARGET, themedStyles, usePalette } from './theme';

interface Props extends TextInputProps {
  label: string;
  /** Shows the label inside the empty field instead of above it, as a search field does. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** A unit, at the field's end. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hideLabel, hint, error, suffix, style, ...input }: Props) {
  const styles = useStyles();
  const { muted } = usePalette();
  return (
    <Column gap="xs">
      {!hideLabel && <Text variant="smallStrong">{label}</Text>}
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={muted}
          autoComplete="off"
          {...input}
          style={[styles.input, input.multiline && styles.multiline, Boolean(error) && styles.invalid, style]}
        />
        {Boolean(suffix) && (
          <View style={styles.suffix}>
            <Text colour="muted">{suffix}</Text>
          </View>
        )}
      </View>
      {Boolean(error ?? hint) && (
        <Text variant="small" role={error ? 'alert' : undefined} colour={error ? 'error' : 'muted'}>
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}

/** For door numbers, which a keyboard must not correct. */
export function SearchField(props: Pick<Props, 'label' | 'value' | 'onChangeText'>) {
  return <TextField hideLabel role="searchbox" autoCorrect={false} autoCapitalize="none" {...props} />;
}

interface FormFieldProps<Typed extends FieldValues, Parsed> extends Props {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPathByValue<Typed, string>;
}

/** A text field of a react-hook-form form. */
export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormFieldProps<Typed, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function MillimetreField<Typed extends FieldValues, Parsed>(props: FormFieldProps<Typed, Parsed>) {
  return <FormField inputMode="numeric" suffix="mm" selectTextOnFocus {...props} />;
}

const useStyles = themedStyles(({ ink, muted, error, paper }) => ({
  input: {
    minHeight: TARGET,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: muted,
    borderRadius: CORNER,
    backgroundColor: paper,
    color: ink,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 104, paddingVertical: space.m, textAlignVertical: 'top' },
  invalid: { borderColor: error, borderWidth: 2 },
  suffix: { position: 'absolute', top: 0, bottom: 0, right: space.m, justifyContent: 'center', pointerEvents: 'none' },
}));
