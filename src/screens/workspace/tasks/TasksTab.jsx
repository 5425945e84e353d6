import { useMemo, useState } from 'react';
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
import { TabLayout, tabStyles } from '../TabLayout';
import { getDraftName } from '../unsent/UnsentDraft';
import { FailedItems } from '../unsent/UnsentItems';
import { useWorkspace } from '../WorkspaceContext';
import { applyQueuedItems, groupTasks, TASK_FILTERS } from './taskList';
import { TaskGroupHeader, TaskListHeader } from './TaskListHeader';
import { TaskRow, TaskRowFrame } from './TaskRow';
import { TaskSheet } from './TaskSheet';
import { useScrollToNewTask } from './useScrollToNewTask';

// SectionList renders its initial cells at every scroll position.
const INITIAL_CELL_COUNT = 16;
// The initial cells must include Doing's header and footer, To do's header and the new task.
const MAX_ROWS_ABOVE_NEW_TASK = INITIAL_CELL_COUNT - 4;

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
  const [collapsedByState, setCollapsedByState] = useState({
    doing: false,
    todo: false,
    done: !isReadOnly,
  });
  const [editedTask, setEditedTask] = useState(null);
  const { listRef, newestRowProps, requestScroll } = useScrollToNewTask();
  const draftName = getDraftName('task', collaborationId);

  const tasks = useMemo(
    () => applyQueuedItems(query.data ?? [], queuedItems, team),
    [query.data, queuedItems, team],
  );
  const sections = groupTasks(
    tasks.filter(task => TASK_FILTERS[filter](task, memberId)),
    collapsedByState,
  );

  /** Neither the filter, a collapsed To do group nor a long Doing group may hide the new task. */
  function addTask(title) {
    const isMine = filter === 'mine';
    const nextFilter = isMine ? 'mine' : 'everyone';
    const doingTasks = tasks.filter(
      task =>
        task.state === 'doing' && TASK_FILTERS[nextFilter](task, memberId),
    );
    createTask(collaborationId, {
      title,
      assigneeId: isMine ? memberId : null,
    });
    setFilter(nextFilter);
    setCollapsedByState({
      ...collapsedByState,
      todo: false,
      doing:
        collapsedByState.doing || doingTasks.length > MAX_ROWS_ABOVE_NEW_TASK,
    });
    requestScroll();
  }

  const renderList = () => (
    <SectionList
      ref={listRef}
      sections={sections}
      keyExtractor={task => task.clientId}
      renderSectionHeader={({ section }) => (
        <TaskGroupHeader
          section={section}
          onPress={() =>
            setCollapsedByState({
              ...collapsedByState,
              [section.key]: !section.isCollapsed,
            })
          }
        />
      )}
      renderItem={({ item, index, section }) => (
        <TaskRowFrame
          isFirst={index === 0}
          isLast={index === section.taskCount - 1}
          {...(section.key === 'todo' && index === 0 && newestRowProps)}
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
      initialNumToRender={INITIAL_CELL_COUNT}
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
