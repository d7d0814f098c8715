import { View } from 'react-native';
import type { Comparison, DoorChange } from '../../domain/plans/versions/compare';
import { useWording } from '../../hooks/settings';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { LongList } from '../../ui/LongList';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { CHANGE_LOOKS } from './change-looks';

interface Props {
  comparison: Comparison;
  chosen?: DoorChange;
  onPress: (change: DoorChange) => void;
}

export function ChangeList({ comparison: { readable, changes }, chosen, onPress }: Props) {
  const { t, size } = useWording();
  const styles = useStyles();

  if (changes.length === 0)
    return (
      <Column pad="m">
        {readable ? (
          <Notice tone="ok" title={t('compare.noChangesTitle')} message={t('compare.noChangesMessage')} />
        ) : (
          <Notice tone="warning" title={t('compare.noTextTitle')} message={t('compare.noTextMessage')} />
        )}
      </Column>
    );

  function row(change: DoorChange) {
    const { kind, number, before, after } = change;
    const { icon, tone } = CHANGE_LOOKS[kind];
    const sizes = kind === 'resized' && before?.size && after?.size ? `${size(before.size)} → ${size(after.size)}` : '';
    return (
      <View style={[styles.row, change === chosen && styles.chosen]}>
        <ListRow
          aria-label={[number, t(`compare.kind.${kind}`), sizes].filter(Boolean).join(', ')}
          leading={<Icon name={icon} colour={tone} />}
          title={number}
          detail={sizes}
          trailing={<Badge label={t(`compare.kind.${kind}`)} tone={tone} />}
          onPress={() => onPress(change)}
        />
      </View>
    );
  }

  return (
    <Column grow role="group" aria-label={t('compare.changes')}>
      <View style={styles.band}>
        <Text role="heading" variant="caption">
          {t('compare.changeCount', { count: changes.length })}
        </Text>
      </View>
      <LongList data={changes} extraData={chosen} renderItem={({ item }) => row(item)} />
    </Column>
  );
}

const useStyles = themedStyles(({ line, shade, blueTint }) => ({
  band: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    backgroundColor: shade,
    borderBottomWidth: 1,
    borderColor: line,
  },
  row: { borderBottomWidth: 1, borderColor: line },
  chosen: { backgroundColor: blueTint },
}));
