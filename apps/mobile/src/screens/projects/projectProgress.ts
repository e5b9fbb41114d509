import type { ProjectSummary } from '@crewfold/api-client';

import { formatCount } from '../../utils/numbers';

/** Rounds down, so that 100% means that every task is done. */
export function formatProgress({ taskCount, doneTaskCount }: ProjectSummary): string {
  return `${taskCount === 0 ? 0 : Math.floor((100 * doneTaskCount) / taskCount)}%`;
}

export function describeProgress({ taskCount, doneTaskCount }: ProjectSummary): string {
  return taskCount === 0 ? 'No tasks yet' : `${doneTaskCount} of ${formatCount(taskCount, 'task')} done`;
}
