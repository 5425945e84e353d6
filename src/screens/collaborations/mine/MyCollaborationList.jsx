import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  useMyCollaborations,
  useRefreshMyCollaborations,
} from '../../../api/collaborations';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryList } from '../../../components/layout/QueryList';
import { MyCollaborationCard } from './MyCollaborationCard';

const EMPTY_STATES = {
  owned: { icon: 'lightbulb-on-outline', screen: 'CollaborationForm' },
  joined: { icon: 'account-group-outline', screen: 'Discover' },
};

function renderCard({ item }) {
  return <MyCollaborationCard collaboration={item} />;
}

export function MyCollaborationList({ relation, header }) {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const query = useMyCollaborations(relation);
  const refreshCollaborations = useRefreshMyCollaborations();
  const { icon, screen } = EMPTY_STATES[relation];
  return (
    <QueryList
      query={query}
      header={header}
      renderItem={renderCard}
      onRefresh={refreshCollaborations}
      empty={
        <EmptyState
          icon={icon}
          title={t(`mine.empty.${relation}.title`)}
          message={t(`mine.empty.${relation}.message`)}
          action={{
            label: t(`mine.empty.${relation}.action`),
            onPress: () => navigation.navigate(screen),
          }}
        />
      }
    />
  );
}
