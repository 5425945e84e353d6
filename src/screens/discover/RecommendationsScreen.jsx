import { useTranslation } from 'react-i18next';
import { useRecommendations } from '../../api/recommendations';
import { Text } from '../../components/display/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/layout/Headers';
import { QueryList } from '../../components/layout/QueryList';
import { Screen } from '../../components/layout/Screen';
import { RecommendationCard } from './RecommendationCard';
import { useDismissWithUndo } from './useDismissWithUndo';

export function RecommendationsScreen({ navigation }) {
  const { t } = useTranslation('discover');
  const query = useRecommendations();
  const dismissRecommendation = useDismissWithUndo();
  return (
    <Screen>
      <ScreenHeader title={t('recommendations.title')} />
      <QueryList
        query={query}
        header={
          query.data?.length > 0 ? (
            <Text color="muted">{t('recommendations.description')}</Text>
          ) : null
        }
        renderItem={({ item }) => (
          <RecommendationCard
            recommendation={item}
            onDismiss={dismissRecommendation}
          />
        )}
        empty={
          <EmptyState
            icon="creation"
            title={t('recommendations.emptyTitle')}
            message={t('recommendations.emptyMessage')}
            action={{
              label: t('editProfile'),
              onPress: () => navigation.navigate('EditProfile'),
            }}
          />
        }
      />
    </Screen>
  );
}
