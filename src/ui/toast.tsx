import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { CORNER, space, TARGET, themedStyles } from './theme';

const SHOWN_MS = 4000;

/** Clear of a screen's footer, where the next tap goes. */
const LIFT = 84;

/** A failure stays until it is closed: the technician may have been looking at the door. */
type Toast = (message: string, kind?: 'news' | 'failure') => void;

const ToastContext = createContext<Toast>(() => undefined);

export function useToast(): Toast {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [shown, setShown] = useState<{ message: string; failure: boolean } | null>(null);
  const toast = useCallback<Toast>((message, kind) => {
    AccessibilityInfo.announceForAccessibility(message);
    setShown({ message, failure: kind === 'failure' });
  }, []);

  useEffect(() => {
    if (!shown || shown.failure) return;
    const timer = setTimeout(() => setShown(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <ToastContext value={toast}>
      {children}
      {shown && (
        <View style={[styles.place, !shown.failure && styles.untouchable, { bottom: bottom + LIFT }]}>
          <Row style={styles.toast}>
            <Icon name={shown.failure ? 'alert-circle' : 'information-outline'} colour="paper" />
            <Text role="alert" colour="paper" style={styles.message}>
              {shown.message}
            </Text>
            {shown.failure && (
              <IconButton kind="primary" icon="close" label={t('common.closeMessage')} onPress={() => setShown(null)} />
            )}
          </Row>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = themedStyles(({ ink, paper }) => ({
  place: { position: 'absolute', left: space.m, right: space.m, alignItems: 'center', pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  toast: {
    maxWidth: 520,
    minHeight: TARGET,
    paddingLeft: space.m,
    backgroundColor: ink,
    borderRadius: CORNER,
    borderWidth: 1,
    borderColor: paper,
  },
  message: { paddingVertical: space.s, paddingRight: space.m },
}));
