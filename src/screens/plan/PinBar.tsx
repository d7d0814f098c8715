import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space, themedStyles, useWide } from '../../ui/theme';
import type { usePinEditing } from './use-pin-editing';

interface Props {
  editing: ReturnType<typeof usePinEditing>;
  onPlaceInMiddle: (doorId: string) => void;
  /** Given if the held door has a pin. */
  onRemove?: () => void;
  /** Shown while nothing is being edited. */
  children: ReactNode;
}

/** Says what a tap on the plan will do. It keeps its height, so that the plan stays still. */
export function PinBar({ editing: { active, setActive, held, hold }, onPlaceInMiddle, onRemove, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const Action = useWide() ? Button : IconButton;

  if (!held && !active)
    return (
      <Row style={styles.bar}>
        <Row grow>{children}</Row>
        <Button icon="map-marker-outline" label={t('viewer.editPins')} onPress={() => setActive(true)} />
      </Row>
    );

  return (
    <Row style={[styles.bar, styles.active]}>
      <Column grow role="status">
        <Text variant="smallStrong" colour="blue">
          {held ? t('viewer.tapToPlace', { number: held.number }) : t('viewer.editHint')}
        </Text>
      </Column>
      {held ? (
        <Row gap="xs">
          <Action
            kind="outline"
            icon="crosshairs"
            label={t('viewer.placeInMiddle')}
            onPress={() => onPlaceInMiddle(held.id)}
          />
          {onRemove && (
            <Action kind="danger" icon="map-marker-off-outline" label={t('viewer.removePin')} onPress={onRemove} />
          )}
          <IconButton icon="close" label={t('common.cancel')} onPress={() => hold(null)} />
        </Row>
      ) : (
        <Button kind="primary" icon="check" label={t('viewer.done')} onPress={() => setActive(false)} />
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ line, blueTint }) => ({
  bar: { minHeight: 66, paddingHorizontal: space.m, paddingVertical: space.xs, borderTopWidth: 1, borderColor: line },
  active: { backgroundColor: blueTint },
}));
