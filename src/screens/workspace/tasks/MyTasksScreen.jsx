import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentMember } from '../../../api/currentMember';
import { useMyTasks } from '../../../api/tasks';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ScreenHeader } from '../../../components/layout/Headers';
import { QueryList } from '../../../components/layout/QueryList';
import { Screen } from '../../../components/layout/Screen';
import { useQueuedItems } from '../../../hooks/useQueuedItems';
import { isTaskItem } from '../../../store/offlineQueue';
import { FailedItems } from '../unsent/UnsentItems';
import { applyQueuedItems } from './taskList';
import { TaskRow, TaskRowFrame } from './TaskRow';

/** A finished task stays listed while it is pending. A task joins the list once it is stored. */
function selectOpenTasks(tasks, memberId) {
  return tasks.filter(
    task =>
      task.collaboration &&
      task.assigneeId === memberId &&
      (task.state !== 'done' || task.isPending),
  );
}

export function MyTasksScreen({ navigation }) {
  const { t } = useTranslation('workspace');
  const memberId = useCurrentMember().id;
  const query = useMyTasks();
  const queuedItems = useQueuedItems(isTaskItem);

  const openWorkspace = useCallback(
    ({ collaborationId }) =>
      navigation.navigate('Workspace', { collaborationId, tab: 'tasks' }),
    [navigation],
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('myTasks.title')}
        subtitle={t('myTasks.subtitle')}
      />
      <QueryList
        query={query}
        data={selectOpenTasks(
          applyQueuedItems(query.data ?? [], queuedItems),
          memberId,
        )}
        header={
          queuedItems.some(item => item.error) ? (
            <View className="gap-3">
              <FailedItems items={queuedItems} />
            </View>
          ) : null
        }
        renderItem={({ item }) => (
          <TaskRowFrame isFirst isLast>
            <TaskRow task={item} onPress={openWorkspace} />
          </TaskRowFrame>
        )}
        empty={
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('myTasks.emptyTitle')}
            message={t('myTasks.emptyMessage')}
            action={{
              label: t('myTasks.emptyAction'),
              variant: 'secondary',
              onPress: () =>
                navigation.popTo('Tabs', { screen: 'MyCollaborations' }),
            }}
          />
        }
      />
    </Screen>
  );
}
