import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/display/Icon';
import { Text } from '../../../components/display/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../../constants/tokens';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { joinFacts } from '../../../utils/facts';

function ActionTile({ screen, icon, label, className }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(screen)}
      className={`flex-1 items-center gap-1 rounded-card px-1 py-3 active:opacity-70 ${className}`}
    >
      <Icon name={icon} size={22} color="onPrimary" />
      <Text
        variant={isNarrow ? 'tag' : 'label'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        color="onPrimary"
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function ActionTiles({ counts }) {
  const { t } = useTranslation('collaborations');
  return (
    <View className="flex-row gap-2">
      <ActionTile
        screen="MyTasks"
        icon="format-list-checks"
        label={joinFacts(t('mine.myTasks'), counts?.openTasks)}
        className="bg-primary"
      />
      <ActionTile
        screen="ToReview"
        icon="account-check"
        label={joinFacts(t('mine.toReview'), counts?.applicationsToReview)}
        className="bg-success"
      />
      <ActionTile
        screen="CollaborationForm"
        icon="plus-circle"
        label={t('mine.startNew')}
        className="bg-accent"
      />
    </View>
  );
}
