import type { Work } from '@crewfold/api-client';
import { useController, type FieldValues } from 'react-hook-form';

import { FieldShell, PickerButton, RecordPickerSheet, type FieldProps } from '../../../components';
import { ACCESS } from '../../../constants/access';
import { useAccess, useDisclosure, useIsOnline } from '../../../hooks';
import { createTaskSource, PROJECT_SOURCE } from '../../projects/projectSources';
import { NO_WORK } from '../work';

/** Holds a `Work`. Choosing a task also chooses its project. */
export function WorkField<Values extends FieldValues, Output>(
  props: Pick<FieldProps<Values, Output>, 'control' | 'name'>,
) {
  const { field } = useController(props);
  const work: Work = field.value;
  const hasTasks = useAccess(ACCESS.projects);
  const isOnline = useIsOnline();
  const projectSheet = useDisclosure();
  const taskSheet = useDisclosure();
  // The phone stores only the list of all tasks.
  const taskSource = createTaskSource((isOnline && work.projectId) || undefined);

  return (
    <>
      <FieldShell label="Project">
        <PickerButton
          label="Project"
          icon="briefcase-outline"
          text={work.projectName}
          placeholder="General work"
          onPress={projectSheet.open}
          onClear={() => field.onChange(NO_WORK)}
        />
        <RecordPickerSheet
          title="Project"
          isOpen={projectSheet.isOpen}
          onClose={projectSheet.close}
          source={PROJECT_SOURCE}
          selectedIds={work.projectId ? [work.projectId] : []}
          onPick={({ id, name }) =>
            id !== work.projectId && field.onChange({ ...NO_WORK, projectId: id, projectName: name })
          }
        />
      </FieldShell>
      {hasTasks && (
        <FieldShell label="Task">
          <PickerButton
            label="Task"
            icon="clipboard-check-outline"
            text={work.taskTitle}
            placeholder="No task"
            onPress={taskSheet.open}
            onClear={() => field.onChange({ ...work, taskId: null, taskTitle: null })}
          />
          <RecordPickerSheet
            title="Task"
            isOpen={taskSheet.isOpen}
            onClose={taskSheet.close}
            source={taskSource}
            selectedIds={work.taskId ? [work.taskId] : []}
            onPick={(_, { id, title, projectId, projectName }) =>
              field.onChange({ projectId, projectName, taskId: id, taskTitle: title })
            }
          />
        </FieldShell>
      )}
    </>
  );
}
