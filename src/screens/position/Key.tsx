import { CORNER, GLOVED_TARGET, themedStyles } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

/** A key for a gloved finger. The keys of a row share its width. */
export function Key({ main, ...props }: TouchableProps & { main?: boolean }) {
  const styles = useStyles();
  return <Touchable {...props} style={[styles.key, main && styles.main]} />;
}

const useStyles = themedStyles(({ shade, line, ink }) => ({
  key: {
    flex: 1,
    minHeight: GLOVED_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: shade,
    borderWidth: 1,
    borderColor: line,
    borderRadius: CORNER,
  },
  main: { backgroundColor: ink, borderColor: ink },
}));
