import { getListProjectSummariesQueryKey, listProjectSummaries } from '@crewfold/api-client';
import { useState } from 'react';

import { FilterChips, PagedList, toOptions } from '../../../components';
import { usePagedQuery } from '../../../hooks';
import { ProjectCard } from './ProjectCard';

const FILTER_OPTIONS = toOptions({ active: 'Active', archived: 'Archived' });

interface ProjectListProps {
  search: string;
  onOpen: (projectId: string) => void;
  onAdd: () => void;
}

export function ProjectList({ search, onOpen, onAdd }: ProjectListProps) {
  const [filter, setFilter] = useState<'active' | 'archived'>('active');
  const params = { search, isArchived: filter === 'archived' };
  const query = usePagedQuery(getListProjectSummariesQueryKey(params), (cursor, signal) =>
    listProjectSummaries({ ...params, cursor }, signal),
  );
  return (
    <PagedList
      query={query}
      variant="cards"
      isFiltered={search !== '' || params.isArchived}
      header={<FilterChips label="Show projects" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />}
      renderItem={(project) => <ProjectCard project={project} onPress={() => onOpen(project.id)} />}
      empty={{
        icon: 'briefcase-plus-outline',
        title: 'No projects yet',
        message: 'Add a project, then give it tasks that people can log hours on.',
        action: { label: 'Add a project', icon: 'plus', onPress: onAdd },
      }}
    />
  );
}
