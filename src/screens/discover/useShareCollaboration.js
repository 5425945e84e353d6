import { useTranslation } from 'react-i18next';
import { getApiUrl } from '../../api/client';
import { useServices } from '../../services/ServicesContext';

/** Returns `shareCollaboration({id, title})`, which opens the phone's share sheet. */
export function useShareCollaboration() {
  const { t } = useTranslation('discover');
  const { sharing } = useServices();
  return ({ id, title }) =>
    sharing.shareText(
      t('share.message', {
        title,
        url: getApiUrl(`/share/collaborations/${id}`),
      }),
    );
}
