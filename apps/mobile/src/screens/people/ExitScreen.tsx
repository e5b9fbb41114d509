import { exitEmployee, useGetEmployee, type Employee, type ExitRequestExitReason } from '@crewfold/api-client';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  Card,
  ChoiceField,
  DateField,
  EmployeeField,
  FormScreen,
  QueryScreen,
  IdentityCard,
  Panel,
  Text,
  toOptions,
} from '../../components';
import { useFormat } from '../../hooks';
import type { PeopleStackParamList } from '../../navigation/PeopleStack';
import type { DomainScreenProps } from '../../navigation/types';
import { allowRecord, requireChoice } from '../../utils/fieldSchemas';
import { PendingRequests, usePendingRequests } from './components/PendingRequests';
import { RequestsAfterExit } from './components/RequestsAfterExit';
import { describePosition, EXIT_REASON_LABELS } from './employment';
import { useEmployeeForm } from './useEmployeeForm';
import { useHasReports } from './useHasReports';

const schema = z.object({
  exitDate: requireChoice('Choose the last working day'),
  exitReason: requireChoice<ExitRequestExitReason>('Choose a reason'),
  successorId: allowRecord(),
});

function ExitForm({ employee, onSaved }: { employee: Employee; onSaved: () => void }) {
  const { id, successorId, successorName, managerName } = employee;
  const format = useFormat();
  const hasReports = useHasReports(id);
  const hasLoadedRequests = usePendingRequests(id).isSuccess;
  const form = useEmployeeForm({
    schema,
    defaultValues: {
      exitDate: employee.exitDate ?? '',
      exitReason: employee.exitReason,
      successorId: successorId ? { id: successorId, name: successorName ?? '' } : null,
    },
    send: (values) => exitEmployee(id, values),
    successMessage: 'Exit recorded',
    onSuccess: onSaved,
  });
  const exitDate = useWatch({ control: form.control, name: 'exitDate' });
  const isImmediate = Boolean(exitDate && exitDate < format.today());
  const deadline = exitDate ? format.date(exitDate) : 'the last day';

  return (
    <FormScreen title="Record exit" form={form} submitLabel="Confirm exit" isSubmitDisabled={!hasLoadedRequests}>
      <IdentityCard title={employee.name} subtitle={describePosition(employee)} />
      <PendingRequests employeeId={id} />
      <Card>
        <DateField
          control={form.control}
          name="exitDate"
          label="Last working day"
          minDate={employee.joinDate ?? undefined}
        />
        <ChoiceField control={form.control} name="exitReason" label="Reason" options={toOptions(EXIT_REASON_LABELS)} />
        {hasReports && (
          <EmployeeField
            control={form.control}
            name="successorId"
            label="Their team will report to"
            placeholder={managerName ?? 'Nobody'}
            isClearable
            excludedIds={[id]}
          />
        )}
      </Card>
      {exitDate ? <RequestsAfterExit employeeId={id} exitDate={exitDate} /> : null}
      <Panel
        accent={isImmediate ? 'warning' : 'primary'}
        title={isImmediate ? 'As soon as you confirm' : `After ${deadline}`}
        caption="Payslips, letters, attendance and history stay."
      >
        <Text>Their access ends, pending requests are cancelled, and their face enrolment is deleted.</Text>
      </Panel>
    </FormScreen>
  );
}

export function ExitScreen({ navigation, route }: DomainScreenProps<PeopleStackParamList, 'Exit'>) {
  const query = useGetEmployee(route.params.employeeId);
  return (
    <QueryScreen title="Record exit" query={query} isForm>
      {(employee) => <ExitForm employee={employee} onSaved={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
