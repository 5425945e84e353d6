import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../components/display/Text';
import { useUnreadCount } from './discussion/unread';

const MAX_BADGE_COUNT = 99;

function Tab({ label, unreadCount, isSelected, onPress }) {
  const { t } = useTranslation('workspace');
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        unreadCount > 0
          ? t('tabs.unread', { label, count: unreadCount })
          : label
      }
      onPress={onPress}
      className={`min-h-11 grow flex-row items-center justify-center gap-1 border-b-2 px-1 active:opacity-60 ${
        isSelected ? 'border-primary' : 'border-transparent'
      }`}
    >
      <Text variant="control" color={isSelected ? 'primary' : 'muted'}>
        {label}
      </Text>
      {unreadCount > 0 && (
        <View className="min-w-[18px] items-center rounded-full bg-primary px-1">
          <Text variant="tag" color="onPrimary">
            {unreadCount > MAX_BADGE_COUNT
              ? `${MAX_BADGE_COUNT}+`
              : unreadCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

/** Each tab is as wide as its label, so four fit a small phone. Large text scrolls. */
export function WorkspaceTabBar({ state, jumpTo }) {
  const { t } = useTranslation('workspace');
  const unreadCount = useUnreadCount();
  return (
    <View className="border-b border-border">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View role="tablist" className="grow flex-row px-1">
          {state.routes.map(({ key, name }, index) => {
            const isSelected = index === state.index;
            const hasBadge = name === 'discussion' && !isSelected;
            return (
              <Tab
                key={key}
                label={t(`tabs.${name}`)}
                unreadCount={hasBadge ? unreadCount : 0}
                isSelected={isSelected}
                onPress={() => jumpTo(key)}
              />
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
