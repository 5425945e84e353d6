import { useTranslation } from 'react-i18next';
import { useDecidedApplications } from '../../api/applications';
import { LinkedText } from '../../components/display/LinkedText';
import { MemberRow } from '../../components/display/MemberRow';
import { TagRow } from '../../components/display/Tag';
import { Text } from '../../components/display/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';
import { ScreenHeader } from '../../components/layout/Headers';
import { QueryList } from '../../components/layout/QueryList';
import { Screen } from '../../components/layout/Screen';
import { formatTimeAgo } from '../../utils/dates';
import { ApplicationStatusTag, DeclineNote } from './ApplicationParts';

function DecisionCard({ application }) {
  const { t } = useTranslation('applications');
  const { applicant, role, pitch, status, declineNote, decidedAt } =
    application;
  return (
    <Card>
      <MemberRow member={applicant} subtitle={role.name} />
      {Boolean(pitch) && <LinkedText text={pitch} />}
      {Boolean(declineNote) && (
        <DeclineNote label={t('decisions.yourNote')} note={declineNote} />
      )}
      <TagRow>
        <ApplicationStatusTag status={status} />
        <Text variant="caption" color="muted">
          {formatTimeAgo(decidedAt)}
        </Text>
      </TagRow>
    </Card>
  );
}

export function PastDecisionsScreen({ navigation, route }) {
  const { t } = useTranslation('applications');
  const { collaborationId } = route.params;
  const query = useDecidedApplications(collaborationId);
  return (
    <Screen>
      <ScreenHeader
        title={t('decisions.title')}
        subtitle={query.data?.[0]?.collaboration.title}
      />
      <QueryList
        query={query}
        renderItem={({ item }) => <DecisionCard application={item} />}
        empty={
          <EmptyState
            icon="history"
            title={t('decisions.emptyTitle')}
            message={t('decisions.emptyMessage')}
            action={{
              label: t('decisions.emptyAction'),
              onPress: () =>
                navigation.popTo('Applicants', { collaborationId }),
            }}
          />
        }
      />
    </Screen>
  );
}
