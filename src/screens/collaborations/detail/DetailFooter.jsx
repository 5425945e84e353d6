import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { useToast } from '../../../components/feedback/ToastProvider';
import { ScreenFooter } from '../../../components/layout/Screen';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { joinFacts } from '../../../utils/facts';
import { listMissingFields } from '../form/formValidation';
import { isOwner, isVisitor } from '../permissions';
import { usePublish } from '../usePublish';

function DraftButton({ collaboration }) {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const showToast = useToast();
  const { publishDraft, isPublishing } = usePublish();
  const collaborationId = collaboration.id;

  return listMissingFields(collaboration).length > 0 ? (
    <Button
      label={t('detail.continueEditing')}
      onPress={() =>
        navigation.navigate('CollaborationForm', { collaborationId })
      }
    />
  ) : (
    <Button
      label={t('form.publish')}
      isBusy={isPublishing}
      onPress={() =>
        publishDraft(collaborationId).catch(error => showToast(error.message))
      }
    />
  );
}

/** The primary button is Applicants while some await a decision, and otherwise the workspace. */
function TeamButtons({ collaboration }) {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const { id: collaborationId, pendingApplicationCount } = collaboration;
  const hasApplicants = pendingApplicationCount > 0;
  // With the full label, the owner's two buttons would need two lines.
  const hasShortLabel = useIsNarrow() && isOwner(collaboration);

  function openScreen(name) {
    const previousRoute = navigation.getState().routes.at(-2);
    const isPrevious =
      previousRoute.name === name &&
      previousRoute.params.collaborationId === collaborationId;
    if (isPrevious) {
      navigation.goBack();
    } else {
      navigation.navigate(name, { collaborationId });
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {isOwner(collaboration) && (
        <View className="grow">
          <Button
            variant={hasApplicants ? 'primary' : 'secondary'}
            label={joinFacts(t('detail.applicants'), pendingApplicationCount)}
            onPress={() => openScreen('Applicants')}
          />
        </View>
      )}
      <View className="grow">
        <Button
          variant={hasApplicants ? 'secondary' : 'primary'}
          label={t(hasShortLabel ? 'detail.workspace' : 'detail.openWorkspace')}
          onPress={() => openScreen('Workspace')}
        />
      </View>
    </View>
  );
}

export function DetailFooter({ collaboration }) {
  if (isVisitor(collaboration)) {
    return null;
  }
  return (
    <ScreenFooter>
      {collaboration.status === 'draft' ? (
        <DraftButton collaboration={collaboration} />
      ) : (
        <TeamButtons collaboration={collaboration} />
      )}
    </ScreenFooter>
  );
}
