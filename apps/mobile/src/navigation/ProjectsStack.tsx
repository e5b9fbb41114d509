import { createStackNavigator } from '@react-navigation/stack';

import { ACCESS } from '../constants/access';
import { EstimationDetailScreen } from '../screens/estimations/EstimationDetailScreen';
import { EstimationFormScreen } from '../screens/estimations/EstimationFormScreen';
import { ProjectDetailScreen } from '../screens/projects/ProjectDetailScreen';
import { ProjectFormScreen } from '../screens/projects/ProjectFormScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { TaskDetailScreen } from '../screens/projects/TaskDetailScreen';
import { TaskFormScreen } from '../screens/projects/TaskFormScreen';
import { requireAccess } from './AccessGuard';
import { STACK_OPTIONS } from './stackOptions';

export type ProjectsStackParamList = {
  ProjectsHome: undefined;
  ProjectDetail: { projectId: string };
  ProjectForm: { projectId: string } | undefined;
  TaskDetail: { taskId: string };
  TaskForm: { projectId: string; taskId?: string };
  EstimationDetail: { estimationId: string };
  /** Edits `estimationId`, or with `isCopy` starts a new draft from it. */
  EstimationForm: { taskId: string; estimationId?: string; isCopy?: boolean };
};

const Stack = createStackNavigator<ProjectsStackParamList>();
const plannersOnly = requireAccess(ACCESS.manageProjects);
const estimatorsOnly = requireAccess(ACCESS.estimations);

export function ProjectsStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="ProjectsHome" component={ProjectsScreen} />
      <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} layout={plannersOnly} />
      <Stack.Screen name="ProjectForm" component={ProjectFormScreen} layout={plannersOnly} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen name="TaskForm" component={TaskFormScreen} layout={plannersOnly} />
      <Stack.Screen name="EstimationDetail" component={EstimationDetailScreen} layout={estimatorsOnly} />
      <Stack.Screen name="EstimationForm" component={EstimationFormScreen} layout={estimatorsOnly} />
    </Stack.Navigator>
  );
}
