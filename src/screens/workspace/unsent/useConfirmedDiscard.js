import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/feedback/ConfirmProvider';

/** Returns `confirmDiscard(onDiscard)`, which calls `onDiscard` if the member confirms. */
export function useConfirmedDiscard() {
  const { t } = useTranslation('workspace');
  const confirmAction = useConfirm();
  return async onDiscard => {
    const isConfirmed = await confirmAction({
      title: t('queue.discardTitle'),
      message: t('queue.discardMessage'),
      confirmLabel: t('actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard();
    }
  };
}
