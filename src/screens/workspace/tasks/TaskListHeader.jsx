import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { Icon } from '../../../components/display/Icon';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { Text } from '../../../components/display/Text';
import { TASK_FILTERS } from './taskList';

export function TaskListHeader({ tasks, filter, onFilterChange }) {
  const { t } = useTranslation('workspace');
  const doneCount = tasks.filter(task => task.state === 'done').length;
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2.5">
        <View className="flex-1">
          <ProgressBar value={doneCount} max={tasks.length} />
        </View>
        <Text variant="caption" color="muted">
          {t('tasks.progress', { done: doneCount, total: tasks.length })}
        </Text>
      </View>
      <ChipGroup role="radiogroup" aria-label={t('tasks.filterLabel')}>
        {Object.keys(TASK_FILTERS).map(name => (
          <Chip
            key={name}
            role="radio"
            label={t(`tasks.filters.${name}`)}
            isSelected={name === filter}
            onPress={() => onFilterChange(name)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

export function TaskGroupHeader({ section, onPress }) {
  const { t } = useTranslation('workspace');
  const { key: state, taskCount, isCollapsed } = section;
  return (
    <Pressable
      role="button"
      aria-expanded={!isCollapsed}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-1 active:opacity-60"
    >
      <Text variant="label" color="muted">
        {`${t(`tasks.states.${state}`)} · ${taskCount}`}
      </Text>
      <Icon
        name={isCollapsed ? 'chevron-down' : 'chevron-up'}
        size={18}
        color="muted"
      />
    </Pressable>
  );
}
