import { useTranslation } from 'react-i18next';
import { useWithdraw } from '../../api/applications';
import { useConfirm } from '../../components/feedback/ConfirmProvider';
import { useToastedRequest } from '../../hooks/useToastedRequest';

/** Returns `withdrawApplication({id})`, which asks first and shows the result in a toast. */
export function useWithdrawApplication() {
  const { t } = useTranslation('applications');
  const confirmAction = useConfirm();
  const awaitWithToast = useToastedRequest();
  const withdraw = useWithdraw();

  return async ({ id }) => {
    if (withdraw.isPending) {
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('withdraw.title'),
      message: t('withdraw.message'),
      confirmLabel: t('withdraw.confirm'),
      cancelLabel: t('withdraw.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await awaitWithToast(withdraw.mutateAsync(id), t('withdraw.done'));
    }
  };
}
