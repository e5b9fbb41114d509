import { createEmployee, updateEmployee, useGetEmployee, type Employee } from '@crewfold/api-client';

import { Card, FormScreen, QueryScreen, Section } from '../../components';
import { useFormat } from '../../hooks';
import type { PeopleStackParamList } from '../../navigation/PeopleStack';
import type { DomainScreenProps } from '../../navigation/types';
import { PayFields } from './components/PayFields';
import { EmploymentFields, ProfileFields } from './components/PersonFields';
import { getPersonDefaults, PERSON_SCHEMAS } from './personForm';
import { useEmployeeForm } from './useEmployeeForm';

export function NewPersonScreen({ navigation, route }: DomainScreenProps<PeopleStackParamList, 'NewPerson'>) {
  const { status } = route.params;
  const isCandidate = status === 'candidate';
  const noun = isCandidate ? 'candidate' : 'employee';
  const form = useEmployeeForm({
    schema: isCandidate ? PERSON_SCHEMAS.candidate : PERSON_SCHEMAS.newEmployee,
    defaultValues: getPersonDefaults(undefined, useFormat().today()),
    send: (values, { id }) => createEmployee({ ...values, id, status }),
    successMessage: isCandidate ? 'Candidate added' : 'Employee added',
    // An employee's next step is their login, which their own screen offers.
    onSuccess: ({ id }) => (isCandidate ? navigation.goBack() : navigation.replace('Person', { employeeId: id })),
  });
  return (
    <FormScreen title={`New ${noun}`} form={form} submitLabel={`Add ${noun}`}>
      <ProfileFields control={form.control} />
      {!isCandidate && (
        <>
          <EmploymentFields control={form.control} />
          <Section title="Pay">
            <Card>
              <PayFields control={form.control} />
            </Card>
          </Section>
        </>
      )}
    </FormScreen>
  );
}

function EditPersonForm({ employee, onSaved }: { employee: Employee; onSaved: () => void }) {
  const isCandidate = employee.status === 'candidate';
  const form = useEmployeeForm({
    schema: isCandidate ? PERSON_SCHEMAS.candidate : PERSON_SCHEMAS.employee,
    defaultValues: getPersonDefaults(employee, useFormat().today()),
    send: (values) => updateEmployee(employee.id, values),
    successMessage: 'Profile saved',
    onSuccess: onSaved,
  });
  return (
    <FormScreen title="Edit profile" form={form} submitLabel="Save changes">
      <ProfileFields control={form.control} />
      {!isCandidate && <EmploymentFields control={form.control} employeeId={employee.id} />}
    </FormScreen>
  );
}

export function EditPersonScreen({ navigation, route }: DomainScreenProps<PeopleStackParamList, 'EditPerson'>) {
  const query = useGetEmployee(route.params.employeeId);
  return (
    <QueryScreen title="Edit profile" query={query} isForm>
      {(employee) => <EditPersonForm employee={employee} onSaved={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
