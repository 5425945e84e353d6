import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInvite } from '../../api/invitations';
import { Button } from '../../components/controls/Button';
import { Avatar } from '../../components/display/Avatar';
import { MemberLink } from '../../components/display/MemberRow';
import { Tag, TagRow } from '../../components/display/Tag';
import { Text } from '../../components/display/Text';
import { TrustBadge } from '../../components/display/TrustBadge';
import { useToastedRequest } from '../../hooks/useToastedRequest';
import { getShortName } from '../../utils/text';

function InviteButton({ member, role }) {
  const { t } = useTranslation('applications');
  const awaitWithToast = useToastedRequest();
  const invite = useInvite(role.id, member.id);

  if (member.isInvited || invite.isSuccess) {
    return <Tag icon="check" tone="primary" label={t('suggested.invited')} />;
  }
  return (
    <Button
      isCompact
      variant="secondary"
      label={t('suggested.invite')}
      accessibilityLabel={t('suggested.inviteName', {
        name: member.displayName,
      })}
      isBusy={invite.isPending}
      onPress={() =>
        awaitWithToast(
          invite.mutateAsync(),
          t('suggested.done', { name: getShortName(member) }),
        )
      }
    />
  );
}

export function SuggestedMemberRow({ member, role }) {
  const { t } = useTranslation('applications');
  return (
    <View className="flex-row items-center gap-2">
      <MemberLink
        member={member}
        className="min-h-11 flex-1 flex-row items-center gap-3"
      >
        <Avatar member={member} />
        <View className="flex-1 gap-0.5">
          <TagRow>
            <Text variant="bodyStrong" numberOfLines={2} className="shrink">
              {member.displayName}
            </Text>
            <TrustBadge score={member.trustScore} />
          </TagRow>
          <Text variant="caption" color="muted">
            {t('suggested.matchedSkills', {
              matchedCount: member.matchedSkills.length,
              count: role.skills.length,
            })}
          </Text>
        </View>
      </MemberLink>
      <InviteButton member={member} role={role} />
    </View>
  );
}
