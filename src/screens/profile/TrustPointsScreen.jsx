import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentMember } from '../../api/currentMember';
import { useOwnTrustEvents, useTrustProfile } from '../../api/profiles';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Tag } from '../../components/display/Tag';
import { Text } from '../../components/display/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { Card, RowGroup } from '../../components/layout/Card';
import { ScreenHeader } from '../../components/layout/Headers';
import { QueryList } from '../../components/layout/QueryList';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { formatDate } from '../../utils/dates';
import { EvidenceRow } from './EvidenceCard';
import { formatPoints, joinDetails } from './formatting';
import { KIND_STYLES } from './kindStyles';

const TABS = ['summary', 'history'];

function Points({ points }) {
  const color = { 1: 'success', 0: 'muted', '-1': 'error' }[Math.sign(points)];
  return (
    <Text variant="heading" color={color}>
      {formatPoints(points)}
    </Text>
  );
}

function KindRow({ kind, points, pointsPerEvent, cap }) {
  const { t } = useTranslation('profile');
  return (
    <View className="py-3">
      <EvidenceRow
        {...KIND_STYLES[kind]}
        title={t(`kinds.${kind}.title`)}
        details={[
          t(`kinds.${kind}.rule`, {
            points: formatPoints(pointsPerEvent),
            cap,
          }),
        ]}
      >
        {points === null ? (
          <Tag label={t('points.private')} />
        ) : (
          <Points points={points} />
        )}
      </EvidenceRow>
    </View>
  );
}

function Summary({ query }) {
  const { t } = useTranslation('profile');
  return (
    <QueryState query={query}>
      {({ trust }) => (
        <ScreenBody>
          <RowGroup>
            {trust.pointsByKind.map(entry => (
              <KindRow key={entry.kind} {...entry} />
            ))}
            <View className="flex-row items-center justify-between gap-3 py-3">
              <Text variant="heading">{t('score.title')}</Text>
              <Text variant="title" role="none">
                {t('number', { value: trust.trustScore })}
              </Text>
            </View>
          </RowGroup>
          <Text variant="caption" color="muted">
            {t('points.explanation', { maxScore: trust.maxScore })}
          </Text>
        </ScreenBody>
      )}
    </QueryState>
  );
}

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
        details={[joinDetails(formatDate(event.createdAt), event.subjectTitle)]}
      >
        <Points points={event.points} />
      </EvidenceRow>
    </Card>
  );
}

function History() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  return (
    <QueryList
      query={useOwnTrustEvents()}
      renderItem={({ item }) => <EventCard event={item} />}
      empty={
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
      }
    />
  );
}

export function TrustPointsScreen({ route }) {
  const { t } = useTranslation('profile');
  const { memberId, viewAs } = route.params;
  const isOwn = useCurrentMember().id === memberId && !viewAs;
  const query = useTrustProfile(
    { memberId, viewAs },
    { hasOfflineCopy: isOwn },
  );
  const [tab, setTab] = useState('summary');

  return (
    <Screen>
      <ScreenHeader
        title={t('points.title')}
        subtitle={!isOwn && query.data?.member.displayName}
      />
      {isOwn && (
        <View className="px-5 pb-2">
          <SegmentedControl
            label={t('points.title')}
            options={TABS.map(value => ({
              value,
              label: t(`points.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      {tab === 'summary' ? <Summary query={query} /> : <History />}
    </Screen>
  );
}
