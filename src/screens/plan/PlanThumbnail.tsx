import { Image, StyleSheet, View } from 'react-native';
import type { Plan } from '../../domain/plans/plan';
import { Icon } from '../../ui/Icon';
import { palettes, themedStyles } from '../../ui/theme';
import { useOverview } from './use-overview';

/** A plan's first page, small. It is decoration: whatever holds it names the plan. */
export function PlanThumbnail({ orderId, plan, width = 96 }: { orderId: string; plan: Plan; width?: number }) {
  const styles = useStyles();
  const { data: overview } = useOverview(orderId, plan, 1);
  return (
    <View aria-hidden style={[styles.frame, { width, height: Math.round(width / Math.SQRT2) }]}>
      {overview ? (
        <Image source={{ uri: overview.uri }} resizeMode="contain" resizeMethod="resize" style={styles.sheet} />
      ) : (
        <Icon name="floor-plan" colour="muted" />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ line, shade }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderColor: line, backgroundColor: shade },
  sheet: { ...StyleSheet.absoluteFill, backgroundColor: palettes.light.paper },
}));
