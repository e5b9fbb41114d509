import type { Task } from '@crewfold/api-client';

import { Row } from '../../../components';
import { useFormat } from '../../../hooks';
import { isOverdue, TASK_STATUS } from '../taskStatus';

const OVERDUE_STATUS = { label: 'Overdue', accent: 'error' } as const;

interface TaskRowProps {
  task: Task;
  /** What the list does not already say: the project or the assignee. */
  context: string;
  onPress: () => void;
}

export function TaskRow({ task, context, onPress }: TaskRowProps) {
  const format = useFormat();
  const status = TASK_STATUS[task.status];
  const dueText = task.dueDate && task.status !== 'done' ? `Due ${format.date(task.dueDate, 'short')}` : null;
  return (
    <Row
      icon={status.icon}
      accent={status.accent}
      title={task.title}
      subtitle={[dueText, context].filter(Boolean).join(' · ')}
      status={isOverdue(task, format.today()) ? OVERDUE_STATUS : status}
      onPress={onPress}
    />
  );
}
