import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { useCollaboration } from '../../../api/collaborations';
import { LinkedText } from '../../../components/display/LinkedText';
import {
  hasUsableData,
  QueryState,
} from '../../../components/feedback/QueryState';
import { ScreenHeader } from '../../../components/layout/Headers';
import { Screen, ScreenBody } from '../../../components/layout/Screen';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { MatchNotice } from '../../discover/MatchNotice';
import { useCompletionPrompt } from '../../profile/useCompletionPrompt';
import { isActive, isVisitor } from '../permissions';
import { DetailActions } from './DetailActions';
import { DetailFooter } from './DetailFooter';
import { DetailHeading } from './DetailHeading';
import {
  MilestoneSection,
  Section,
  TeamSection,
  TermsSection,
  TopicSection,
} from './DetailSections';
import { KeyFacts } from './KeyFacts';
import { OwnerNextStep } from './OwnerNextStep';
import { RoleCard } from './RoleCard';
import { StatusNotice } from './StatusNotice';

function DetailContent({ collaboration, onRefresh }) {
  const { t } = useTranslation('collaborations');
  const refreshProps = usePullToRefresh(onRefresh);
  const { need, roles, matchReasons } = collaboration;
  useCompletionPrompt(isVisitor(collaboration) ? undefined : collaboration);

  return (
    <>
      <ScreenBody
        gap={16}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        <View className="gap-3">
          <DetailHeading collaboration={collaboration} />
          <StatusNotice collaboration={collaboration} />
          <KeyFacts collaboration={collaboration} />
          {Boolean(need) && <LinkedText text={need} selectable />}
          {isVisitor(collaboration) && isActive(collaboration) && (
            <MatchNotice reasons={matchReasons} />
          )}
          <OwnerNextStep collaboration={collaboration} />
        </View>
        {roles.length > 0 && (
          <Section title={t('detail.roles')}>
            {roles.map(role => (
              <RoleCard
                key={role.id}
                collaboration={collaboration}
                role={role}
              />
            ))}
          </Section>
        )}
        <TermsSection collaboration={collaboration} />
        <MilestoneSection milestones={collaboration.milestones} />
        <TeamSection collaboration={collaboration} />
        <TopicSection topics={collaboration.topics} />
      </ScreenBody>
      <DetailFooter collaboration={collaboration} />
    </>
  );
}

export function CollaborationDetailScreen({ route }) {
  const query = useCollaboration(route.params.collaborationId);
  return (
    <Screen>
      <ScreenHeader>
        {hasUsableData(query) && <DetailActions collaboration={query.data} />}
      </ScreenHeader>
      <QueryState query={query}>
        {collaboration => (
          <DetailContent
            collaboration={collaboration}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
