import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';

/** Returns `shareCollaboration({title, shareUrl})`, which opens the phone's share sheet. */
export function useShareCollaboration() {
  const { t } = useTranslation('discover');
  const { sharing } = useServices();
  return ({ title, shareUrl }) =>
    sharing.shareText(t('share.message', { title, url: shareUrl }));
}
