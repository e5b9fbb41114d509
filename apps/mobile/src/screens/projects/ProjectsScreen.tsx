import { useState } from 'react';

import { IconButton, RecordPickerSheet, Screen, SearchField, SegmentedControl, toOptions } from '../../components';
import { ACCESS } from '../../constants/access';
import { useAccess, useDisclosure } from '../../hooks';
import type { ProjectsStackParamList } from '../../navigation/ProjectsStack';
import type { DomainScreenProps } from '../../navigation/types';
import { EstimationList } from '../estimations/components/EstimationList';
import { OwnTaskList } from './components/OwnTaskList';
import { ProjectList } from './components/ProjectList';
import { createTaskSource } from './projectSources';

const SEGMENT_LABELS = { projects: 'Projects', tasks: 'My tasks', estimations: 'Estimations' };

export function ProjectsScreen({ navigation }: DomainScreenProps<ProjectsStackParamList, 'ProjectsHome'>) {
  const canPlan = useAccess(ACCESS.manageProjects);
  const canEstimate = useAccess(ACCESS.estimations);
  const [chosenSegment, setSegment] = useState<keyof typeof SEGMENT_LABELS>('projects');
  const [search, setSearch] = useState('');
  const segment = canPlan ? chosenSegment : 'tasks';
  const segments = toOptions(SEGMENT_LABELS).filter(({ value }) => value !== 'estimations' || canEstimate);
  const taskPicker = useDisclosure();
  const addProject = () => navigation.navigate('ProjectForm');

  return (
    <Screen
      title={canPlan ? 'Projects' : 'My tasks'}
      isScrollable={false}
      actions={
        <>
          {segment === 'projects' && (
            <IconButton icon="plus" label="Add a project" variant="solid" onPress={addProject} />
          )}
          {segment === 'estimations' && (
            <IconButton icon="plus" label="New estimation" variant="solid" onPress={taskPicker.open} />
          )}
        </>
      }
      toolbar={
        <>
          {canPlan && <SegmentedControl options={segments} value={segment} onChange={setSegment} />}
          <SearchField label={`Search ${segment}`} onSearch={setSearch} />
        </>
      }
    >
      {segment === 'projects' && (
        <ProjectList
          search={search}
          onAdd={addProject}
          onOpen={(projectId) => navigation.navigate('ProjectDetail', { projectId })}
        />
      )}
      {segment === 'tasks' && (
        <OwnTaskList search={search} onOpen={(taskId) => navigation.navigate('TaskDetail', { taskId })} />
      )}
      {segment === 'estimations' && (
        <EstimationList
          search={search}
          onAdd={taskPicker.open}
          onOpen={(estimationId) => navigation.navigate('EstimationDetail', { estimationId })}
        />
      )}
      <RecordPickerSheet
        title="Which task is it for?"
        isOpen={taskPicker.isOpen}
        onClose={taskPicker.close}
        source={createTaskSource()}
        onPick={({ id }) => navigation.navigate('EstimationForm', { taskId: id })}
      />
    </Screen>
  );
}
