import { useTranslation } from 'react-i18next';
import { useDecline, useDeclineRest } from '../../api/applications';
import { useToast } from '../../components/feedback/ToastProvider';
import { useConfirmDiscard } from '../../components/forms/LeaveGuard';
import { LIMITS } from '../../constants/api';
import { MessageSheet } from './MessageSheet';

function NoteSheet({ submitLabel, getSuccessMessage, onClose, ...props }) {
  const { t } = useTranslation('applications');
  const showToast = useToast();
  const confirmDiscard = useConfirmDiscard();

  function handleSent(result) {
    showToast(getSuccessMessage(result));
    onClose();
  }

  async function handleClose(note) {
    if (!note.trim() || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <MessageSheet
      field={{
        name: 'note',
        label: t('decline.note'),
        hint: t('decline.noteHint'),
        limits: LIMITS.ApplicationDecline.note,
      }}
      button={{ label: submitLabel, variant: 'danger' }}
      onSent={handleSent}
      onClose={handleClose}
      {...props}
    />
  );
}

export function DeclineSheet({ application, onClose }) {
  const { t } = useTranslation('applications');
  const decline = useDecline(application.id);
  return (
    <NoteSheet
      title={t('decline.title', { name: application.applicant.displayName })}
      subtitle={application.role.name}
      submitLabel={t('decline.submit')}
      mutation={decline}
      getSuccessMessage={() => t('decline.done')}
      onClose={onClose}
    />
  );
}

export function DeclineRestSheet({ role, onClose }) {
  const { t } = useTranslation('applications');
  const declineRest = useDeclineRest(role.id);
  return (
    <NoteSheet
      title={t('decline.rest')}
      subtitle={role.name}
      submitLabel={t('decline.restSubmit', { count: role.pendingCount })}
      mutation={declineRest}
      getSuccessMessage={({ declinedCount }) =>
        t('decline.restDone', { count: declinedCount })
      }
      onClose={onClose}
    />
  );
}
