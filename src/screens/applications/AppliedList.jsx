import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useOwnApplications,
  useRefreshCollaborations,
} from '../../api/applications';
import { useOwnInvitations } from '../../api/invitations';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SectionHeader } from '../../components/layout/Headers';
import { QueryList } from '../../components/layout/QueryList';
import { ApplySheet } from './ApplySheet';
import { InvitationCard } from './InvitationCard';
import { OwnApplicationCard } from './OwnApplicationCard';

function InvitationSection({ query, onApply }) {
  const { t } = useTranslation('applications');
  return (
    <>
      <SectionHeader title={t('invitations.title')} />
      {query.data.map(invitation => (
        <InvitationCard
          key={invitation.id}
          invitation={invitation}
          onApply={() => onApply(invitation)}
        />
      ))}
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('invitations.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      <SectionHeader title={t('applied.title')} />
    </>
  );
}

/** The member's open invitations, then their applications. `header` scrolls above both. */
export function AppliedList({ header }) {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  const refreshCollaborations = useRefreshCollaborations();
  const applicationsQuery = useOwnApplications();
  const invitationsQuery = useOwnInvitations();
  const [invitation, setInvitation] = useState(null);
  return (
    <>
      <QueryList
        query={applicationsQuery}
        onRefresh={refreshCollaborations}
        header={
          <View className="gap-3">
            {header}
            {invitationsQuery.data?.length > 0 && (
              <InvitationSection
                query={invitationsQuery}
                onApply={setInvitation}
              />
            )}
          </View>
        }
        renderItem={({ item }) => <OwnApplicationCard application={item} />}
        empty={
          <EmptyState
            icon="send-outline"
            title={t('applied.emptyTitle')}
            message={t('applied.emptyMessage')}
            action={{
              label: t('applied.emptyAction'),
              onPress: () => navigation.navigate('Discover'),
            }}
          />
        }
      />
      {invitation && (
        <ApplySheet
          collaboration={{
            ...invitation.collaboration,
            owner: invitation.owner,
          }}
          role={invitation.role}
          onClose={() => setInvitation(null)}
        />
      )}
    </>
  );
}
