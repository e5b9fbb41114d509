import { deleteTimesheetEntry, updateTimesheetEntry, useGetTimesheetEntry } from '@crewfold/api-client';

import { IconButton, QueryScreen, useConfirm } from '../../components';
import { TIMESHEET_PATHS } from '../../constants/stalePaths';
import { useApiAction } from '../../hooks';
import type { TimesheetsStackParamList } from '../../navigation/TimesheetsStack';
import type { DomainScreenProps } from '../../navigation/types';
import { EntryForm } from './components/EntryForm';
import { pickWork } from './work';

const TITLE = 'Edit hours';

export function EditEntryScreen({ navigation, route }: DomainScreenProps<TimesheetsStackParamList, 'EditEntry'>) {
  const { entryId } = route.params;
  const confirm = useConfirm();
  const query = useGetTimesheetEntry(entryId);
  const remove = useApiAction({
    send: () => deleteTimesheetEntry(entryId),
    invalidates: TIMESHEET_PATHS,
    successMessage: 'Hours deleted',
    onSuccess: () => navigation.goBack(),
  });

  async function confirmDeletion() {
    const message = 'A linked timecard loses the row at its next sync.';
    if (await confirm({ title: 'Delete these hours?', message, confirmLabel: 'Delete', isDestructive: true })) {
      remove.mutate();
    }
  }

  return (
    <QueryScreen title={TITLE} query={query} isForm>
      {(entry) => (
        <EntryForm
          title={TITLE}
          employeeId={entry.employeeId}
          entryId={entryId}
          initialValues={{ work: pickWork(entry), date: entry.date, hours: entry.hours, note: entry.note }}
          actions={<IconButton icon="trash-can-outline" label="Delete hours" onPress={() => void confirmDeletion()} />}
          send={({ work: { projectId, taskId }, ...values }) =>
            updateTimesheetEntry(entryId, { projectId, taskId, ...values })
          }
          invalidates={TIMESHEET_PATHS}
          successMessage="Hours saved"
          onSuccess={() => navigation.goBack()}
        />
      )}
    </QueryScreen>
  );
}
