import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { zoomedBy } from '../../../domain/viewer/camera';
import { IconButton } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { space } from '../../../ui/theme';
import { FIT, ZOOM_STEP, type Viewport } from './use-viewport';

/** They lie in their parent's lower right corner. */
export function ZoomButtons({ viewport: { settled, frame, glideTo } }: { viewport: Viewport }) {
  const { t } = useTranslation();
  const zoom = (factor: number) => () => glideTo(zoomedBy(settled, frame, factor));
  if (frame.width === 0) return null;
  return (
    <Row gap="xs" style={styles.corner}>
      <IconButton
        kind="outline"
        icon="fit-to-screen-outline"
        label={t('viewer.wholePage')}
        onPress={() => glideTo(FIT)}
      />
      <IconButton kind="outline" icon="minus" label={t('viewer.zoomOut')} onPress={zoom(1 / ZOOM_STEP)} />
      <IconButton kind="outline" icon="plus" label={t('viewer.zoomIn')} onPress={zoom(ZOOM_STEP)} />
    </Row>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', right: space.s, bottom: space.s } });
