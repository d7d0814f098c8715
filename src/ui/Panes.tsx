import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useWide } from './theme';

/** On a tablet, `beside` (usually the plan) stands to the right of the content. A phone leaves it out. */
export function Panes({ children, beside }: { children: ReactNode; beside: ReactNode }) {
  const styles = useStyles();
  const both = useWide() && Boolean(beside);
  return (
    <View style={styles.panes}>
      <View style={both ? styles.first : styles.rest}>{children}</View>
      {both && <View style={styles.rest}>{beside}</View>}
    </View>
  );
}

const useStyles = themedStyles(({ ink }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  first: { width: '50%', maxWidth: 460, borderRightWidth: 1, borderColor: ink },
  rest: { flex: 1 },
}));
