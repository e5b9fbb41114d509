import type { TaskStatus } from '@crewfold/api-client';

import type { IconName, Option, StatusPillProps } from '../../components';

export const TASK_STATUS: Record<TaskStatus, StatusPillProps & { icon: IconName }> = {
  open: { label: 'Open', accent: 'blue', icon: 'circle-outline' },
  doing: { label: 'Doing', accent: 'warning', icon: 'progress-clock' },
  done: { label: 'Done', accent: 'success', icon: 'check-circle-outline' },
};

export const TASK_STATUS_OPTIONS: Option<TaskStatus>[] = (['open', 'doing', 'done'] as const).map((value) => ({
  value,
  label: TASK_STATUS[value].label,
}));

export function isOverdue({ status, dueDate }: { status: TaskStatus; dueDate: string | null }, today: string): boolean {
  return status !== 'done' && dueDate !== null && dueDate < today;
}
