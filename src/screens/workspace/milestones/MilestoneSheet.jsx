import { useTranslation } from 'react-i18next';
import { useDeleteMilestone, useSaveMilestone } from '../../../api/milestones';
import { Button } from '../../../components/controls/Button';
import { useConfirm } from '../../../components/feedback/ConfirmProvider';
import { useToast } from '../../../components/feedback/ToastProvider';
import { DateField } from '../../../components/forms/DateField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { LIMITS } from '../../../constants/api';
import { useWorkspace } from '../WorkspaceContext';

/** A `milestone` without an `id` is a new one. */
export function MilestoneSheet({ milestone, onClose }) {
  const { t } = useTranslation('workspace');
  const { collaborationId } = useWorkspace();
  const confirmAction = useConfirm();
  const showToast = useToast();
  const saveMilestone = useSaveMilestone(collaborationId);
  const deleteMilestone = useDeleteMilestone(collaborationId);
  const { id, title, dueDate } = milestone;

  async function saveChanges(changes) {
    await saveMilestone.mutateAsync({ id, ...changes });
    showToast(t('milestones.saved'));
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('milestones.deleteTitle'),
      message: t('deleteForTeam', { title }),
      confirmLabel: t('milestones.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMilestone.mutate(id, {
        onSuccess: () => {
          showToast(t('milestones.deleted'));
          onClose();
        },
        onError: error => showToast(error.message),
      });
    }
  }

  return (
    <FormSheet
      title={t(id ? 'milestones.edit' : 'milestones.new')}
      action={
        id && (
          <Button
            variant="dangerLink"
            label={t('actions.delete')}
            isBusy={deleteMilestone.isPending}
            onPress={confirmDeletion}
          />
        )
      }
      initialValues={{ title, dueDate }}
      isBusy={saveMilestone.isPending}
      onSave={saveChanges}
      onClose={onClose}
    >
      <TextField
        name="title"
        label={t('fields.title')}
        placeholder={t('milestones.placeholder')}
        limits={LIMITS.MilestoneCreate.title}
        isWrapping
      />
      <DateField
        name="dueDate"
        label={t('fields.dueDate')}
        validate={date => (date ? undefined : t('milestones.dateRequired'))}
      />
    </FormSheet>
  );
}
