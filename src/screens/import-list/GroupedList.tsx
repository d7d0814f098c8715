import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Icon, type IconName } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { LongList } from '../../ui/LongList';
import { Text } from '../../ui/Text';
import { space, themedStyles, type Colour } from '../../ui/theme';

/** Of every group but the last, so that a long one does not hide those below it. */
const SHOWN_AT_FIRST = 10;

/** The list grows by this much whenever its end comes into view. Laying out 50,000 rows at once would stall it. */
const ROWS_PER_STEP = 500;

interface Heading {
  title: string;
  icon: IconName;
  colour: Colour;
}

interface Group extends Heading {
  count: number;
  rowAt: (index: number) => ReactElement | null;
}

export function groupOf<Item>(heading: Heading, items: readonly Item[], row: (item: Item) => ReactElement): Group {
  return { ...heading, count: items.length, rowAt: (index) => (items[index] ? row(items[index]) : null) };
}

/** Rows under captions, below the children. An empty group is left out. */
export function GroupedList({ label, groups, children }: { label: string; groups: Group[]; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [opened, setOpened] = useState<string[]>([]);
  const [limit, setLimit] = useState(ROWS_PER_STEP);
  const entries = groups
    .filter(({ count }) => count > 0)
    .flatMap((group, place, { length }) => {
      const isCut = group.count > SHOWN_AT_FIRST && place < length - 1 && !opened.includes(group.title);
      const rows = Array.from({ length: isCut ? SHOWN_AT_FIRST : Math.min(group.count, limit) }, (_, index) => index);
      return ['heading' as const, ...rows, ...(isCut ? ['more' as const] : [])].map((part) => ({ group, part }));
    });

  function renderEntry({ item: { group, part } }: { item: (typeof entries)[number] }) {
    const { title, icon, colour, count } = group;
    if (typeof part === 'number') return group.rowAt(part);
    if (part === 'more')
      return (
        <Button kind="quiet" label={t('listImport.showAll', { count })} onPress={() => setOpened([...opened, title])} />
      );
    return (
      <Row style={[styles.row, styles.band]}>
        <Icon name={icon} colour={colour} size={18} />
        <Text role="heading" variant="caption">
          {title}
        </Text>
      </Row>
    );
  }

  return (
    <LongList
      role="group"
      aria-label={label}
      tabIndex={0}
      data={entries.slice(0, limit)}
      getItemType={({ group, part }) => (typeof part === 'number' ? group.icon : part)}
      ListHeaderComponent={<>{children}</>}
      renderItem={renderEntry}
      onEndReached={() => entries.length > limit && setLimit(limit + ROWS_PER_STEP)}
    />
  );
}

/** A door number or a row's number, with what matters most beside it and the rest below. */
export function Entry({ name, beside, children }: { name: string; beside?: string; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.row}>
      <Row wrap gap="none" justify="space-between">
        <Text variant="figure" style={styles.name}>
          {name}
        </Text>
        <Text variant="smallStrong">{beside}</Text>
      </Row>
      {typeof children === 'string' ? (
        <Text variant="small" colour="muted">
          {children}
        </Text>
      ) : (
        children
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ line, shade }) => ({
  row: { paddingHorizontal: space.m, paddingVertical: space.s, borderBottomWidth: 1, borderColor: line },
  band: { backgroundColor: shade },
  name: { marginRight: space.s },
}));
