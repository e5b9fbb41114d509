import {
  getListProjectOptionsQueryKey,
  getListTasksQueryKey,
  listProjectOptions,
  listTasks,
  type ProjectOption,
  type Task,
} from '@crewfold/api-client';

import type { RecordSource } from '../../components';

/** The projects that are not archived, which every employee may pick from. */
export const PROJECT_SOURCE: RecordSource<ProjectOption> = {
  getQueryKey: getListProjectOptionsQueryKey,
  list: listProjectOptions,
  toOption: (project) => project,
  emptyMessage: 'A manager or a salesperson adds projects, under Projects.',
};

/** The unfinished tasks that the user may see, optionally of one project. */
export function createTaskSource(projectId?: string): RecordSource<Task> {
  const filter = { projectId, isActive: true };
  return {
    getQueryKey: (params) => getListTasksQueryKey({ ...filter, ...params }),
    list: (params, signal) => listTasks({ ...filter, ...params }, signal),
    toOption: ({ id, title, projectName }) => ({ id, name: title, description: projectName }),
    emptyMessage: 'Unfinished project tasks appear here.',
  };
}
