import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { memo, useEffect } from 'react';
import { DiscussionTab } from './discussion/DiscussionTab';
import { MembersTab } from './members/MembersTab';
import { MilestonesTab } from './milestones/MilestonesTab';
import { TasksTab } from './tasks/TasksTab';
import { WorkspaceTabBar } from './WorkspaceTabBar';

const Tabs = createMaterialTopTabNavigator();

// The keys are the values of the Workspace route's `tab` parameter.
const TAB_COMPONENTS = {
  tasks: TasksTab,
  milestones: MilestonesTab,
  discussion: DiscussionTab,
  members: MembersTab,
};

export const WorkspaceTabs = memo(function WorkspaceTabs() {
  const navigation = useNavigation();
  const { tab } = useRoute().params;
  const requestedTab = Object.keys(TAB_COMPONENTS).find(name => name === tab);

  // `initialRouteName` covers opening, and this covers navigating to an open workspace.
  useEffect(() => {
    if (requestedTab) {
      navigation.setParams({ screen: requestedTab, tab: undefined });
    }
  }, [navigation, requestedTab]);

  return (
    <Tabs.Navigator
      initialRouteName={requestedTab}
      backBehavior="none"
      tabBar={props => <WorkspaceTabBar {...props} />}
    >
      {Object.entries(TAB_COMPONENTS).map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
});
