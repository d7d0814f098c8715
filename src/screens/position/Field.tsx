import type { Level } from '../../domain/measuring/deviation';
import { useWording } from '../../hooks/settings';
import { Row } from '../../ui/layout';
import { StatusMark } from '../../ui/StatusMark';
import { Text } from '../../ui/Text';
import { CORNER, GLOVED_TARGET, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  name: string;
  caption?: string;
  valueMm: number | undefined;
  level?: Level;
  /** Where the value came from, or what to do to get one. */
  note?: string;
  sum?: string;
  armed: boolean;
  onPress: () => void;
}

/** One measured value. Of a door's fields at most one is armed, and the next reading goes there. */
export function Field({ name, caption, valueMm, level = 'ok', note, sum, armed, onPress }: Props) {
  const { t, figure, length, unit } = useWording();
  const styles = useStyles();
  const empty = valueMm === undefined;
  const label = empty
    ? `${name}: ${t('position.empty')}`
    : [`${name}: ${length(valueMm)}`, note].filter(Boolean).join(', ');
  return (
    <Touchable
      role="radio"
      aria-checked={armed}
      aria-label={label}
      onPress={onPress}
      style={[styles.field, armed && styles.armed]}
    >
      {caption !== undefined && (
        <Text variant="caption" colour={armed ? 'blue' : 'muted'}>
          {caption}
        </Text>
      )}
      <Row wrap gap="none" justify="space-between">
        <Row gap="none">
          <Text
            variant={caption && unit === 'feetInches' ? 'figure' : 'largeFigure'}
            colour={empty ? 'muted' : level === 'ok' ? 'ink' : level}
          >
            {empty ? '–' : figure(valueMm)}
          </Text>
          {level !== 'ok' && <StatusMark status={level} size={22} />}
        </Row>
        <Text variant="small" colour={armed ? 'blue' : 'muted'} style={caption !== undefined && styles.ownLine}>
          {note}
        </Text>
      </Row>
      {sum !== undefined && (
        <Text variant="smallStrong" colour="blue">
          {sum}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ muted, blue, blueTint }) => ({
  field: {
    flex: 1,
    minHeight: GLOVED_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: muted,
    borderRadius: CORNER,
  },
  armed: {
    borderWidth: 3,
    paddingHorizontal: space.s - 2,
    paddingVertical: space.xs - 2,
    borderColor: blue,
    backgroundColor: blueTint,
  },
  ownLine: { width: '100%', minHeight: 19 },
}));
