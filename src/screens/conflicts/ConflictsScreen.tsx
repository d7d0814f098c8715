import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Door } from '../../domain/doors/door';
import { naturalKey, sortByKey } from '../../domain/doors/number';
import { memoize } from '../../domain/memoize';
import { entityKey, type Conflict } from '../../domain/merge/change';
import { numberClashes } from '../../domain/order/doors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { READING_WIDTH, space } from '../../ui/theme';
import type { OrderScreenProps } from '../shell/routes';
import { ClashCard } from './ClashCard';
import { ConflictCard } from './ConflictCard';

type Question = Conflict | Door[];

const keyOf = memoize((question: Question) =>
  naturalKey(
    Array.isArray(question) ? `clash ${question[0]?.number ?? ''}` : `${entityKey(question)} ${question.field}`,
  ),
);

export function ConflictsScreen({ state, navigation }: OrderScreenProps<'Conflicts'>) {
  const { t } = useTranslation();
  const questions = sortByKey<Question>([...numberClashes(state), ...state.conflicts], keyOf);
  return (
    <Screen title={t('conflicts.title')} subtitle={state.order.name}>
      {questions.length === 0 ? (
        <EmptyState title={t('conflicts.noneTitle')} message={t('conflicts.noneMessage')}>
          <Button
            kind="primary"
            label={t('conflicts.back')}
            onPress={() => navigation.popTo('Order', { orderId: state.order.id })}
          />
        </EmptyState>
      ) : (
        <Column grow style={styles.list}>
          <FlashList
            data={questions}
            extraData={state}
            keyExtractor={keyOf}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            ListHeaderComponent={<Text>{t('conflicts.hint')}</Text>}
            renderItem={({ item }) =>
              Array.isArray(item) ? (
                <ClashCard state={state} doors={item} />
              ) : (
                <ConflictCard state={state} conflict={item} />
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
