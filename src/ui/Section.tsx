import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row, Rule } from './layout';
import { Text } from './Text';
import { CORNER, space, themedStyles, type Colour } from './theme';

interface Props {
  title: string;
  /** A quiet button in the caption's band. */
  action?: ReactNode;
  /** The children are rows that reach the frame, with a rule between them. */
  rows?: boolean;
  children: ReactNode;
}

/** A framed box with a caption, as in a drawing's title block. */
export function Section({ title, action, rows, children }: Props) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.frame}>
      <Row justify="space-between" style={styles.band}>
        <Text role="heading" variant="caption">
          {title}
        </Text>
        {action}
      </Row>
      {rows ? (
        Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Rule />}
            {child}
          </Fragment>
        ))
      ) : (
        <Column gap="m" pad="m">
          {children}
        </Column>
      )}
    </View>
  );
}

/** A grid of `Fact` cells, for a section of rows. */
export function Facts({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.facts}>{children}</View>;
}

interface FactProps {
  label: string;
  value: string;
  colour?: Colour;
  picture?: ReactNode;
}

export function Fact({ label, value, colour, picture }: FactProps) {
  const styles = useStyles();
  return (
    <Row gap="none" align="flex-start" style={styles.fact}>
      <Column grow>
        <Text variant="caption" colour="muted">
          {label}
        </Text>
        <Text variant="figure" colour={colour}>
          {value}
        </Text>
      </Column>
      {picture}
    </Row>
  );
}

const useStyles = themedStyles(({ line, shade }) => ({
  frame: { borderWidth: 1, borderColor: line, borderRadius: CORNER, overflow: 'hidden' },
  band: { minHeight: 34, paddingLeft: space.m, backgroundColor: shade, borderBottomWidth: 1, borderColor: line },
  facts: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -1, marginBottom: -1 },
  fact: {
    flexGrow: 1,
    flexBasis: 150,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: line,
  },
}));
