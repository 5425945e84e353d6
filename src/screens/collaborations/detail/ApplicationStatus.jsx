import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/display/Text';
import { Notice } from '../../../components/feedback/Notice';
import { formatTimeAgo } from '../../../utils/dates';
import { getShortName } from '../../../utils/text';
import { useWithdrawApplication } from '../../applications/useWithdrawApplication';

function PendingApplication({ application, isRecruiting }) {
  const { t } = useTranslation('collaborations');
  const withdrawApplication = useWithdrawApplication();
  return (
    <View className="-mb-3 -mr-2 flex-row items-center gap-2">
      <Text variant="caption" color="muted" className="flex-1 py-2">
        {t(isRecruiting ? 'role.pending' : 'role.pendingFull', {
          timeAgo: formatTimeAgo(application.createdAt),
        })}
      </Text>
      <Button
        variant="link"
        label={t('role.withdraw')}
        onPress={() => withdrawApplication(application)}
      />
    </View>
  );
}

/** What became of the viewer's application or invitation to `role`. */
export function ApplicationStatus({ role, owner, isRecruiting }) {
  const { t } = useTranslation('collaborations');
  const { application, isInvited } = role;
  const name = getShortName(owner);

  if (application?.status === 'pending') {
    return (
      <PendingApplication
        application={application}
        isRecruiting={isRecruiting}
      />
    );
  }
  if (isInvited && isRecruiting) {
    return (
      <Notice
        tone="accent"
        icon="email-outline"
        message={t('role.invited', { name })}
      />
    );
  }
  if (application?.status === 'declined') {
    const note = application.declineNote;
    return (
      <Notice
        tone="neutral"
        icon="message-text-outline"
        title={t('role.declined')}
        message={
          note ? t('role.declineNote', { name, note }) : t('role.noDeclineNote')
        }
      />
    );
  }
  return null;
}
