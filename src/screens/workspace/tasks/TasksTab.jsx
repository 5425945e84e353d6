import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, SectionList, View } from 'react-native';
import { useTaskActions, useTasks } from '../../../api/tasks';
import { useTeam } from '../../../api/workspace';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Composer } from '../../../components/forms/Composer';
import { LIMITS } from '../../../constants/api';
import { useKeyboardHeight } from '../../../hooks/useKeyboardHeight';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useQueuedItems } from '../../../hooks/useQueuedItems';
import { isTaskItem } from '../../../store/offlineQueue';
import { toggleItem } from '../../../utils/arrays';
import { TabLayout, tabStyles } from '../TabLayout';
import { getDraftName } from '../unsent/UnsentDraft';
import { FailedItems } from '../unsent/UnsentItems';
import { useWorkspace } from '../WorkspaceContext';
import { applyQueuedItems, groupTasks, TASK_FILTERS } from './taskList';
import { TaskGroupHeader, TaskListHeader } from './TaskListHeader';
import { TaskRow, TaskRowFrame } from './TaskRow';
import { TaskSheet } from './TaskSheet';

// The fraction of the list's height that stays above the To do group. The keyboard covers the lower half.
const NEW_TASK_VIEW_POSITION = 0.2;

function EmptyTasks({ hasTasks, filter, onClearFilter }) {
  const { t } = useTranslation('workspace');
  const { isReadOnly } = useWorkspace();
  return hasTasks ? (
    <EmptyState
      icon="check-all"
      tone="success"
      title={t(`tasks.noResults.${filter}`)}
      action={{
        label: t('actions.clearFilters'),
        variant: 'secondary',
        onPress: onClearFilter,
      }}
    />
  ) : (
    <EmptyState
      icon="format-list-checks"
      title={t(isReadOnly ? 'tasks.none' : 'tasks.emptyTitle')}
      message={!isReadOnly && t('tasks.emptyMessage')}
    />
  );
}

export function TasksTab() {
  const { t } = useTranslation('workspace');
  const { collaborationId, memberId, isReadOnly } = useWorkspace();
  const query = useTasks(collaborationId);
  const team = useTeam(collaborationId).data;
  const queuedItems = useQueuedItems(isTaskItem, collaborationId);
  const refreshProps = usePullToRefresh(query.refetch);
  const keyboardHeight = useKeyboardHeight();
  const { createTask } = useTaskActions();
  const [filter, setFilter] = useState('everyone');
  const [collapsedStates, setCollapsedStates] = useState(
    isReadOnly ? [] : ['done'],
  );
  const [editedTask, setEditedTask] = useState(null);
  const listRef = useRef();
  const hasNewTaskRef = useRef(false);
  const draftName = getDraftName('task', collaborationId);

  const tasks = useMemo(
    () => applyQueuedItems(query.data ?? [], queuedItems, team),
    [query.data, queuedItems, team],
  );
  const sections = groupTasks(
    tasks.filter(task => TASK_FILTERS[filter](task, memberId)),
    collapsedStates,
  );

  /** Neither the filter nor a collapsed group may hide the new task. */
  function addTask(title) {
    const isMine = filter === 'mine';
    createTask(collaborationId, {
      title,
      assigneeId: isMine ? memberId : null,
    });
    setFilter(isMine ? 'mine' : 'everyone');
    setCollapsedStates(collapsedStates.filter(state => state !== 'todo'));
    hasNewTaskRef.current = true;
  }

  /** A new task heads the To do group, whose position is known only after layout. */
  function scrollToNewTask() {
    const sectionIndex = sections.findIndex(({ key }) => key === 'todo');
    if (hasNewTaskRef.current && sectionIndex >= 0) {
      hasNewTaskRef.current = false;
      listRef.current.scrollToLocation({
        sectionIndex,
        itemIndex: 0,
        viewPosition: NEW_TASK_VIEW_POSITION,
      });
    }
  }

  function scrollToEstimatedOffset({ index, averageItemLength }) {
    listRef.current
      .getScrollResponder()
      .scrollTo({ y: index * averageItemLength });
  }

  const renderList = () => (
    <SectionList
      ref={listRef}
      sections={sections}
      onScrollToIndexFailed={scrollToEstimatedOffset}
      keyExtractor={task => task.clientId}
      renderSectionHeader={({ section }) => (
        <TaskGroupHeader
          section={section}
          onPress={() =>
            setCollapsedStates(toggleItem(collapsedStates, section.key))
          }
        />
      )}
      renderItem={({ item, index, section }) => (
        <TaskRowFrame
          isFirst={index === 0}
          isLast={index === section.taskCount - 1}
          onLayout={scrollToNewTask}
        >
          <TaskRow
            task={item}
            isReadOnly={isReadOnly}
            onPress={setEditedTask}
          />
        </TaskRowFrame>
      )}
      ListHeaderComponent={
        <View className="gap-3">
          <FailedItems items={queuedItems} />
          {tasks.length > 0 && (
            <TaskListHeader
              tasks={tasks}
              filter={filter}
              onFilterChange={setFilter}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyTasks
          hasTasks={tasks.length > 0}
          filter={filter}
          onClearFilter={() => setFilter('everyone')}
        />
      }
      // The keyboard covers the list without resizing it.
      ListFooterComponent={<View style={{ height: keyboardHeight }} />}
      refreshControl={<RefreshControl {...refreshProps} />}
      initialNumToRender={16}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={tabStyles.list}
      contentContainerStyle={tabStyles.content}
    />
  );

  return (
    <>
      <TabLayout
        query={query}
        draftName={draftName}
        footer={
          <Composer
            draftName={draftName}
            label={t('tasks.placeholder')}
            submitLabel={t('tasks.add')}
            submitIcon="plus"
            limits={LIMITS.TaskCreate.title}
            onSubmit={addTask}
            enterKeyHint="done"
            submitBehavior="submit"
          />
        }
      >
        {renderList}
      </TabLayout>
      {editedTask && (
        <TaskSheet
          task={editedTask}
          team={team}
          onClose={() => setEditedTask(null)}
        />
      )}
    </>
  );
}
