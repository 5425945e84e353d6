import { useTranslation } from 'react-i18next';
import { useApplicationsToReview } from '../../api/applications';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ApplicantList } from './ApplicantList';
import { RoleLink } from './ApplicationParts';

export function ToReviewScreen({ navigation }) {
  const { t } = useTranslation('applications');
  const query = useApplicationsToReview();
  return (
    <Screen>
      <ScreenHeader
        title={t('review.title')}
        subtitle={query.data?.length > 1 && t('review.subtitle')}
      />
      <ApplicantList
        query={query}
        renderCardHeader={({ collaboration, role }) => (
          <RoleLink
            collaboration={collaboration}
            role={role}
            onPress={() =>
              navigation.navigate('Applicants', {
                collaborationId: collaboration.id,
                roleId: role.id,
              })
            }
          />
        )}
        empty={
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('review.emptyTitle')}
            message={t('review.emptyMessage')}
            action={{
              label: t('review.emptyAction'),
              onPress: () =>
                navigation.popTo('Tabs', { screen: 'MyCollaborations' }),
            }}
          />
        }
      />
    </Screen>
  );
}
