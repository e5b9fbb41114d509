import { getListTasksQueryKey, listTasks, useGetProjectSummary, type TaskStatus } from '@crewfold/api-client';
import { useState } from 'react';

import { Button, FilterChips, IconButton, PagedList, Screen } from '../../components';
import { usePagedQuery } from '../../hooks';
import type { ProjectsStackParamList } from '../../navigation/ProjectsStack';
import type { DomainScreenProps } from '../../navigation/types';
import { formatHours } from '../../utils/numbers';
import { TaskRow } from './components/TaskRow';
import { formatProgress } from './projectProgress';
import { TASK_STATUS_OPTIONS } from './taskStatus';

export function ProjectDetailScreen({ navigation, route }: DomainScreenProps<ProjectsStackParamList, 'ProjectDetail'>) {
  const { projectId } = route.params;
  const [status, setStatus] = useState<TaskStatus>();
  const { data: project, refetch: refetchProject } = useGetProjectSummary(projectId);
  const params = { projectId, status };
  const tasks = usePagedQuery(getListTasksQueryKey(params), (cursor, signal) =>
    listTasks({ ...params, cursor }, signal),
  );
  const counts = project && {
    open: project.taskCount - project.doingTaskCount - project.doneTaskCount,
    doing: project.doingTaskCount,
    done: project.doneTaskCount,
  };
  const filterOptions = [
    { value: undefined, label: 'All', count: project?.taskCount },
    ...TASK_STATUS_OPTIONS.map((option) => ({ ...option, count: counts?.[option.value] })),
  ];

  return (
    <Screen
      title={project?.name ?? 'Project'}
      isScrollable={false}
      subtitle={project?.customer}
      hero={{
        label: project?.isArchived ? 'Progress · archived' : 'Progress',
        value: project && formatProgress(project),
        figures: [
          { label: 'Tasks done', value: project && `${project.doneTaskCount} of ${project.taskCount}` },
          { label: 'Hours logged', value: project && formatHours(project.hours) },
        ],
      }}
      actions={
        <IconButton
          icon="pencil-outline"
          label="Edit project"
          variant="onGradient"
          onPress={() => navigation.navigate('ProjectForm', { projectId })}
        />
      }
      footer={<Button icon="plus" label="Add a task" onPress={() => navigation.navigate('TaskForm', { projectId })} />}
    >
      <PagedList
        query={{ ...tasks, refetch: () => Promise.all([tasks.refetch(), refetchProject()]) }}
        isFiltered={status !== undefined}
        header={<FilterChips label="Task status" options={filterOptions} value={status} onChange={setStatus} />}
        renderItem={(task) => (
          <TaskRow
            task={task}
            context={task.assigneeName ?? 'Unassigned'}
            onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
          />
        )}
        empty={{
          icon: 'clipboard-plus-outline',
          title: 'No tasks in this project',
          message: 'Split the work into tasks, and assign each to someone.',
        }}
      />
    </Screen>
  );
}
