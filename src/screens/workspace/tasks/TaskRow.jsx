import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useTaskActions } from '../../../api/tasks';
import { IconButton } from '../../../components/controls/IconButton';
import { Avatar } from '../../../components/display/Avatar';
import { Icon } from '../../../components/display/Icon';
import { Text } from '../../../components/display/Text';
import { useToast } from '../../../components/feedback/ToastProvider';
import { TYPE_STYLES } from '../../../constants/collaborations';
import { formatDueDate } from '../dueDates';
import { PendingTag } from '../unsent/PendingTag';
import { isOverdue } from './taskList';

// The sheet has the whole title, and a read-only task has no sheet.
const MAX_TITLE_LINES = 4;

const STATE_STYLES = {
  todo: { icon: 'circle-outline', color: 'muted', nextState: 'doing' },
  doing: { icon: 'circle-slice-5', color: 'primary', nextState: 'done' },
  done: { icon: 'check-circle', color: 'success', nextState: 'todo' },
};

function StateButton({ task }) {
  const { t } = useTranslation('workspace');
  const { updateTask } = useTaskActions();
  const showToast = useToast();
  const { icon, color, nextState } = STATE_STYLES[task.state];

  // The row moves to another group, which may be collapsed or out of view.
  function advanceState() {
    updateTask(task, { state: nextState });
    showToast(t('tasks.moved', { state: t(`tasks.states.${nextState}`) }), {
      label: t('actions.undo'),
      onPress: () => updateTask(task, { state: task.state }),
    });
  }

  return (
    <IconButton
      icon={icon}
      color={color}
      label={t(`tasks.advance.${task.state}`, { title: task.title })}
      onPress={advanceState}
    />
  );
}

function TaskDetails({ task, isReadOnly }) {
  const { t } = useTranslation('workspace');
  const { dueDate, state, assignee, collaboration, isPending } = task;
  const assigneeText = assignee?.displayName ?? t('tasks.unassigned');
  const stateText = t(`tasks.states.${state}`);
  const undatedText = collaboration ? stateText : assigneeText;
  const isDue = Boolean(dueDate) && state !== 'done' && !isReadOnly;
  return (
    <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
      <Text
        variant="caption"
        color={isDue && isOverdue(task) ? 'error' : 'muted'}
        numberOfLines={1}
        className="shrink"
      >
        {isDue ? formatDueDate(dueDate) : undatedText}
      </Text>
      {isPending && <PendingTag />}
    </View>
  );
}

/** `onPress` receives the task. A task with a `collaboration` shows that instead of its assignee. */
export const TaskRow = memo(function TaskRow({ task, isReadOnly, onPress }) {
  const { t } = useTranslation('workspace');
  const { icon, color } = STATE_STYLES[task.state];
  const Body = isReadOnly ? View : Pressable;
  return (
    <View className="flex-row items-center gap-1">
      {isReadOnly ? (
        <View className="w-11 items-center">
          <Icon name={icon} size={24} color={color} />
        </View>
      ) : (
        <StateButton task={task} />
      )}
      <Body
        {...(!isReadOnly && { role: 'button', onPress: () => onPress(task) })}
        className={`flex-1 flex-row items-center gap-3 pb-2 pt-3 ${isReadOnly ? '' : 'active:opacity-60'}`}
      >
        <View className="flex-1">
          {task.collaboration && (
            <Text
              variant="tag"
              color={TYPE_STYLES[task.collaboration.type].tone}
              numberOfLines={1}
            >
              {task.collaboration.title}
            </Text>
          )}
          <Text
            variant="bodyMedium"
            color={task.state === 'done' ? 'muted' : 'text'}
            numberOfLines={isReadOnly ? undefined : MAX_TITLE_LINES}
          >
            {task.title}
          </Text>
          <TaskDetails task={task} isReadOnly={isReadOnly} />
        </View>
        {task.assignee && !task.collaboration && (
          <View
            role="img"
            aria-label={t('tasks.assignedTo', {
              name: task.assignee.displayName,
            })}
          >
            <Avatar member={task.assignee} size={28} />
          </View>
        )}
      </Body>
    </View>
  );
});

/** One slice of a card of rows, for a virtualized list. */
export function TaskRowFrame({ ref, isFirst, isLast, onLayout, children }) {
  return (
    <View
      ref={ref}
      onLayout={onLayout}
      className={`border-x border-border bg-surface pl-1.5 pr-4 ${
        isFirst ? 'rounded-t-card border-t' : ''
      } ${isLast ? 'rounded-b-card border-b' : ''}`}
    >
      {!isFirst && <View className="ml-2.5 h-px bg-border" />}
      {children}
    </View>
  );
}
