import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { errorCodeOf } from '../../../domain/errors';
import type { PageSize } from '../../../domain/plans/plan';
import { overviewWidthPx } from '../../../domain/viewer/page';
import { Button } from '../../../ui/Button';
import { Loading } from '../../../ui/EmptyState';
import { Notice } from '../../../ui/Notice';
import { space } from '../../../ui/theme';
import { Patch } from './OnSheet';
import type { SheetImages } from './use-sheet-images';

// Left alone, Android fades a picture in and halves one that is larger than it likes.
const AT_ONCE = {
  resizeMode: 'stretch',
  resizeMethod: 'none',
  fadeDuration: 0,
  style: StyleSheet.absoluteFill,
} as const;

/** The drawing itself, for `OnSheet`. */
export function SheetImage({ label, page, images }: { label: string; page: PageSize; images: SheetImages }) {
  const { overviewUri, sharp } = images;
  const width = overviewWidthPx(page);
  const scale = width / page.widthPt;
  // The last sharp picture stays under the next until that one has been decoded.
  const [decoded, setDecoded] = useState<typeof sharp>();
  if (decoded && !sharp) setDecoded(undefined);
  const patches = sharp ? [...new Set([decoded ?? sharp, sharp])] : [];
  return (
    <>
      <Patch box={{ left: 0, top: 0, width, height: page.heightPt * scale }} scale={scale}>
        {overviewUri !== undefined && <Image aria-label={label} source={{ uri: overviewUri }} {...AT_ONCE} />}
      </Patch>
      {patches.map((patch) => (
        <Patch key={JSON.stringify(patch.wanted)} box={patch.wanted.box} scale={patch.wanted.scale}>
          <Image source={{ uri: patch.uri }} onLoad={() => setDecoded(patch)} {...AT_ONCE} />
        </Patch>
      ))}
    </>
  );
}

/** Lies over a stage while its sheets are being drawn, or when they cannot be. The pins work all the same. */
export function SheetStatus({ sheets }: { sheets: SheetImages[] }) {
  const { t } = useTranslation();
  const failed = sheets.filter(({ error }) => error);
  if (failed[0])
    return (
      <View style={styles.notice}>
        <Notice tone="error" title={t('viewer.cannotDraw')} message={t(`errors.${errorCodeOf(failed[0].error)}`)}>
          <Button icon="refresh" label={t('common.tryAgain')} onPress={() => failed.forEach(({ retry }) => retry())} />
        </Notice>
      </View>
    );
  return (
    sheets.some(({ overviewUri }) => !overviewUri) && (
      <View style={styles.loading}>
        <Loading />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', left: space.s, right: space.s, top: space.s },
  loading: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
