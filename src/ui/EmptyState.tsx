import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import { Column } from './layout';
import { Text } from './Text';
import { space, usePalette } from './theme';

/** A door opening in plan, with its dimension line. */
function DoorDrawing() {
  const { ink, blue, muted } = usePalette();
  return (
    <Svg aria-hidden width={200} height={130} viewBox="0 0 200 130" fill="none">
      <Path d="M4 84h56v14H4zM140 84h56v14h-56z" fill={ink} />
      <Path d="M62 84V6" stroke={ink} strokeWidth={4} />
      <Path d="M64 7a77 77 0 0 1 76 77" stroke={muted} strokeDasharray="5 4" />
      <Path d="M50 118h100M60 106v20M140 106v20M55 123l10 -10M135 123l10 -10" stroke={blue} strokeWidth={1.5} />
    </Svg>
  );
}

/** Says that there is nothing yet and what to do next. The children are the buttons for that. */
export function EmptyState({ title, message, children }: { title: string; message: string; children?: ReactNode }) {
  return (
    <ScrollView contentContainerStyle={styles.centre}>
      <Column gap="s" align="center" style={styles.narrow}>
        <DoorDrawing />
        <Text variant="heading" style={[styles.words, styles.title]}>
          {title}
        </Text>
        <Text colour="muted" style={styles.words}>
          {message}
        </Text>
      </Column>
      <Column gap="s" style={styles.narrow}>
        {children}
      </Column>
    </ScrollView>
  );
}

export function Loading() {
  const { t } = useTranslation();
  return (
    <Column style={styles.centre}>
      <ActivityIndicator aria-label={t('common.loading')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl, padding: space.xl },
  narrow: { width: '100%', maxWidth: 360 },
  words: { textAlign: 'center' },
  title: { marginTop: space.m },
});
