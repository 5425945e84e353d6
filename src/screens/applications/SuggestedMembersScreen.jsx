import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStaffing } from '../../api/applications';
import { useSuggestedMembers } from '../../api/invitations';
import { SkillTags } from '../../components/display/SkillTags';
import { Text } from '../../components/display/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryFallback } from '../../components/feedback/QueryState';
import { Card } from '../../components/layout/Card';
import { ScreenHeader } from '../../components/layout/Headers';
import { QueryList } from '../../components/layout/QueryList';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { isActive } from '../collaborations/permissions';
import { isRoleFull } from './seats';
import { SuggestedMemberRow } from './SuggestedMemberRow';

function SuggestedMemberCard({ member, role }) {
  return (
    <Card>
      <SuggestedMemberRow member={member} role={role} />
      {Boolean(member.headline) && <Text>{member.headline}</Text>}
      <SkillTags skills={role.skills} matchedSkills={member.matchedSkills} />
    </Card>
  );
}

function SuggestedMemberList({ collaborationId, role }) {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  const query = useSuggestedMembers(role.id);
  return (
    <QueryList
      query={query}
      renderItem={({ item }) => (
        <SuggestedMemberCard member={item} role={role} />
      )}
      empty={
        <EmptyState
          icon="account-search-outline"
          title={t('suggested.emptyTitle')}
          message={t('suggested.emptyMessage')}
          action={{
            label: t('suggested.emptyAction'),
            onPress: () =>
              navigation.navigate('CollaborationForm', { collaborationId }),
          }}
        />
      }
    />
  );
}

export function SuggestedMembersScreen({ navigation, route }) {
  const { t } = useTranslation('applications');
  const { collaborationId, roleId } = route.params;
  const query = useStaffing(collaborationId);
  const role = query.data?.roles.find(({ id }) => id === roleId);
  const hasOpenSeat = role && isActive(query.data) && !isRoleFull(role);
  return (
    <Screen>
      <ScreenHeader title={t('suggested.title')} subtitle={role?.name} />
      {hasOpenSeat ? (
        <SuggestedMemberList collaborationId={collaborationId} role={role} />
      ) : (
        <ScreenBody>
          {query.data ? (
            <EmptyState
              icon="account-check-outline"
              tone="neutral"
              title={t('suggested.closedTitle')}
              message={t('suggested.closedMessage')}
              action={{
                label: t('decisions.emptyAction'),
                onPress: () =>
                  navigation.popTo('Applicants', { collaborationId }),
              }}
            />
          ) : (
            <QueryFallback query={query} />
          )}
        </ScreenBody>
      )}
    </Screen>
  );
}
