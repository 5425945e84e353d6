import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useTeam } from '../../../api/workspace';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { GAP } from '../../../constants/tokens';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { TabLayout, tabStyles } from '../TabLayout';
import { useWorkspace } from '../WorkspaceContext';
import { ResponsibilitiesSheet } from './ResponsibilitiesSheet';
import { TeammateCard } from './TeammateCard';
import { useLeaveWorkspace } from './useLeaveWorkspace';

function TeamButton() {
  const { t } = useTranslation('workspace');
  const navigation = useNavigation();
  const { collaborationId, isOwner } = useWorkspace();
  const { leaveWorkspace, isLeaving } = useLeaveWorkspace();
  return isOwner ? (
    <Button
      variant="secondary"
      icon="account-plus-outline"
      label={t('members.applicants')}
      onPress={() => navigation.navigate('Applicants', { collaborationId })}
    />
  ) : (
    <Button
      variant="secondary"
      icon="exit-to-app"
      label={t('collaborations:lifecycle.leave.label')}
      isBusy={isLeaving}
      onPress={leaveWorkspace}
    />
  );
}

export function MembersTab() {
  const { t } = useTranslation('workspace');
  const { collaborationId, isReadOnly } = useWorkspace();
  const query = useTeam(collaborationId);
  const { refetch } = query;
  const refreshProps = usePullToRefresh(refetch);
  const [editedTeammate, setEditedTeammate] = useState(null);

  // Task counts and Trust Scores change without a team event.
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  return (
    <>
      <TabLayout query={query} footer={<TeamButton />}>
        {team => (
          <FlatList
            data={team}
            keyExtractor={teammate => teammate.member.id}
            renderItem={({ item }) => (
              <TeammateCard teammate={item} onEdit={setEditedTeammate} />
            )}
            ListFooterComponent={
              team.length === 1 && !isReadOnly ? (
                <Notice
                  title={t('members.aloneTitle')}
                  message={t('members.aloneMessage')}
                />
              ) : null
            }
            refreshControl={<RefreshControl {...refreshProps} />}
            style={tabStyles.list}
            contentContainerStyle={[tabStyles.content, styles.content]}
          />
        )}
      </TabLayout>
      {editedTeammate && (
        <ResponsibilitiesSheet
          teammate={editedTeammate}
          onClose={() => setEditedTeammate(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: GAP } });
