import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { errorCodeOf } from '../../domain/errors';
import type { Spot } from '../../domain/plans/pin';
import type { Plan } from '../../domain/plans/plan';
import { pageSizeOf } from '../../domain/viewer/page';
import { ROUTE_COLOUR } from '../../ui/status-colours';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { usePicture } from './use-picture';

/** The smallest tags can be read, and the door beside one is in view. */
const DP_PER_PT = 1.5;
const MARKER = 72;

interface Props {
  orderId: string;
  plan: Plan;
  spot: Spot;
  height?: number;
}

/** The plan around a spot, which is highlighted. It fills its parent's width. */
export function PlanCrop({ orderId, plan, spot: { page, x, y }, height = 168 }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { file } = plan;
  const { widthPt, heightPt } = pageSizeOf(plan, page);
  const wanted = useMemo(() => {
    if (width === 0) return null;
    const size = { width: width / DP_PER_PT / widthPt, height: height / DP_PER_PT / heightPt };
    const region = { x: x - size.width / 2, y: y - size.height / 2, ...size };
    return { orderId, file, page, region, widthPx: PixelRatio.getPixelSizeForLayoutSize(width) };
  }, [orderId, file, page, x, y, width, height, widthPt, heightPt]);
  const { drawn, error } = usePicture(wanted);

  return (
    <View style={[styles.crop, { height }]} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {drawn?.wanted === wanted && (
        <>
          <Image aria-label={t('viewer.crop')} source={{ uri: drawn.uri }} style={StyleSheet.absoluteFill} />
          <View style={styles.marker} />
        </>
      )}
      {error !== undefined && (
        <Text variant="small" colour="muted" style={styles.failure}>
          {t(`errors.${errorCodeOf(error)}`)}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ shade }) => ({
  crop: { width: '100%', alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: shade },
  marker: {
    width: MARKER,
    height: MARKER,
    borderRadius: MARKER / 2,
    // A ring would strike through the size that stands beside the tag.
    backgroundColor: ROUTE_COLOUR,
    opacity: 0.16,
  },
  failure: { padding: space.m, textAlign: 'center' },
}));
