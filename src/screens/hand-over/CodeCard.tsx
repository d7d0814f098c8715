import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { errorCodeOf } from '../../domain/errors';
import { useWording } from '../../hooks/settings';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { CORNER, themedStyles } from '../../ui/theme';
import { useToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';

export function CodeCard({ name, code, expiresAt }: { name: string; code: string; expiresAt: number }) {
  const { t, moment } = useWording();
  const styles = useStyles();
  const toast = useToast();
  const copy = useAction(async (text: string) => {
    if (await setStringAsync(text)) toast(t('handover.copied'));
  });
  const share = () => {
    const message = t('handover.shareText', { name, code, moment: moment(expiresAt) });
    // Most desktop browsers have no share sheet.
    Share.share({ message }).catch((error: unknown) => {
      if (errorCodeOf(error) !== 'cancelled') copy(message);
    });
  };
  return (
    <Column gap="m">
      <Column role="status" aria-label={t('handover.code')} align="center" gap="xs" pad="l" style={styles.frame}>
        <Text selectable variant="largeFigure" maxFontSizeMultiplier={1.2} style={styles.code}>
          {code}
        </Text>
        <Text colour="muted">{t('handover.validUntil', { moment: moment(expiresAt) })}</Text>
      </Column>
      <Row wrap>
        <Button grow icon="content-copy" label={t('handover.copy')} onPress={() => copy(code)} />
        <Button grow icon="share-variant-outline" label={t('handover.share')} onPress={share} />
      </Row>
      <Text variant="small" colour="muted">
        {t('handover.codeHint')}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles(({ ink }) => ({
  frame: { borderWidth: 2, borderColor: ink, borderRadius: CORNER },
  code: { fontSize: 48, lineHeight: 60, letterSpacing: 6 },
}));
