import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOwnApplications } from '../../../api/applications';
import {
  useMyCollaborationCounts,
  useMyCollaborations,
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

/** A member who owns nothing starts on the segment that has something to show. */
function getDefaultSegment(counts) {
  const segments = Object.keys(COUNT_NAME_BY_SEGMENT);
  return (
    segments.find(segment => counts?.[COUNT_NAME_BY_SEGMENT[segment]] > 0) ??
    'owned'
  );
}

export function MyCollaborationsScreen({ navigation, route }) {
  const { t } = useTranslation('collaborations');
  const { data: counts } = useMyCollaborationCounts();
  // Every segment loads with the tab, so that each has an offline copy.
  const queries = {
    owned: useMyCollaborations('owned'),
    joined: useMyCollaborations('joined'),
    applied: useOwnApplications(),
  };
  const requestedSegment = route.params?.segment;
  const segment = Object.keys(queries).includes(requestedSegment)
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
        <MyCollaborationList
          relation={segment}
          query={queries[segment]}
          header={header}
        />
      )}
    </Screen>
  );
}
