import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nominalOf, type Door } from '../../domain/doors/door';
import { searchDoors } from '../../domain/doors/filters';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { LongList } from '../../ui/LongList';
import { Text } from '../../ui/Text';
import { SearchField } from '../../ui/TextField';
import { CORNER, space, TARGET, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Draggable, type Dragging } from './pins/Draggable';

const SEARCHED_FROM = 20;

interface Props {
  doors: Door[];
  heldId?: string;
  onHold: (doorId: string) => void;
  dragging: Dragging;
}

/** The row of doors that wait for a pin. */
export function UnplacedDoors({ doors, heldId, onHold, dragging }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [search, setSearch] = useState('');
  return (
    <Column role="group" aria-label={t('viewer.unplaced')} gap="xs" style={styles.tray}>
      <Row wrap gap="none" justify="space-between">
        <Text variant="caption">{t('viewer.unplacedCount', { count: doors.length })}</Text>
        <Text variant="small" colour="muted">
          {t('viewer.unplacedHint')}
        </Text>
      </Row>
      <Row align="flex-start">
        {(doors.length >= SEARCHED_FROM || search !== '') && (
          <View style={styles.search}>
            <SearchField label={t('viewer.search')} value={search} onChangeText={setSearch} />
          </View>
        )}
        <Column grow>
          <LongList
            horizontal
            data={searchDoors(doors, search)}
            extraData={heldId}
            keyExtractor={(door) => door.id}
            renderItem={({ item: door }) => (
              <Draggable door={door} dragging={dragging}>
                <Touchable
                  aria-label={t('viewer.place', { number: door.number })}
                  onPress={() => onHold(door.id)}
                  style={[styles.door, door.id === heldId && styles.held]}
                >
                  <Icon name="drag-vertical" colour="muted" />
                  <Column>
                    <Text variant="figure">{door.number}</Text>
                    {Boolean(nominalOf(door).room) && (
                      <Text variant="small" colour="muted" numberOfLines={1} style={styles.room}>
                        {nominalOf(door).room}
                      </Text>
                    )}
                  </Column>
                </Touchable>
              </Draggable>
            )}
          />
        </Column>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ ink, line, paper, blue, blueTint }) => ({
  tray: { paddingHorizontal: space.m, paddingVertical: space.s, borderTopWidth: 1, borderColor: line },
  search: { width: 104 },
  door: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 2,
    paddingRight: space.m,
    marginRight: space.s,
    borderWidth: 1,
    borderColor: ink,
    borderRadius: CORNER,
    backgroundColor: paper,
  },
  held: { borderColor: blue, borderBottomWidth: 3, backgroundColor: blueTint },
  room: { maxWidth: 140 },
}));
