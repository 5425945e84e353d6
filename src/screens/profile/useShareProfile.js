import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';

/** Returns `shareProfile(member)`, which shares the link to the member's public page. */
export function useShareProfile() {
  const { t } = useTranslation('profile');
  const { sharing } = useServices();
  return ({ displayName: name, shareUrl: url }) =>
    sharing.shareText(t('shareMessage', { name, url }));
}
