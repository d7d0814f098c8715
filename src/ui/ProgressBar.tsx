import { View } from 'react-native';
import { themedStyles } from './theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ ink }) => ({
  track: { height: 8, borderWidth: 1, borderColor: ink },
  done: { height: '100%', backgroundColor: ink },
}));
