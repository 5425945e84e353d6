import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useMyCollaborationCounts,
  useRefreshMyCollaborations,
} from '../../../api/collaborations';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { TabHeader } from '../../../components/layout/Headers';
import { Screen } from '../../../components/layout/Screen';
import { ActivityButton } from '../../activity/ActivityButton';
import { AppliedList } from '../../applications/AppliedList';
import { ActionTiles } from './ActionTiles';
import { MyCollaborationList } from './MyCollaborationList';

const COUNT_NAME_BY_SEGMENT = {
  owned: 'owned',
  joined: 'joined',
  applied: 'pendingApplications',
};
const SEGMENTS = Object.keys(COUNT_NAME_BY_SEGMENT);

/** A member who owns nothing starts on the segment that has something to show. */
function getDefaultSegment(counts) {
  return (
    SEGMENTS.find(segment => counts?.[COUNT_NAME_BY_SEGMENT[segment]] > 0) ??
    'owned'
  );
}

export function MyCollaborationsScreen({ navigation, route }) {
  const { t } = useTranslation('collaborations');
  const { data: counts } = useMyCollaborationCounts();
  const requestedSegment = route.params?.segment;
  const segment = SEGMENTS.includes(requestedSegment)
    ? requestedSegment
    : getDefaultSegment(counts);
  const refreshCollaborations = useRefreshMyCollaborations();

  // Task and unread counts change in workspaces while this tab stays mounted.
  useFocusEffect(
    useCallback(() => {
      refreshCollaborations();
    }, [refreshCollaborations]),
  );

  const options = Object.entries(COUNT_NAME_BY_SEGMENT).map(
    ([value, countName]) => ({
      value,
      label: [t(`mine.segments.${value}`), counts?.[countName]]
        .filter(Boolean)
        .join(' '),
    }),
  );
  const header = (
    <View className="gap-3">
      <ActionTiles counts={counts} />
      <SegmentedControl
        label={t('mine.title')}
        options={options}
        value={segment}
        onChange={value => navigation.setParams({ segment: value })}
      />
    </View>
  );

  return (
    <Screen>
      <TabHeader title={t('mine.title')}>
        <ActivityButton />
      </TabHeader>
      {segment === 'applied' ? (
        <AppliedList header={header} />
      ) : (
        <MyCollaborationList relation={segment} header={header} />
      )}
    </Screen>
  );
}
