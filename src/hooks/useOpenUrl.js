import { useTranslation } from 'react-i18next';
import { useToast } from '../components/feedback/ToastProvider';
import { useServices } from '../services/ServicesContext';

/** Returns `openUrl(url)`, which shows a toast if no app on the phone opens `url`. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useToast();
  return async url => {
    try {
      await sharing.openUrl(url);
    } catch {
      showToast(t('errors.linkNotOpened'));
    }
  };
}
