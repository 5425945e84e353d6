import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { TagRow } from '../../components/display/Tag';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { formatTimeAgo } from '../../utils/dates';
import { getShortName } from '../../utils/text';
import { useOpenCollaboration } from '../discover/useOpenCollaboration';
import {
  ApplicationStatusTag,
  DeclineNote,
  RoleLink,
} from './ApplicationParts';
import { isRoleFull } from './seats';
import { useWithdrawApplication } from './useWithdrawApplication';

export function OwnApplicationCard({ application }) {
  const { t } = useTranslation('applications');
  const openCollaboration = useOpenCollaboration();
  const withdrawApplication = useWithdrawApplication();
  const { collaboration, role, owner, status, declineNote } = application;
  const isPending = status === 'pending';
  const isWaitingForSeat = isPending && isRoleFull(role);
  return (
    <Card>
      <RoleLink
        collaboration={collaboration}
        role={role}
        onPress={() => openCollaboration(collaboration.id)}
      />
      {isWaitingForSeat && (
        <Text variant="caption" color="muted">
          {t('applied.roleFullNote')}
        </Text>
      )}
      {Boolean(declineNote) && (
        <DeclineNote
          label={t('applied.noteFrom', { name: getShortName(owner) })}
          note={declineNote}
        />
      )}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <TagRow>
            <ApplicationStatusTag status={status} />
            <Text variant="caption" color="muted">
              {formatTimeAgo(application.decidedAt ?? application.createdAt)}
            </Text>
          </TagRow>
        </View>
        {isPending && (
          <View className="-my-2.5 -mr-2">
            <Button
              variant="link"
              label={t('withdraw.action')}
              onPress={() => withdrawApplication(application)}
            />
          </View>
        )}
      </View>
    </Card>
  );
}
