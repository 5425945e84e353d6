import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { IconTile } from '../../components/display/IconTile';
import { EmptyState } from '../../components/feedback/EmptyState';
import { TYPE_STYLES } from '../../constants/collaborations';

// In a shorter window, the illustration would push the Start button out of view.
const MIN_WINDOW_HEIGHT = 640;

function TeamIllustration() {
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT) {
    return null;
  }
  return (
    <View aria-hidden className="flex-row items-center">
      <View style={styles.leftTile}>
        <IconTile {...TYPE_STYLES.research} />
      </View>
      <View className="z-10 -mx-2 h-[88px] w-[88px] items-center justify-center rounded-full border-4 border-background bg-primaryTint">
        <Icon name="account-group" size={42} color="primary" />
      </View>
      <View style={styles.rightTile}>
        <IconTile {...TYPE_STYLES.business} />
      </View>
    </View>
  );
}

export function NoCollaborations({ onStart }) {
  const { t } = useTranslation('discover');
  return (
    <EmptyState
      illustration={<TeamIllustration />}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('start'), icon: 'plus', onPress: onStart }}
    />
  );
}

/** `params` holds the active search and filters. */
export function NoResults({ params: { q, ...filters }, onClear }) {
  const { t } = useTranslation('discover');
  const filterCount = Object.keys(filters).length;
  const action = { variant: 'secondary', onPress: onClear };

  if (filters.saved && filterCount === 1 && !q) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title={t('noSaved.title')}
        message={t('noSaved.message')}
        action={{ ...action, label: t('noSaved.action') }}
      />
    );
  }
  const searchKey = filterCount > 0 ? 'searchWithFilters' : 'search';
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('noResults.title')}
      message={t(`noResults.${q ? searchKey : 'filters'}`, { q })}
      action={{ ...action, label: t('actions.clearFilters') }}
    />
  );
}

const styles = StyleSheet.create({
  leftTile: { transform: [{ translateY: 4 }, { rotate: '-12deg' }] },
  rightTile: { transform: [{ translateY: -2 }, { rotate: '12deg' }] },
});
