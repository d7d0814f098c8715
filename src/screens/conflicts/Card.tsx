import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { CORNER, space, themedStyles } from '../../ui/theme';

interface Props {
  subject: string;
  label: string;
  action?: ReactNode;
  children: ReactNode;
}

/** One question: what it is about, above its options. */
export function Card({ subject, label, action, children }: Props) {
  const styles = useStyles();
  return (
    <Column role="group" aria-label={`${subject}, ${label}`} style={styles.card}>
      <Row style={styles.head}>
        <Column grow>
          <Text variant="heading">{subject}</Text>
          <Text colour="muted">{label}</Text>
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}

export function CardOption({ children }: { children: ReactNode }) {
  return (
    <Column gap="s" pad="m" style={useStyles().option}>
      {children}
    </Column>
  );
}

const useStyles = themedStyles(({ ink, line, shade }) => ({
  card: { marginTop: space.l, borderWidth: 1, borderColor: ink, borderRadius: CORNER },
  head: { paddingHorizontal: space.m, paddingVertical: space.s, backgroundColor: shade },
  option: { borderTopWidth: 1, borderColor: line },
}));
