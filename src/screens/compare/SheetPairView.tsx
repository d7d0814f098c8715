import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../domain/plans/plan';
import type { DoorChange } from '../../domain/plans/versions/compare';
import type { SheetPair } from '../../domain/plans/versions/pair-sheets';
import { pointsOfChange } from '../../domain/viewer/change-marks';
import { Column, Row } from '../../ui/layout';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { palettes, space, TARGET, themedStyles } from '../../ui/theme';
import { OnSheet } from '../plan/stage/OnSheet';
import { SheetImage, SheetStatus } from '../plan/stage/SheetImage';
import { Stage } from '../plan/stage/Stage';
import { useSheetImages } from '../plan/stage/use-sheet-images';
import { useViewport } from '../plan/stage/use-viewport';
import { ZoomButtons } from '../plan/stage/ZoomButtons';
import { TINTS } from './change-looks';
import { ChangeRings } from './ChangeRings';

export const ARRANGEMENTS = ['overlay', 'sideBySide'] as const;
export type Arrangement = (typeof ARRANGEMENTS)[number];

/** Each tap on a change is a new visit, and brings the view back to it. */
export interface Visit {
  change: DoorChange;
}

interface Props {
  orderId: string;
  pair: SheetPair;
  oldPlan: Plan;
  newPlan: Plan;
  changes: DoorChange[];
  visit?: Visit;
  arrangement: Arrangement;
}

/** The old sheet, aligned with the new one, over or beside it. One camera serves both. */
export function SheetPairView({ orderId, pair, oldPlan, newPlan, changes, visit, arrangement }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [newPercent, setNewPercent] = useState(50);
  const points = visit && pointsOfChange(pair, visit.change);
  const visited = points?.is ?? points?.was;
  const viewport = useViewport(pair.after, visited ? { ...visited, key: visit } : undefined);
  const over = useMemo(() => ({ ...pair.after, alignment: pair.alignment }), [pair]);
  const plans = { old: oldPlan, new: newPlan };
  const images = {
    old: useSheetImages(orderId, { plan: oldPlan, page: pair.before.page }, viewport, { tint: TINTS.old, over }),
    new: useSheetImages(orderId, { plan: newPlan, page: pair.after.page }, viewport, { tint: TINTS.new }),
  };

  const drawing = (age: keyof typeof plans) => (
    <OnSheet viewport={viewport}>
      <SheetImage
        label={t('viewer.drawing', { floor: plans[age].floorLabel, version: plans[age].versionLabel })}
        page={pair.after}
        images={images[age]}
      />
    </OnSheet>
  );
  const rings = (only?: 'was' | 'is') => <ChangeRings chosen={visit?.change} {...{ viewport, pair, changes, only }} />;
  const legend = (age: keyof typeof plans) => (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: `rgb(${TINTS[age].join()})` }]} />
      <Text variant="smallStrong" numberOfLines={1}>
        {t(`compare.${age}`)}
      </Text>
    </Row>
  );

  return (
    <>
      <Row grow gap="none" align="stretch">
        {arrangement === 'overlay' ? (
          <Stage label={t('compare.overlay')} viewport={viewport}>
            <OnSheet viewport={viewport}>
              <View style={styles.paper} />
            </OnSheet>
            <View
              needsOffscreenAlphaCompositing
              style={[styles.layer, { opacity: Math.min(1, (100 - newPercent) / 50) }]}
            >
              {drawing('old')}
            </View>
            <View
              needsOffscreenAlphaCompositing
              style={[styles.layer, styles.overprint, { opacity: Math.min(1, newPercent / 50) }]}
            >
              {drawing('new')}
            </View>
            {rings()}
          </Stage>
        ) : (
          <>
            <Stage key="old" label={t('compare.oldVersion')} viewport={viewport}>
              {drawing('old')}
              {rings('was')}
            </Stage>
            <View style={styles.divider} />
            <Stage label={t('compare.newVersion')} viewport={viewport}>
              {drawing('new')}
              {rings('is')}
            </Stage>
          </>
        )}
        <SheetStatus sheets={Object.values(images)} />
        <ZoomButtons viewport={viewport} />
      </Row>
      <Row gap="none" justify="space-around" style={styles.bar}>
        {legend('old')}
        {arrangement === 'overlay' && (
          <Column grow>
            <Slider
              label={t('compare.opacity')}
              lessLabel={t('compare.towardsOld')}
              moreLabel={t('compare.towardsNew')}
              percent={newPercent}
              onChange={setNewPercent}
            />
          </Column>
        )}
        {legend('new')}
      </Row>
    </>
  );
}

const useStyles = themedStyles(({ line }) => ({
  paper: { flex: 1, backgroundColor: palettes.light.paper },
  layer: StyleSheet.absoluteFill,
  overprint: { mixBlendMode: 'multiply' },
  divider: { width: 2, backgroundColor: palettes.light.muted },
  bar: { minHeight: TARGET + 1, paddingHorizontal: space.m, borderTopWidth: 1, borderColor: line },
  swatch: { width: 14, height: 14 },
}));
