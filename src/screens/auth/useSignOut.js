import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useLogOut } from '../../api/auth';
import { useConfirm } from '../../components/feedback/ConfirmProvider';
import { selectQueuedItemCount } from '../../store/offlineQueue';

/** Returns `signOut()`, which asks first if it would discard unsent tasks or messages. */
export function useSignOut() {
  const { t } = useTranslation('auth');
  const count = useSelector(selectQueuedItemCount);
  const confirmAction = useConfirm();
  const logOut = useLogOut();

  return async () => {
    const maySignOut =
      count === 0 ||
      (await confirmAction({
        title: t('signOut.title'),
        message: t('signOut.message', { count }),
        confirmLabel: t('signOut.confirm'),
        isDestructive: true,
      }));
    if (maySignOut) {
      logOut.mutate();
    }
  };
}
