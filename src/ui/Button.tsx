import { ActivityIndicator } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { CORNER, GLOVED_TARGET, space, TARGET, themedStyles, usePalette, type Colour } from './theme';
import { Touchable } from './Touchable';

const LABEL_COLOURS = { primary: 'paper', outline: 'ink', quiet: 'ink', danger: 'error' } satisfies Record<
  string,
  Colour
>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** One `primary` on a screen. */
  kind?: keyof typeof LABEL_COLOURS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** For the measuring screen. */
  gloved?: boolean;
  grow?: boolean;
  /** A fuller name for screen readers, where a list repeats the label. It starts with the label. */
  name?: string;
}

export function Button({
  label,
  onPress,
  kind = 'outline',
  icon,
  disabled = false,
  busy = false,
  gloved,
  grow,
  name,
}: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const colour = LABEL_COLOURS[kind];
  return (
    <Touchable
      aria-label={name}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles.labelled, styles[kind], gloved && styles.gloved, grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={palette[colour]} />
      ) : (
        icon && <Icon name={icon} colour={colour} size={20} />
      )}
      <Text variant="strong" colour={colour} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'kind' | 'disabled' | 'gloved'> & { icon: IconName };

export function IconButton({ label, icon, kind = 'quiet', gloved, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[kind], gloved && styles.gloved]} {...props}>
      <Icon name={icon} size={24} colour={LABEL_COLOURS[kind]} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ ink, paper, error }) => ({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER,
    borderWidth: 1,
  },
  labelled: { gap: space.s, paddingHorizontal: 14, paddingVertical: space.xs, flexShrink: 1 },
  label: { textAlign: 'center' },
  gloved: { minHeight: GLOVED_TARGET, minWidth: GLOVED_TARGET },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: ink, borderColor: ink },
  outline: { backgroundColor: paper, borderColor: ink },
  quiet: { borderColor: 'transparent' },
  danger: { backgroundColor: paper, borderColor: error },
}));
