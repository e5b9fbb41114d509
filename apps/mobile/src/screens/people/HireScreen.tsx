import { hireEmployee, useGetEmployee, type Employee } from '@crewfold/api-client';
import { z } from 'zod';

import { Card, DateField, EmployeeField, FormScreen, QueryScreen, IdentityCard, Notice } from '../../components';
import { useFormat } from '../../hooks';
import type { PeopleStackParamList } from '../../navigation/PeopleStack';
import type { DomainScreenProps } from '../../navigation/types';
import { allowRecord, requireChoice } from '../../utils/fieldSchemas';
import { PayFields } from './components/PayFields';
import { describePosition, getManager } from './employment';
import { getPayDefaults, PAY_SCHEMAS } from './payFields';
import { useEmployeeForm } from './useEmployeeForm';

const schema = z.object({ joinDate: requireChoice('Choose a join date'), managerId: allowRecord(), ...PAY_SCHEMAS });

function HireForm({ candidate, onHired }: { candidate: Employee; onHired: () => void }) {
  const format = useFormat();
  const form = useEmployeeForm({
    schema,
    defaultValues: {
      joinDate: candidate.joinDate ?? format.today(),
      managerId: getManager(candidate),
      ...getPayDefaults(candidate),
    },
    send: (values) => hireEmployee(candidate.id, values),
    successMessage: `${candidate.name} is hired`,
    onSuccess: onHired,
  });
  return (
    <FormScreen title="Hire" form={form} submitLabel="Confirm hire">
      <IdentityCard title={candidate.name} subtitle={describePosition(candidate)} />
      <Card>
        <DateField control={form.control} name="joinDate" label="Join date" />
        <PayFields control={form.control} />
        <EmployeeField control={form.control} name="managerId" label="Manager" placeholder="No manager" isClearable />
      </Card>
      <Notice message="They get an employee number and their share of this year's leave days." />
    </FormScreen>
  );
}

export function HireScreen({ navigation, route }: DomainScreenProps<PeopleStackParamList, 'Hire'>) {
  const { employeeId } = route.params;
  const query = useGetEmployee(employeeId);
  return (
    <QueryScreen title="Hire" query={query} isForm>
      {(candidate) => <HireForm candidate={candidate} onHired={() => navigation.popTo('Person', { employeeId })} />}
    </QueryScreen>
  );
}
