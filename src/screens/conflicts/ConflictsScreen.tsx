import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { editOrder } from '../../data/write-order';
import type { Door } from '../../domain/doors/door';
import { naturalKey, sortByKey } from '../../domain/doors/number';
import { memoize } from '../../domain/memoize';
import { ENTITY_SCHEMAS, type Conflict } from '../../domain/merge/change';
import { choose, isInOrder } from '../../domain/merge/choices';
import { numberClashes } from '../../domain/order/doors';
import { useServices } from '../../hooks/services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { LongList } from '../../ui/LongList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { READING_WIDTH, space } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import type { OrderScreenProps } from '../shell/routes';
import { ClashCard } from './ClashCard';
import { ConflictCard } from './ConflictCard';

type Answered = Conflict & { keptIndex?: number };
type Question = Answered | Door[];

const KINDS = Object.keys(ENTITY_SCHEMAS);

const keyOf = memoize((question: Question) =>
  naturalKey(
    Array.isArray(question)
      ? `0 ${question[0]?.number ?? ''}`
      : `${KINDS.indexOf(question.kind) + 1} ${question.entityId} ${question.field}`,
  ),
);

export function ConflictsScreen({ state, navigation }: OrderScreenProps<'Conflicts'>) {
  const { t } = useTranslation();
  const { store } = useServices();
  const orderId = state.order.id;

  // An answered card stays, so that a slip can be mended and a double tap cannot answer the next.
  const [answered, setAnswered] = useState<Answered[]>([]);
  const keep = useAction(async (conflict: Conflict, keptIndex: number) => {
    setAnswered((earlier) => [...earlier, conflict]);
    await editOrder(store, orderId, (now) => choose(now, conflict, conflict.options[keptIndex]?.value));
    setAnswered((earlier) => [...earlier, { ...conflict, keptIndex }]);
  });

  const open: Question[] = [...numberClashes(state), ...state.conflicts];
  const all = [...answered.filter((conflict) => isInOrder(state, conflict)), ...open];
  const latest = new Map(all.map((question) => [keyOf(question), question]));
  const questions = sortByKey(latest.values(), keyOf);
  const back = (
    <Button grow kind="primary" label={t('conflicts.back')} onPress={() => navigation.popTo('Order', { orderId })} />
  );

  return (
    <Screen
      title={t('conflicts.title')}
      subtitle={open.length > 0 ? t('orders.conflicts', { count: open.length }) : state.order.name}
      footer={open.length === 0 && back}
    >
      {questions.length === 0 ? (
        <EmptyState title={t('conflicts.noneTitle')} message={t('conflicts.noneMessage')} />
      ) : (
        <Column grow style={styles.list}>
          <LongList
            data={questions}
            extraData={state}
            keyExtractor={keyOf}
            contentContainerStyle={styles.content}
            ListHeaderComponent={<Text>{t('conflicts.hint')}</Text>}
            renderItem={({ item }) =>
              Array.isArray(item) ? (
                <ClashCard state={state} doors={item} />
              ) : (
                <ConflictCard
                  state={state}
                  conflict={item}
                  keptIndex={item.keptIndex}
                  onKeep={(index) => keep(item, index)}
                />
              )
            }
          />
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  content: { padding: space.l },
});
