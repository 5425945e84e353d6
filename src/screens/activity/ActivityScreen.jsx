import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../api/notifications';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useToast } from '../../components/feedback/ToastProvider';
import { ScreenHeader } from '../../components/layout/Headers';
import { QueryList } from '../../components/layout/QueryList';
import { Screen } from '../../components/layout/Screen';
import { GUTTER } from '../../constants/tokens';
import { getDayGroup } from './activityDates';
import { NotificationRow } from './NotificationRow';

/** One row of a day group's card. Each row is its own list item, so a long group is virtualized. */
function GroupedRow({ notifications, index }) {
  const { t } = useTranslation('activity');
  const getGroupAt = rowIndex =>
    notifications[rowIndex] && getDayGroup(notifications[rowIndex].createdAt);
  const group = getGroupAt(index);
  const isFirst = group !== getGroupAt(index - 1);
  const isLast = group !== getGroupAt(index + 1);
  return (
    <>
      {isFirst && (
        <Text variant="label" color="muted" role="heading" className="pb-2.5">
          {t(`groups.${group}`)}
        </Text>
      )}
      <View
        className={`border-x border-border bg-surface px-4 ${
          isFirst ? 'rounded-t-card border-t' : ''
        } ${isLast ? 'mb-4 rounded-b-card border-b' : ''}`}
      >
        {!isFirst && <View className="h-px bg-border" />}
        <NotificationRow notification={notifications[index]} />
      </View>
    </>
  );
}

function MarkAllReadButton() {
  const { t } = useTranslation('activity');
  const showToast = useToast();
  const markAllRead = useMarkAllNotificationsRead();
  return (
    <Button
      variant="link"
      label={t('markAllRead')}
      isBusy={markAllRead.isPending}
      onPress={() =>
        markAllRead.mutate(undefined, {
          onError: error => showToast(error.message),
        })
      }
    />
  );
}

export function ActivityScreen({ navigation }) {
  const { t } = useTranslation('activity');
  const { bottom } = useSafeAreaInsets();
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  return (
    <Screen>
      <ScreenHeader title={t('title')}>
        {unreadCount > 0 && <MarkAllReadButton />}
      </ScreenHeader>
      <QueryList
        query={query}
        renderItem={({ index }) => (
          <GroupedRow notifications={query.data} index={index} />
        )}
        contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{
              label: t('emptyAction'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 4 },
});
