import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/ToastProvider';
import { useServices } from '../../services/ServicesContext';

export function useCopyText() {
  const { t } = useTranslation('workspace');
  const { sharing } = useServices();
  const showToast = useToast();
  return text => {
    sharing.copyText(text);
    showToast(t('copied'));
  };
}
