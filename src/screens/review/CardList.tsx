import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nominalOf, type Door } from '../../domain/doors/door';
import { useWording } from '../../hooks/settings';
import { Column, Row } from '../../ui/layout';
import { LongList } from '../../ui/LongList';
import { Text } from '../../ui/Text';
import { CORNER, READING_WIDTH, space, themedStyles } from '../../ui/theme';

interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  header?: ReactNode;
  children: (item: Item) => ReactNode;
}

/** A long list of cards, no wider than reads well. */
export function CardList<Item>({ items, keyOf, header, children }: ListProps<Item>) {
  return (
    <LongList
      data={items}
      keyExtractor={keyOf}
      contentContainerStyle={layout.list}
      ListHeaderComponent={header ? <View style={layout.item}>{header}</View> : null}
      renderItem={({ item }) => <View style={layout.item}>{children(item)}</View>}
    />
  );
}

interface CardProps {
  number: string;
  detail: string;
  action?: ReactNode;
  children?: ReactNode;
}

/** A frame for one door number and what there is to decide about it. */
export function Card({ number, detail, action, children }: CardProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={number} style={styles.frame}>
      <Row style={styles.band}>
        <Column grow>
          <Text role="heading" variant="figure">
            {number}
          </Text>
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        </Column>
        {action}
      </Row>
      {Boolean(children) && (
        <Column gap="m" pad="m">
          {children}
        </Column>
      )}
    </View>
  );
}

export function DoorCard({ door, ...card }: { door: Door } & Pick<CardProps, 'action' | 'children'>) {
  const { size } = useWording();
  const nominal = nominalOf(door);
  const detail = [size(nominal), nominal.type, nominal.floor, nominal.room].filter(Boolean).join(' · ');
  return <Card number={door.number} detail={detail} {...card} />;
}

const layout = StyleSheet.create({
  list: { paddingBottom: space.m },
  item: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', padding: space.m, paddingBottom: 0 },
});

const useStyles = themedStyles(({ line, shade }) => ({
  frame: { borderWidth: 1, borderColor: line, borderRadius: CORNER },
  band: { minHeight: 56, padding: space.xs, paddingLeft: space.m, backgroundColor: shade },
}));
