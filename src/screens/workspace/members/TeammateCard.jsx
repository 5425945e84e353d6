import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { LinkedText } from '../../../components/display/LinkedText';
import { MemberRow } from '../../../components/display/MemberRow';
import { Text } from '../../../components/display/Text';
import { Card } from '../../../components/layout/Card';
import { useLifecycleActions } from '../../collaborations/useLifecycleActions';
import { useWorkspace } from '../WorkspaceContext';

export function TeammateCard({ teammate, onEdit }) {
  const { t } = useTranslation('workspace');
  const { collaborationId, memberId, isOwner, isReadOnly } = useWorkspace();
  const { removeMember, pendingAction } = useLifecycleActions({
    id: collaborationId,
  });
  const { member, responsibilities, openTaskCount, doneTaskCount } = teammate;
  const isSelf = member.id === memberId;
  const name = member.displayName;
  const role = teammate.roleName ?? t('members.owner');

  return (
    <Card>
      <MemberRow
        member={member}
        subtitle={isSelf ? t('members.ownRole', { role }) : role}
      />
      {responsibilities ? (
        <LinkedText text={responsibilities} />
      ) : (
        <Text color="muted">{t('members.noResponsibilities')}</Text>
      )}
      <View className="-mb-3.5 min-h-12 flex-row items-center border-t border-border">
        <Text variant="caption" color="muted" className="flex-1">
          {t('members.tasks', { count: openTaskCount, done: doneTaskCount })}
        </Text>
        {!isReadOnly && (
          <View className="-mr-2.5 flex-row items-center">
            {isOwner && !isSelf && (
              <Button
                variant="dangerLink"
                label={t('members.remove')}
                accessibilityLabel={t('members.removeMember', { name })}
                isBusy={pendingAction === 'removeMember'}
                onPress={() => removeMember(member)}
              />
            )}
            {(isOwner || isSelf) && (
              <IconButton
                icon="pencil-outline"
                size={22}
                color="primary"
                label={t('members.edit', { name })}
                onPress={() => onEdit(teammate)}
              />
            )}
          </View>
        )}
      </View>
    </Card>
  );
}
