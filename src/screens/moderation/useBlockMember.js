import { useTranslation } from 'react-i18next';
import { useSetBlocked } from '../../api/moderation';
import { useConfirm } from '../../components/feedback/ConfirmProvider';
import { useToast } from '../../components/feedback/ToastProvider';

function useChangeBlock(action) {
  const { t } = useTranslation('moderation');
  const confirmAction = useConfirm();
  const showToast = useToast();
  const setBlocked = useSetBlocked();
  const isBlocked = action === 'block';

  return async ({ id: memberId, displayName: name }) => {
    const isConfirmed = await confirmAction({
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: isBlocked,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await setBlocked.mutateAsync({ memberId, isBlocked });
    } catch (error) {
      showToast(error.message);
      return false;
    }
    showToast(t(`${action}.done`, { name }));
    return true;
  };
}

/** Returns `blockMember(member)`, which asks first and resolves to true once the member is blocked. */
export function useBlockMember() {
  return useChangeBlock('block');
}

/** Returns `unblockMember(member)`, the reverse of `useBlockMember`. */
export function useUnblockMember() {
  return useChangeBlock('unblock');
}
