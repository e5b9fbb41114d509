import { createProject, updateProject, useGetProjectSummary, type Project } from '@crewfold/api-client';
import { z } from 'zod';

import { Card, FormScreen, QueryScreen, SwitchField, TextField } from '../../components';
import { TASK_PATHS } from '../../constants/stalePaths';
import { useApiForm } from '../../hooks';
import type { ProjectsStackParamList } from '../../navigation/ProjectsStack';
import type { DomainScreenProps } from '../../navigation/types';
import { requireText } from '../../utils/fieldSchemas';

type Props = DomainScreenProps<ProjectsStackParamList, 'ProjectForm'>;

const schema = z.object({
  name: requireText('Enter a name', 120),
  customer: requireText('Enter the customer', 120),
  isArchived: z.boolean(),
});

function ProjectForm({ project, navigation }: { project?: Project; navigation: Props['navigation'] }) {
  const form = useApiForm({
    schema,
    defaultValues: {
      name: project?.name ?? '',
      customer: project?.customer ?? '',
      isArchived: project?.isArchived ?? false,
    },
    send: (values, { id }) => (project ? updateProject(project.id, values) : createProject({ id, ...values })),
    invalidates: TASK_PATHS,
    successMessage: project ? 'Project saved' : 'Project added',
    onSuccess: ({ id }) => (project ? navigation.goBack() : navigation.replace('ProjectDetail', { projectId: id })),
  });
  return (
    <FormScreen
      title={project ? 'Edit project' : 'New project'}
      form={form}
      submitLabel={project ? 'Save' : 'Add project'}
    >
      <Card>
        <TextField control={form.control} name="name" label="Name" returnKeyType="next" />
        <TextField control={form.control} name="customer" label="Customer" autoCapitalize="words" />
        {project && (
          <SwitchField
            control={form.control}
            name="isArchived"
            label="Archived"
            hint="Keeps its tasks and hours, and hides it when people log hours"
          />
        )}
      </Card>
    </FormScreen>
  );
}

function EditProjectForm({ projectId, navigation }: { projectId: string; navigation: Props['navigation'] }) {
  const query = useGetProjectSummary(projectId);
  return (
    <QueryScreen title="Edit project" query={query} isForm>
      {(project) => <ProjectForm project={project} navigation={navigation} />}
    </QueryScreen>
  );
}

export function ProjectFormScreen({ navigation, route: { params } }: Props) {
  return params ? (
    <EditProjectForm projectId={params.projectId} navigation={navigation} />
  ) : (
    <ProjectForm navigation={navigation} />
  );
}
