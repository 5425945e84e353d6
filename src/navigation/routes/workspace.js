import { MyTasksScreen } from '../../screens/workspace/tasks/MyTasksScreen';
import { WorkspaceScreen } from '../../screens/workspace/WorkspaceScreen';

export const WORKSPACE_ROUTES = [
  {
    name: 'Workspace',
    component: WorkspaceScreen,
    path: 'collaborations/:collaborationId/workspace',
  },
  { name: 'MyTasks', component: MyTasksScreen, path: 'tasks' },
];
