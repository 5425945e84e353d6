import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useDiscoverList } from '../../api/discover';
import { useRecommendations } from '../../api/recommendations';
import { Button } from '../../components/controls/Button';
import { FloatingButton } from '../../components/controls/FloatingButton';
import { SectionHeader } from '../../components/layout/Headers';
import { QueryList } from '../../components/layout/QueryList';
import { useResultListRef } from '../../hooks/useResultListRef';
import { CollaborationCard } from './CollaborationCard';
import { NoCollaborations, NoResults } from './emptyStates';
import { findAdviceIndex, MatchAdviceCard } from './MatchAdviceCard';
import { RecommendationRow } from './RecommendationRow';
import { useOpenCollaboration } from './useOpenCollaboration';

// About one screen of cards, so that the first frame is quick.
const INITIAL_CARD_COUNT = 4;

function RankingHeader({ recommendations = [] }) {
  const { t } = useTranslation('discover');
  return (
    <View className="-mb-1 gap-3">
      <RecommendationRow recommendations={recommendations} />
      <SectionHeader title={t('headings.ranked')} />
    </View>
  );
}

function ResultsHeader({ isSaved, isLoading, onClear }) {
  const { t } = useTranslation('discover');
  return (
    <View className="-mb-1">
      <SectionHeader title={t(isSaved ? 'headings.saved' : 'headings.results')}>
        <View className="flex-row items-center gap-1">
          {isLoading && (
            <ActivityIndicator size={16} aria-label={t('states.loading')} />
          )}
          <Button
            variant="link"
            label={t('actions.clearFilters')}
            onPress={onClear}
          />
        </View>
      </SectionHeader>
    </View>
  );
}

export function DiscoverList({ params, onPressSkill, onClear }) {
  const { t } = useTranslation('discover');
  const navigation = useNavigation();
  const openCollaboration = useOpenCollaboration();
  const query = useDiscoverList(params);
  const recommendationQuery = useRecommendations();
  const listRef = useResultListRef(params);
  const [isAdviceHidden, setIsAdviceHidden] = useState(false);

  const cards = query.data ?? [];
  const isFiltered = Object.keys(params).length > 0;
  const canAdvise = !(isFiltered || isAdviceHidden || query.isPlaceholderData);
  const adviceIndex = canAdvise ? findAdviceIndex(cards) : -1;
  const startCollaboration = () => navigation.navigate('CollaborationForm');

  const header = isFiltered ? (
    <ResultsHeader
      isSaved={params.saved}
      isLoading={query.isPlaceholderData}
      onClear={onClear}
    />
  ) : (
    <RankingHeader recommendations={recommendationQuery.data} />
  );

  return (
    <>
      <QueryList
        ref={listRef}
        query={query}
        onRefresh={() =>
          Promise.all([query.refetch(), recommendationQuery.refetch()])
        }
        initialNumToRender={INITIAL_CARD_COUNT}
        header={cards.length > 0 ? header : null}
        renderItem={({ item, index }) => (
          <View>
            {index === adviceIndex && (
              <MatchAdviceCard onClose={() => setIsAdviceHidden(true)} />
            )}
            <CollaborationCard
              collaboration={item}
              onPress={openCollaboration}
              onPressSkill={onPressSkill}
            />
          </View>
        )}
        empty={
          isFiltered ? (
            <NoResults params={params} onClear={onClear} />
          ) : (
            <NoCollaborations onStart={startCollaboration} />
          )
        }
      />
      {cards.length > 0 && (
        <FloatingButton
          label={t('start')}
          icon="plus"
          onPress={startCollaboration}
        />
      )}
    </>
  );
}
