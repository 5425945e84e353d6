import { useTranslation } from 'react-i18next';
import { useDismissInvitation } from '../../api/invitations';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { useToastedRequest } from '../../hooks/useToastedRequest';
import { formatTimeAgo } from '../../utils/dates';
import { useOpenCollaboration } from '../discover/useOpenCollaboration';
import { ButtonPair, RoleLink } from './ApplicationParts';

export function InvitationCard({ invitation, onApply }) {
  const { t } = useTranslation('applications');
  const openCollaboration = useOpenCollaboration();
  const awaitWithToast = useToastedRequest();
  const dismissal = useDismissInvitation(invitation.id);
  const { collaboration, role, owner, createdAt } = invitation;
  return (
    <Card isSelected>
      <RoleLink
        collaboration={collaboration}
        role={role}
        onPress={() => openCollaboration(collaboration.id)}
      />
      <Text variant="caption" color="muted">
        {t('invitations.invitedBy', {
          name: owner.displayName,
          time: formatTimeAgo(createdAt),
        })}
      </Text>
      <ButtonPair
        secondary={
          <Button
            isCompact
            variant="secondary"
            label={t('invitations.dismiss')}
            isBusy={dismissal.isPending}
            onPress={() =>
              awaitWithToast(
                dismissal.mutateAsync(),
                t('invitations.dismissed'),
              )
            }
          />
        }
        primary={
          <Button isCompact label={t('invitations.apply')} onPress={onApply} />
        }
      />
    </Card>
  );
}
