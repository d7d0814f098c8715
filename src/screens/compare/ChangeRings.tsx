import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import type { DoorChange } from '../../domain/plans/versions/compare';
import type { SheetPair } from '../../domain/plans/versions/pair-sheets';
import { dpPerPt, type PagePoint } from '../../domain/viewer/camera';
import { pointsOfChange } from '../../domain/viewer/change-marks';
import { CORNER, fonts, palettes } from '../../ui/theme';
import { AtPoint, OnSheet } from '../plan/stage/OnSheet';
import type { Viewport } from '../plan/stage/use-viewport';
import { CHANGE_LOOKS } from './change-looks';

const RING_RADIUS_PT = 36;
const SMALLEST_RADIUS_DP = 9;
/** iOS keeps each ring as a bitmap of its full size. */
const LARGEST_RADIUS_DP = 72;
const CAPTION_DP = 260;

/** When a whole floor was renumbered, only the changes nearest to the middle of the view are ringed. */
const MOST_RINGS = 150;

interface Props {
  viewport: Viewport;
  pair: SheetPair;
  changes: DoorChange[];
  chosen?: DoorChange;
  /** Beside the other version, only one end of a change is shown. */
  only?: 'was' | 'is';
}

/** A ring where each changed door is, and a dashed one where it was. */
export const ChangeRings = memo(function ChangeRings({ viewport, pair, changes, chosen, only }: Props) {
  const { t } = useTranslation();
  const { frame, settled } = viewport;
  const radius = Math.min(LARGEST_RADIUS_DP, Math.max(SMALLEST_RADIUS_DP, RING_RADIUS_PT * dpPerPt(settled, frame)));
  const circle = { left: -radius, top: -radius, width: 2 * radius, height: 2 * radius, borderRadius: radius };
  const offCentre = ({ x, y }: PagePoint) => Math.hypot(x - settled.x, y - settled.y);
  const rings = changes
    .flatMap((change) => {
      const points = pointsOfChange(pair, change);
      return (only ? [only] : (['was', 'is'] as const)).flatMap((end) => {
        const named = change === chosen && (end === 'is' || only !== undefined || !points.is);
        return points[end] ? { ...points[end], change, end, named } : [];
      });
    })
    .sort((a, b) => offCentre(a) - offCentre(b))
    .slice(0, MOST_RINGS);

  return (
    <OnSheet viewport={viewport}>
      {rings.map(({ x, y, change: { kind, number }, end, named }) => {
        const colour = palettes.light[CHANGE_LOOKS[kind].tone];
        return (
          <AtPoint
            key={`${end} ${kind} ${number}`}
            xPt={x * frame.widthPt}
            yPt={y * frame.heightPt}
            layer={Number(named)}
          >
            <View style={[styles.ring, circle, { borderColor: colour }, end === 'was' && styles.dashed]} />
            {named && (
              <View style={[styles.caption, { top: -radius - 28 }]}>
                <Text allowFontScaling={false} numberOfLines={1} style={[styles.name, { backgroundColor: colour }]}>
                  {number} · {t(`compare.kind.${kind}`)}
                </Text>
              </View>
            )}
          </AtPoint>
        );
      })}
    </OnSheet>
  );
});

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderWidth: 2, overflow: 'hidden' },
  dashed: { borderStyle: 'dashed' },
  caption: { position: 'absolute', left: -CAPTION_DP / 2, width: CAPTION_DP, alignItems: 'center' },
  name: {
    paddingHorizontal: 6,
    borderRadius: CORNER,
    fontFamily: fonts.mono,
    fontSize: 13,
    lineHeight: 24,
    color: palettes.light.paper,
  },
});
