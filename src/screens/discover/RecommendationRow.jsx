import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { SectionHeader } from '../../components/layout/Headers';
import { GAP, GUTTER } from '../../constants/tokens';
import { RecommendationTile } from './RecommendationCard';
import { useDismissWithUndo } from './useDismissWithUndo';

const MAX_TILE_COUNT = 6;
const MAX_TILE_WIDTH = 320;
// How much of the next tile shows, to signal that the row scrolls.
const NEXT_TILE_WIDTH = 52;

function TileCarousel({ recommendations, onDismiss }) {
  const tileWidth = Math.min(
    MAX_TILE_WIDTH,
    useWindowDimensions().width - GUTTER - GAP - NEXT_TILE_WIDTH,
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={tileWidth + GAP}
      decelerationRate="fast"
      className="-mx-5"
    >
      <View className="flex-row gap-3 px-5">
        {recommendations.slice(0, MAX_TILE_COUNT).map(recommendation => (
          <RecommendationTile
            key={recommendation.id}
            recommendation={recommendation}
            width={tileWidth}
            onDismiss={onDismiss}
          />
        ))}
      </View>
    </ScrollView>
  );
}

export function RecommendationRow({ recommendations }) {
  const { t } = useTranslation('discover');
  const navigation = useNavigation();
  const dismissRecommendation = useDismissWithUndo();

  if (recommendations.length === 0) {
    return null;
  }
  return (
    <View className="gap-2">
      <SectionHeader title={t('recommendations.title')}>
        <Button
          variant="link"
          label={t('actions.seeAll')}
          onPress={() => navigation.navigate('Recommendations')}
        />
      </SectionHeader>
      {recommendations.length === 1 ? (
        <RecommendationTile
          recommendation={recommendations[0]}
          onDismiss={dismissRecommendation}
        />
      ) : (
        <TileCarousel
          recommendations={recommendations}
          onDismiss={dismissRecommendation}
        />
      )}
    </View>
  );
}
