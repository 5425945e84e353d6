import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  useCollaborationAction,
  useDeleteDraft,
  useRemoveMember,
} from '../../api/collaborations';
import { useConfirm } from '../../components/feedback/ConfirmProvider';
import { useToast } from '../../components/feedback/ToastProvider';

const DESTRUCTIVE_ACTIONS = ['cancel', 'leave', 'removeMember', 'deleteDraft'];

/**
 * Each returned function asks for confirmation, sends the request, shows the
 * result in a toast and resolves to true on success. `pendingAction` names the
 * function whose request is in flight.
 */
export function useLifecycleActions({ id }) {
  const { t } = useTranslation('collaborations');
  const confirmAction = useConfirm();
  const showToast = useToast();
  const collaborationAction = useCollaborationAction();
  const memberRemoval = useRemoveMember();
  const draftDeletion = useDeleteDraft();
  const request = useMutation({ mutationFn: ({ send }) => send() });

  async function runAction(action, send, textValues) {
    const getText = key => t(`lifecycle.${action}.${key}`, textValues);
    const isConfirmed = await confirmAction({
      title: getText('title'),
      message: getText('message'),
      confirmLabel: getText('confirm'),
      cancelLabel: t('lifecycle.dismiss'),
      isDestructive: DESTRUCTIVE_ACTIONS.includes(action),
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await request.mutateAsync({ action, send });
      showToast(getText('done'));
      return true;
    } catch (error) {
      showToast(error.message);
      return false;
    }
  }

  const createAction = action => () =>
    runAction(action, () => collaborationAction.mutateAsync({ id, action }));

  return {
    pendingAction: request.isPending ? request.variables.action : null,
    start: createAction('start'),
    complete: createAction('complete'),
    cancel: createAction('cancel'),
    leave: createAction('leave'),
    removeMember: member =>
      runAction(
        'removeMember',
        () => memberRemoval.mutateAsync({ id, memberId: member.id }),
        { name: member.displayName },
      ),
    deleteDraft: () =>
      runAction('deleteDraft', () => draftDeletion.mutateAsync(id)),
  };
}
