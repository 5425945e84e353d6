import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePendingApplications } from '../../api/applications';
import { Button } from '../../components/controls/Button';
import { IconTile } from '../../components/display/IconTile';
import { ProgressBar } from '../../components/display/ProgressBar';
import { Text } from '../../components/display/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { useShareCollaboration } from '../discover/useShareCollaboration';
import { ApplicantList } from './ApplicantList';
import { DeclineRestSheet } from './DeclineSheets';
import { isRoleFull } from './seats';
import { SuggestedMembersPreview } from './SuggestedMembersPreview';

function SeatSummary({ role, onDeclineRest }) {
  const { t } = useTranslation('applications');
  const { filled, seats, pendingCount } = role;
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text variant="caption" color="muted">
          {t('collaborations:seats.filled', { filled, count: seats })}
        </Text>
        <View className="flex-1">
          <ProgressBar value={filled} max={seats} />
        </View>
      </View>
      {isRoleFull(role) && pendingCount > 0 && (
        <>
          <Notice
            tone="warning"
            icon="account-clock-outline"
            title={t('applicants.fullTitle')}
            message={t('applicants.fullMessage', { count: pendingCount })}
          />
          <Button isCompact label={t('decline.rest')} onPress={onDeclineRest} />
        </>
      )}
    </View>
  );
}

function NobodyWaiting({ collaboration }) {
  const { t } = useTranslation('applications');
  const shareCollaboration = useShareCollaboration();
  return (
    <Card className="items-center gap-2">
      <IconTile icon="account-search-outline" size={48} />
      <Text variant="heading">{t('applicants.emptyTitle')}</Text>
      <Text color="muted" className="mb-1 text-center">
        {t('applicants.emptyMessage')}
      </Text>
      <Button
        isCompact
        variant="secondary"
        icon="share-variant-outline"
        label={t('applicants.shareLink')}
        onPress={() => shareCollaboration(collaboration)}
      />
    </Card>
  );
}

function SeatsFilled({ collaborationId }) {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-check-outline"
      tone="success"
      title={t('applicants.filledTitle')}
      message={t('applicants.filledMessage')}
      action={{
        label: t('applicants.filledAction'),
        onPress: () => navigation.navigate('Workspace', { collaborationId }),
      }}
    />
  );
}

/** One role's seats, its pending applicants and, below the last one, members to invite. */
export function RoleApplicants({ collaboration, role }) {
  const query = usePendingApplications(collaboration.id, role.id);
  const [isDecliningRest, setIsDecliningRest] = useState(false);
  const isFull = isRoleFull(role);
  const hasSuggestions = !isFull && query.data && !query.hasNextPage;
  return (
    <>
      <ApplicantList
        query={query}
        header={
          <SeatSummary
            role={role}
            onDeclineRest={() => setIsDecliningRest(true)}
          />
        }
        empty={
          isFull ? (
            <SeatsFilled collaborationId={collaboration.id} />
          ) : (
            <NobodyWaiting collaboration={collaboration} />
          )
        }
        {...(hasSuggestions && {
          ListFooterComponent: (
            <SuggestedMembersPreview
              collaborationId={collaboration.id}
              role={role}
            />
          ),
        })}
      />
      {isDecliningRest && (
        <DeclineRestSheet
          role={role}
          onClose={() => setIsDecliningRest(false)}
        />
      )}
    </>
  );
}
