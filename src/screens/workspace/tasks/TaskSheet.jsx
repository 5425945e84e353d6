import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useTaskActions } from '../../../api/tasks';
import { Button } from '../../../components/controls/Button';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { useConfirm } from '../../../components/feedback/ConfirmProvider';
import { useToast } from '../../../components/feedback/ToastProvider';
import { DateField } from '../../../components/forms/DateField';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { ENUMS, LIMITS } from '../../../constants/api';

function StateField() {
  const { t } = useTranslation('workspace');
  const { input } = useField('state');
  return (
    <FieldFrame label={t('tasks.fields.state')}>
      <SegmentedControl
        label={t('tasks.fields.state')}
        options={ENUMS.TaskState.map(value => ({
          value,
          label: t(`tasks.states.${value}`),
        }))}
        value={input.value}
        onChange={input.onChange}
      />
    </FieldFrame>
  );
}

function AssigneeField({ team }) {
  const { t } = useTranslation('workspace');
  const { input } = useField('assigneeId', { allowNull: true });
  const members = [
    { id: null, displayName: t('tasks.unassigned') },
    ...team.map(teammate => teammate.member),
  ];
  return (
    <FieldFrame label={t('tasks.fields.assignee')}>
      <ChipGroup role="radiogroup" aria-label={t('tasks.fields.assignee')}>
        {members.map(({ id, displayName }) => (
          <Chip
            key={id}
            role="radio"
            label={displayName}
            icon={id === input.value ? 'check' : undefined}
            isSelected={id === input.value}
            onPress={() => input.onChange(id)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

export function TaskSheet({ task, team = [], onClose }) {
  const { t } = useTranslation('workspace');
  const confirmAction = useConfirm();
  const showToast = useToast();
  const { updateTask, deleteTask } = useTaskActions();
  const { title, state, assigneeId, dueDate } = task;

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('tasks.deleteTitle'),
      message: t('deleteForTeam', { title }),
      confirmLabel: t('tasks.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteTask(task);
      showToast(t('tasks.deleted'));
      onClose();
    }
  }

  return (
    <FormSheet
      title={t('tasks.edit')}
      action={
        <Button
          variant="dangerLink"
          label={t('actions.delete')}
          onPress={confirmDeletion}
        />
      }
      initialValues={{ title, state, assigneeId, dueDate }}
      onSave={changes => updateTask(task, changes)}
      onClose={onClose}
    >
      <TextField
        name="title"
        label={t('fields.title')}
        limits={LIMITS.TaskUpdate.title}
        isWrapping
      />
      <StateField />
      <AssigneeField team={team} />
      <DateField name="dueDate" label={t('fields.dueDate')} isOptional />
    </FormSheet>
  );
}
