import { useTranslation } from 'react-i18next';
import {
  useAcceptedAnswers,
  useCompletedCollaborations,
} from '../../api/profiles';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/layout/Headers';
import { QueryList } from '../../components/layout/QueryList';
import { Screen } from '../../components/layout/Screen';
import { AcceptedAnswerCard, CompletedCollaborationCard } from './EvidenceCard';
import { KIND_STYLES } from './kindStyles';

function EvidenceList({ section, kind, ...listProps }) {
  const { t } = useTranslation('profile');
  return (
    <Screen>
      <ScreenHeader title={t(`sections.${section}`)} />
      <QueryList
        empty={
          <EmptyState
            {...KIND_STYLES[kind]}
            title={t('emptyList.title')}
            message={t(`emptyList.${section}`)}
          />
        }
        {...listProps}
      />
    </Screen>
  );
}

export function CompletedCollaborationsScreen({ route }) {
  return (
    <EvidenceList
      section="collaborations"
      kind="collab_completed"
      query={useCompletedCollaborations(route.params)}
      renderItem={({ item }) => (
        <CompletedCollaborationCard collaboration={item} />
      )}
    />
  );
}

export function AcceptedAnswersScreen({ route }) {
  return (
    <EvidenceList
      section="answers"
      kind="answer_accepted"
      query={useAcceptedAnswers(route.params)}
      renderItem={({ item }) => <AcceptedAnswerCard answer={item} />}
    />
  );
}
