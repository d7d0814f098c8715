import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';
import { READING_WIDTH, space, themedStyles } from './theme';

interface Props {
  title: string;
  subtitle?: string;
  /** Buttons at the header's end. */
  actions?: ReactNode;
  /** Stays below the content: the place of the main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A header above content that keeps clear of the system's bars and the keyboard. */
export function Screen({ title, subtitle, actions, footer, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isTab = use(TabBarLayoutContext) !== undefined;
  const insets = { paddingTop: top, paddingBottom: isTab ? 0 : bottom, paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Column grow role="main" style={insets}>
        <Row gap="xs" style={[styles.header, isTab && styles.tabHeader]}>
          {!isTab && <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />}
          <Column grow>
            <Text variant="title" numberOfLines={2}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="small" colour="muted" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </Column>
          {actions}
        </Row>
        <Column grow>{children}</Column>
        {Boolean(footer) && <Footer>{footer}</Footer>}
      </Column>
    </KeyboardAvoidingView>
  );
}

export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <Row wrap style={styles.reading}>
        {children}
      </Row>
    </View>
  );
}

/** A screen's scrolling content: sections one below another, no wider than reads well. */
export function Page({ contentContainerStyle, ...props }: ScrollViewProps) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.reading, styles.page, contentContainerStyle]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ paper, ink, line }) => ({
  screen: { flex: 1, backgroundColor: paper },
  header: { minHeight: 62, padding: space.xs, paddingRight: space.s, borderBottomWidth: 2, borderColor: ink },
  tabHeader: { paddingLeft: space.l },
  footer: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderTopWidth: 1,
    borderColor: line,
    backgroundColor: paper,
  },
  reading: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  page: { padding: space.l, gap: space.l },
}));
