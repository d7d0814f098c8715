import type { KeyboardEvent, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { IconButton } from './Button';
import { Layer, useDialogLayer } from './layers';
import { Column, Row } from './layout';
import { Text } from './Text';
import { CORNER, space, themedStyles } from './theme';

const WIDEST = 480;

interface Props {
  title: string;
  onClose: () => void;
  /** Its buttons, the main one last. A dialog with buttons is not closed by a tap beside it. */
  actions?: ReactNode;
  /** The children are rows that reach its edges. */
  rows?: boolean;
  children?: ReactNode;
}

// Paper's dialogs take no focus in a browser.
function takeFocus(view: View | null): void {
  if (Platform.OS !== 'web') return;
  const element = view as unknown as HTMLElement | null;
  if (element && !element.contains(document.activeElement)) element.focus();
}

/**
 * Open for as long as it is mounted. Its children render at the app's root, away from their
 * screen's route, so a text field in it keeps its own state (`FormField` does).
 */
export function Dialog({ title, onClose, actions, rows, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  // On iOS Paper would give `width` and `maxWidth` to different views, which leaves the dialog off centre.
  const width = Math.min(WIDEST, useWindowDimensions().width - 2 * space.m);
  const layer = useDialogLayer();
  const onKeyUp = ({ key }: KeyboardEvent) => {
    if (key === 'Escape') onClose();
  };
  return (
    <Portal>
      <Layer id={layer}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Column grow>
            <Modal
              visible
              dismissable={!actions}
              dismissableBackButton
              onDismiss={onClose}
              overlayAccessibilityLabel={t('common.dismiss')}
              style={styles.margin}
              contentContainerStyle={[styles.place, { width }]}
            >
              <View
                ref={takeFocus}
                role="dialog"
                aria-modal
                aria-label={title}
                tabIndex={-1}
                {...{ onKeyUp }}
                style={styles.sheet}
              >
                <Row justify="space-between" style={styles.header}>
                  <Text variant="heading">{title}</Text>
                  {!actions && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
                </Row>
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={!rows && styles.content}>
                  {children}
                </ScrollView>
                {Boolean(actions) && (
                  <Row wrap justify="flex-end" pad="m" style={styles.actions}>
                    {actions}
                  </Row>
                )}
              </View>
            </Modal>
          </Column>
        </KeyboardAvoidingView>
      </Layer>
    </Portal>
  );
}

const useStyles = themedStyles(({ paper, ink, line }) => ({
  fill: { flex: 1 },
  margin: { padding: space.m },
  place: { maxHeight: '100%', alignSelf: 'center' },
  sheet: {
    flexShrink: 1,
    maxHeight: '100%',
    backgroundColor: paper,
    borderWidth: 1,
    borderColor: ink,
    borderRadius: CORNER,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  header: { minHeight: 56, padding: space.xs, paddingLeft: space.l, borderBottomWidth: 2, borderColor: ink },
  content: { padding: space.l, gap: space.m },
  actions: { borderTopWidth: 1, borderColor: line },
}));
