import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../feedback/ConfirmProvider';

/** Returns `confirmDiscard()`, which resolves to true when the member gives up their edits. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  return () =>
    confirmAction({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

/** Inside a screen's Form: asks before leaving with edits, unless `onSubmit` is what leaves. */
export function LeaveGuard() {
  const navigation = useNavigation();
  const form = useForm();
  const confirmDiscard = useConfirmDiscard();
  const { dirty } = useFormState({ subscription: { dirty: true } });

  usePreventRemove(dirty, async ({ data }) => {
    if (form.getState().submitting || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return null;
}
