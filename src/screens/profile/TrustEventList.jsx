import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOwnTrustEvents } from '../../api/profiles';
import { Chip, ChipScroller } from '../../components/controls/Chip';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';
import { QueryList } from '../../components/layout/QueryList';
import { ENUMS } from '../../constants/api';
import { formatDate } from '../../utils/dates';
import { joinFacts } from '../../utils/facts';
import { EvidenceRow } from './EvidenceCard';
import { KIND_STYLES } from './kindStyles';
import { Points } from './Points';

function getEventRoute({ collaborationId, threadId }) {
  if (collaborationId) {
    return ['CollaborationDetail', { collaborationId }];
  }
  return threadId ? ['Thread', { threadId }] : null;
}

function EventCard({ event }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const route = getEventRoute(event);
  return (
    <Card onPress={route && (() => navigation.push(...route))}>
      <EvidenceRow
        {...KIND_STYLES[event.kind]}
        title={t(`kinds.${event.kind}.event`, {
          name: event.endorser?.displayName,
          detail: event.detail,
        })}
        details={[joinFacts(formatDate(event.createdAt), event.subjectTitle)]}
      >
        <Points points={event.points} />
      </EvidenceRow>
    </Card>
  );
}

function NoEvents({ kind, onClearKind }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  return kind ? (
    <EmptyState
      {...KIND_STYLES[kind]}
      title={t('points.noneOfKind')}
      action={{
        label: t('actions.clearFilters'),
        variant: 'secondary',
        onPress: onClearKind,
      }}
    />
  ) : (
    <EmptyState
      icon="shield-check"
      tone="success"
      title={t('points.emptyTitle')}
      message={t('points.emptyMessage')}
      action={{
        label: t('points.emptyAction'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
      }}
    />
  );
}

/** The signed-in member's own events, newest first. */
export function TrustEventList() {
  const { t } = useTranslation('profile');
  const [kind, setKind] = useState(null);
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('points.tabs.history')}
        className="pb-1"
      >
        <ChipScroller>
          {[null, ...ENUMS.TrustEventKind].map(option => (
            <Chip
              key={option}
              role="radio"
              label={t(option ? `kinds.${option}.title` : 'points.allKinds')}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </ChipScroller>
      </View>
      <QueryList
        query={useOwnTrustEvents(kind)}
        renderItem={({ item }) => <EventCard event={item} />}
        empty={<NoEvents kind={kind} onClearKind={() => setKind(null)} />}
      />
    </>
  );
}
