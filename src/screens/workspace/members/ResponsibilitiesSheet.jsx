import { useTranslation } from 'react-i18next';
import { useUpdateResponsibilities } from '../../../api/workspace';
import { useToast } from '../../../components/feedback/ToastProvider';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { LIMITS } from '../../../constants/api';
import { useWorkspace } from '../WorkspaceContext';

export function ResponsibilitiesSheet({ teammate, onClose }) {
  const { t } = useTranslation('workspace');
  const { collaborationId } = useWorkspace();
  const showToast = useToast();
  const { member, responsibilities } = teammate;
  const update = useUpdateResponsibilities(collaborationId, member.id);

  async function saveChanges(changes) {
    await update.mutateAsync(changes);
    showToast(t('members.saved'));
  }

  return (
    <FormSheet
      title={member.displayName}
      subtitle={teammate.roleName ?? t('members.owner')}
      initialValues={{ responsibilities: responsibilities ?? '' }}
      isBusy={update.isPending}
      onSave={saveChanges}
      onClose={onClose}
    >
      <TextField
        name="responsibilities"
        label={t('members.responsibilities')}
        placeholder={t('members.placeholder')}
        limits={LIMITS.ResponsibilitiesUpdate.responsibilities}
        multiline
      />
    </FormSheet>
  );
}
