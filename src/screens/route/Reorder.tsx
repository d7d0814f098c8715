import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { batches } from '../../domain/batches';
import type { OrderState } from '../../domain/order/state';
import { moveStop } from '../../domain/route/plan-route';
import { walkWith, type Walk } from '../../domain/route/walks';
import { useEdit } from '../../hooks/order';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Select } from '../../ui/Select';
import { TARGET } from '../../ui/theme';
import { StopRow } from './StopRow';

/** Rows that can be dragged are all mounted at once, so a long route is reordered a stretch at a time. */
const STOPS_PER_STRETCH = 25;

export function Reorder({ state, walk }: { state: OrderState; walk: Walk }) {
  const { t } = useTranslation();
  const edit = useEdit(state.order.id);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [offset, setOffset] = useState(0);
  const stretches = batches(walk.doors, STOPS_PER_STRETCH).map((doors, index) => {
    const value = index * STOPS_PER_STRETCH;
    return { value, label: t('route.stretch', { first: value + 1, last: value + doors.length }) };
  });
  const move = (doorId: string, steps: number) =>
    edit((current) => {
      const latest = walkWith(current, doorId);
      return latest ? moveStop(latest, doorId, steps) : [];
    });

  return (
    <>
      {stretches.length > 1 && (
        <Column pad="s">
          <Select hideLabel label={t('route.stops')} options={stretches} value={offset} onChange={setOffset} />
        </Column>
      )}
      <Animated.ScrollView ref={scroller}>
        <Sortable.Grid
          key={offset}
          customHandle
          data={walk.doors.slice(offset, offset + STOPS_PER_STRETCH)}
          scrollableRef={scroller}
          activeItemScale={1}
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          overDrag="vertical"
          onDragEnd={({ key, fromIndex, toIndex }) => move(key, toIndex - fromIndex)}
          renderItem={({ item: door, index }) => (
            <StopRow
              state={state}
              door={door}
              stop={offset + index + 1}
              actions={
                <Row gap="none">
                  <IconButton
                    icon="arrow-up"
                    label={t('route.earlier', { number: door.number })}
                    disabled={door === walk.doors[0]}
                    onPress={() => move(door.id, -1)}
                  />
                  <IconButton
                    icon="arrow-down"
                    label={t('route.later', { number: door.number })}
                    disabled={door === walk.doors.at(-1)}
                    onPress={() => move(door.id, 1)}
                  />
                  <Sortable.Handle>
                    <View role="img" aria-label={t('route.drag', { number: door.number })} style={styles.handle}>
                      <Icon name="drag-horizontal-variant" size={24} />
                    </View>
                  </Sortable.Handle>
                </Row>
              }
            />
          )}
        />
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  handle: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
});
