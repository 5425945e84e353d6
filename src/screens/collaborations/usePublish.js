import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCollaborationAction } from '../../api/collaborations';
import { useToast } from '../../components/feedback/ToastProvider';

/**
 * `publishDraft(id)` resolves to true once the draft is published. At the plan limit
 * it opens Plans and resolves to false. Any other failure rejects.
 */
export function usePublish() {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const showToast = useToast();
  const collaborationAction = useCollaborationAction();

  async function publishDraft(id) {
    try {
      await collaborationAction.mutateAsync({ id, action: 'publish' });
    } catch (error) {
      if (error.code !== 'plan_limit_reached') {
        throw error;
      }
      navigation.navigate('Plans', { limit: 'collaborations' });
      return false;
    }
    showToast(t('form.published'));
    return true;
  }

  return { publishDraft, isPublishing: collaborationAction.isPending };
}
