import type { Work } from '@crewfold/api-client';

export const NO_WORK: Work = { projectId: null, projectName: null, taskId: null, taskTitle: null };

export function pickWork({ projectId, projectName, taskId, taskTitle }: Work): Work {
  return { projectId, projectName, taskId, taskTitle };
}

/** The title and subtitle of a row that shows `work`. */
export function describeWork({ projectName, taskTitle }: Work, ...details: (string | null)[]) {
  return {
    title: taskTitle ?? projectName ?? 'General work',
    subtitle: [taskTitle && projectName, ...details].filter(Boolean).join(' · '),
  };
}
