import { deleteEmployee, updateEmployee, type Employee } from '@crewfold/api-client';

import { ActionSheet, IconButton, useConfirm, type SheetAction } from '../../../components';
import { PEOPLE_PATHS } from '../../../constants/stalePaths';
import { useApiAction, useDisclosure } from '../../../hooks';
import type { PersonNavigation } from '../PersonScreen';

/** The actions that depend on the person's status. */
export function PersonMenu({ employee, navigation }: { employee: Employee; navigation: PersonNavigation }) {
  const { id: employeeId, name, status, exitDate } = employee;
  const sheet = useDisclosure();
  const confirm = useConfirm();
  const removal = useApiAction({
    send: () => deleteEmployee(employeeId),
    invalidates: PEOPLE_PATHS,
    successMessage: 'Candidate removed',
    onSuccess: () => navigation.goBack(),
  });
  const exitCancellation = useApiAction({
    send: () => updateEmployee(employeeId, { exitDate: null }),
    invalidates: PEOPLE_PATHS,
    successMessage: 'Exit cancelled',
  });

  async function confirmRemoval() {
    const message = "Their details are deleted. This can't be undone.";
    if (await confirm({ title: `Remove ${name}?`, message, confirmLabel: 'Remove', isDestructive: true })) {
      removal.mutate();
    }
  }

  async function confirmExitCancellation() {
    const message = `${name} regains access, and counts as employed since they first joined. For someone who rejoins, add a new employee instead.`;
    if (status === 'active' || (await confirm({ title: 'Undo this exit?', message, confirmLabel: 'Undo exit' }))) {
      exitCancellation.mutate();
    }
  }

  function listActions(): SheetAction[] {
    const openExit = () => navigation.navigate('Exit', { employeeId });
    if (status === 'candidate') {
      return [
        { label: 'History', icon: 'history', onPress: () => navigation.navigate('PersonHistory', { employeeId }) },
        { label: 'Remove candidate', icon: 'delete-outline', isDestructive: true, onPress: confirmRemoval },
      ];
    }
    if (!exitDate) {
      const description = 'Resignation, termination or retirement';
      return [{ label: 'Record exit', description, icon: 'exit-to-app', isDestructive: true, onPress: openExit }];
    }
    return [
      { label: 'Change exit details', icon: 'calendar-edit', onPress: openExit },
      { label: 'Cancel exit', icon: 'undo', onPress: confirmExitCancellation },
    ];
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label="More actions" onPress={sheet.open} />
      <ActionSheet title={name} isOpen={sheet.isOpen} onClose={sheet.close} actions={listActions()} />
    </>
  );
}
