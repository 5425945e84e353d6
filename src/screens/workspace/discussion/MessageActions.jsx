import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDeleteMessage } from '../../../api/messages';
import { ActionSheet } from '../../../components/controls/OverflowMenu';
import { useConfirm } from '../../../components/feedback/ConfirmProvider';
import { useToast } from '../../../components/feedback/ToastProvider';
import { removeItem } from '../../../store/offlineQueue';
import { ReportSheet } from '../../moderation/ReportSheet';
import { useConfirmedDiscard } from '../unsent/useConfirmedDiscard';
import { useCopyText } from '../useCopyText';
import { useWorkspace } from '../WorkspaceContext';

/** Shows the options of `message`, which is null while none is selected. */
export function MessageActions({ message, onClose }) {
  const { t } = useTranslation('workspace');
  const { memberId, isReadOnly } = useWorkspace();
  const confirmAction = useConfirm();
  const showToast = useToast();
  const dispatch = useDispatch();
  const copyText = useCopyText();
  const confirmDiscard = useConfirmedDiscard();
  const deleteMessage = useDeleteMessage();
  const [reportedId, setReportedId] = useState(null);

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('discussion.deleteTitle'),
      message: t('discussion.deleteMessage'),
      confirmLabel: t('discussion.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMessage.mutate(message.id, {
        onError: error => showToast(error.message),
      });
    }
  }

  if (reportedId) {
    return (
      <ReportSheet
        targetType="message"
        targetId={reportedId}
        onClose={() => setReportedId(null)}
      />
    );
  }
  if (!message) {
    return null;
  }
  const isOwn = message.authorId === memberId;
  const actions = [
    {
      label: t('actions.copy'),
      icon: 'content-copy',
      onPress: () => copyText(message.body),
    },
    isOwn &&
      message.id &&
      !isReadOnly && {
        label: t('actions.delete'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: confirmDeletion,
      },
    message.queuedItemId && {
      label: t('actions.discard'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () =>
        confirmDiscard(() => dispatch(removeItem(message.queuedItemId))),
    },
    !isOwn && {
      label: t('actions.report'),
      icon: 'flag-outline',
      onPress: () => setReportedId(message.id),
    },
  ];
  return <ActionSheet actions={actions} onClose={onClose} />;
}
