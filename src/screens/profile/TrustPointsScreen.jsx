import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentMember } from '../../api/currentMember';
import { useTrustProfile } from '../../api/profiles';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Tag } from '../../components/display/Tag';
import { Text } from '../../components/display/Text';
import { QueryState } from '../../components/feedback/QueryState';
import { RowGroup } from '../../components/layout/Card';
import { ScreenHeader } from '../../components/layout/Headers';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { EvidenceRow } from './EvidenceCard';
import { formatPoints } from './formatting';
import { KIND_STYLES } from './kindStyles';
import { Points } from './Points';
import { TrustEventList } from './TrustEventList';

const TABS = ['summary', 'history'];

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
      {tab === 'summary' ? <Summary query={query} /> : <TrustEventList />}
    </Screen>
  );
}
