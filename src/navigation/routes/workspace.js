import { MyTasksScreen } from '../../screens/workspace/tasks/MyTasksScreen';
import { UnsentScreen } from '../../screens/workspace/unsent/UnsentScreen';
import { WorkspaceScreen } from '../../screens/workspace/WorkspaceScreen';

export const WORKSPACE_ROUTES = [
  {
    name: 'Workspace',
    component: WorkspaceScreen,
    path: 'collaborations/:collaborationId/workspace',
  },
  { name: 'MyTasks', component: MyTasksScreen, path: 'tasks' },
  { name: 'Unsent', component: UnsentScreen, path: 'unsent' },
];
