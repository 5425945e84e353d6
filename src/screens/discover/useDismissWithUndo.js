import { useTranslation } from 'react-i18next';
import {
  useDismissRecommendation,
  useRestoreRecommendation,
} from '../../api/recommendations';
import { useToast } from '../../components/feedback/ToastProvider';

/** Returns `dismissRecommendation(id)`, which offers Undo in a toast. */
export function useDismissWithUndo() {
  const { t } = useTranslation('discover');
  const showToast = useToast();
  const dismissal = useDismissRecommendation();
  const restoration = useRestoreRecommendation();
  const showError = error => showToast(error.message);

  return id => {
    showToast(t('recommendations.dismissed'), {
      label: t('actions.undo'),
      onPress: () => restoration.mutateAsync(id).catch(showError),
    });
    dismissal.mutateAsync(id).catch(showError);
  };
}
