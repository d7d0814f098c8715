import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOOR_FILTERS } from '../../domain/doors/filters';
import { reviewList } from '../../domain/plans/questions';
import { Loading } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import type { OrderScreenProps } from '../shell/routes';
import { Questions } from './Questions';
import { UnlistedTags } from './UnlistedTags';
import { UnplacedDoors } from './UnplacedDoors';
import { useSuggestions } from './use-suggestions';

const TABS = ['questions', 'unplaced', 'unlisted'] as const;

export function ReviewScreen({ state }: OrderScreenProps<'Review'>) {
  const { t } = useTranslation();
  const questions = reviewList(state);
  const unplaced = DOOR_FILTERS.unplaced(state);
  const suggestions = useSuggestions(state);
  const [tab, setTab] = useState<(typeof TABS)[number]>(
    questions.length === 0 && unplaced.length > 0 ? 'unplaced' : 'questions',
  );
  const counts = {
    questions: questions.length,
    unplaced: unplaced.length,
    unlisted: suggestions?.unlisted.length ?? '…',
  };

  return (
    <Screen title={t('review.title')} subtitle={state.order.name}>
      <Tabs
        label={t('review.title')}
        options={TABS.map((value) => ({ value, label: `${t(`review.tab.${value}`)} (${counts[value]})` }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'questions' && <Questions state={state} items={questions} />}
      {tab !== 'questions' && !suggestions && <Loading />}
      {tab === 'unplaced' && suggestions && (
        <UnplacedDoors state={state} doors={unplaced} nearMisses={suggestions.nearMisses} />
      )}
      {tab === 'unlisted' && suggestions && <UnlistedTags state={state} tags={suggestions.unlisted} />}
    </Screen>
  );
}
