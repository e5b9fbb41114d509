import { createTask, updateTask, useGetTask, type Task } from '@crewfold/api-client';
import { z } from 'zod';

import { Card, DateField, EmployeeField, FormScreen, QueryScreen, TextField } from '../../components';
import { TASK_PATHS } from '../../constants/stalePaths';
import { useApiForm } from '../../hooks';
import type { ProjectsStackParamList } from '../../navigation/ProjectsStack';
import type { DomainScreenProps } from '../../navigation/types';
import { allowChoice, allowRecord, allowText, requireText } from '../../utils/fieldSchemas';

const schema = z.object({
  title: requireText('Enter a title'),
  description: allowText(2000),
  assigneeId: allowRecord(),
  dueDate: allowChoice(),
});

function TaskForm({ projectId, task, onSaved }: { projectId: string; task?: Task; onSaved: () => void }) {
  const form = useApiForm({
    schema,
    defaultValues: {
      title: task?.title ?? '',
      description: task?.description ?? '',
      assigneeId: task?.assigneeId ? { id: task.assigneeId, name: task.assigneeName ?? '' } : null,
      dueDate: task?.dueDate ?? '',
    },
    send: ({ assigneeId, ...values }, { id }) =>
      task
        ? // The server refuses an assignee who has left, so an unchanged one is not sent.
          updateTask(task.id, assigneeId === task.assigneeId ? values : { ...values, assigneeId })
        : createTask({ id, projectId, assigneeId, ...values }),
    invalidates: TASK_PATHS,
    successMessage: task ? 'Task saved' : 'Task added',
    onSuccess: onSaved,
  });
  const { control } = form;
  return (
    <FormScreen title={task ? 'Edit task' : 'New task'} form={form} submitLabel={task ? 'Save' : 'Add task'}>
      <Card>
        <TextField control={control} name="title" label="Title" />
        <EmployeeField
          control={control}
          name="assigneeId"
          label="Assignee"
          placeholder="Nobody yet"
          hint="They get a notification."
          isClearable
        />
        <DateField control={control} name="dueDate" label="Due date" placeholder="None" isClearable />
        <TextField control={control} name="description" label="Description" placeholder="Optional" multiline />
      </Card>
    </FormScreen>
  );
}

function EditTaskForm({ taskId, onSaved }: { taskId: string; onSaved: () => void }) {
  const query = useGetTask(taskId);
  return (
    <QueryScreen title="Edit task" query={query} isForm>
      {(task) => <TaskForm projectId={task.projectId} task={task} onSaved={onSaved} />}
    </QueryScreen>
  );
}

export function TaskFormScreen({ navigation, route }: DomainScreenProps<ProjectsStackParamList, 'TaskForm'>) {
  const { projectId, taskId } = route.params;
  const onSaved = () => navigation.goBack();
  return taskId ? (
    <EditTaskForm taskId={taskId} onSaved={onSaved} />
  ) : (
    <TaskForm projectId={projectId} onSaved={onSaved} />
  );
}
