import { getListTasksQueryKey, listTasks } from '@crewfold/api-client';
import { useState } from 'react';

import { FilterChips, PagedList, toOptions } from '../../../components';
import { usePagedQuery } from '../../../hooks';
import { useCurrentUser } from '../../../store/sessionStore';
import { TaskRow } from './TaskRow';

const FILTER_OPTIONS = toOptions({ current: 'Current', finished: 'Finished' });

export function OwnTaskList({ search, onOpen }: { search: string; onOpen: (taskId: string) => void }) {
  const { employeeId } = useCurrentUser();
  const [filter, setFilter] = useState<'current' | 'finished'>('current');
  const params = { search, assigneeId: employeeId, isActive: filter === 'current' };
  const query = usePagedQuery(getListTasksQueryKey(params), (cursor, signal) =>
    listTasks({ ...params, cursor }, signal),
  );
  return (
    <PagedList
      query={query}
      isFiltered={search !== '' || !params.isActive}
      header={<FilterChips label="Show tasks" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />}
      renderItem={(task) => <TaskRow task={task} context={task.projectName} onPress={() => onOpen(task.id)} />}
      empty={{
        icon: 'clipboard-check-outline',
        title: 'Nothing assigned to you',
        message: 'When someone gives you a project task, it appears here and you get a notification.',
      }}
    />
  );
}
