import { deleteTask, updateTask, useGetTask, type Task, type TaskStatus } from '@crewfold/api-client';
import { useQueryClient } from '@tanstack/react-query';

import {
  Button,
  DetailSection,
  IconButton,
  IdentityCard,
  QueryView,
  Screen,
  SegmentedControl,
  Text,
} from '../../components';
import { ACCESS } from '../../constants/access';
import { TASK_PATHS } from '../../constants/stalePaths';
import { buildDeletePrompt, useAccess, useApiAction, useConfirmedAction, useFormat } from '../../hooks';
import type { ProjectsStackParamList } from '../../navigation/ProjectsStack';
import type { DomainScreenProps } from '../../navigation/types';
import { invalidatePaths } from '../../utils/queries';
import { TaskEstimationsSection } from '../estimations/components/TaskEstimationsSection';
import { TaskHoursSection } from './components/TaskHoursSection';
import { isOverdue, TASK_STATUS, TASK_STATUS_OPTIONS } from './taskStatus';

function TaskOverview({ task }: { task: Task }) {
  const format = useFormat();
  const changeStatus = useApiAction({
    send: (status: TaskStatus) => updateTask(task.id, { status }),
    invalidates: TASK_PATHS,
  });
  const status = changeStatus.isPending ? changeStatus.variables : task.status;
  const isLate = isOverdue(task, format.today());
  return (
    <>
      <IdentityCard
        icon={TASK_STATUS[status].icon}
        accent={TASK_STATUS[status].accent}
        title={task.title}
        subtitle={task.projectName}
      >
        {task.description ? <Text>{task.description}</Text> : null}
        <SegmentedControl options={TASK_STATUS_OPTIONS} value={status} onChange={changeStatus.mutate} />
      </IdentityCard>
      <DetailSection
        items={[
          { label: 'Assignee', value: task.assigneeName ?? 'Unassigned' },
          {
            label: isLate ? 'Was due' : 'Due',
            value: task.dueDate && format.relativeDate(task.dueDate),
            color: isLate ? 'error' : undefined,
          },
        ]}
      />
    </>
  );
}

export function TaskDetailScreen({ navigation, route }: DomainScreenProps<ProjectsStackParamList, 'TaskDetail'>) {
  const { taskId } = route.params;
  const queryClient = useQueryClient();
  const canPlan = useAccess(ACCESS.manageProjects);
  const canEstimate = useAccess(ACCESS.estimations);
  const canLogHours = useAccess(ACCESS.timesheets);
  const query = useGetTask(taskId);
  const deletion = useConfirmedAction({
    prompt: buildDeletePrompt('Delete this task?'),
    send: () => deleteTask(taskId),
    invalidates: TASK_PATHS,
    successMessage: 'Task deleted',
    onSuccess: () => navigation.goBack(),
  });
  const task = query.data;

  function logHours({ projectId, projectName, title }: Task) {
    const work = { projectId, projectName, taskId, taskTitle: title };
    navigation.navigate('Timesheets', { screen: 'LogHours', params: { work } });
  }

  return (
    <Screen
      title="Task"
      onRefresh={() => invalidatePaths(queryClient, ['/tasks', '/estimations'])}
      actions={
        task &&
        canPlan && (
          <>
            <IconButton icon="trash-can-outline" label="Delete task" onPress={deletion.request} />
            <IconButton
              icon="pencil-outline"
              label="Edit task"
              onPress={() => navigation.navigate('TaskForm', { projectId: task.projectId, taskId })}
            />
          </>
        )
      }
      footer={task && canLogHours && <Button icon="timer-outline" label="Log hours" onPress={() => logHours(task)} />}
    >
      <QueryView query={query}>
        {(loadedTask) => (
          <>
            <TaskOverview task={loadedTask} />
            {canEstimate && (
              <TaskEstimationsSection
                taskId={taskId}
                onAdd={() => navigation.navigate('EstimationForm', { taskId })}
                onOpen={(estimationId) => navigation.navigate('EstimationDetail', { estimationId })}
              />
            )}
            <TaskHoursSection taskId={taskId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
