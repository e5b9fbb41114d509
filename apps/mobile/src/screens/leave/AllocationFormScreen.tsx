import { createLeaveAllocation, useGetPeopleSummary, useListLeaveTypes, type LeaveType } from '@crewfold/api-client';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  Card,
  ChoiceField,
  EmployeesField,
  FormScreen,
  NumberField,
  Panel,
  QueryScreen,
  SelectField,
  TextField,
  toOptions,
} from '../../components';
import { BALANCE_PATHS } from '../../constants/stalePaths';
import { useApiForm } from '../../hooks';
import type { LeaveStackParamList } from '../../navigation/LeaveStack';
import type { DomainScreenProps } from '../../navigation/types';
import { listRecords, requireNumber, requireText } from '../../utils/fieldSchemas';
import { formatCount, parseDecimal } from '../../utils/numbers';
import { MAX_YEARLY_DAYS } from './constants';
import { formatSignedDays } from './leaveText';

const TITLE = 'Allocate days';
const AUDIENCE_OPTIONS = toOptions({ people: 'People', department: 'Department', everyone: 'Everyone' });

const schema = z
  .object({
    type: z.string(),
    days: requireNumber('Enter the days', { min: 0.5, max: MAX_YEARLY_DAYS, maxDecimals: 2 }),
    reason: requireText('Enter a reason', 500),
    audience: z.enum(['people', 'department', 'everyone']),
    department: z.string(),
    employeeIds: listRecords(),
  })
  .refine(({ audience, department }) => audience !== 'department' || department !== '', {
    path: ['department'],
    message: 'Choose a department',
  })
  .refine(({ audience, employeeIds }) => audience !== 'people' || employeeIds.length > 0, {
    path: ['employeeIds'],
    message: 'Choose at least one person',
  });

function AllocationForm({ leaveTypes, onSaved }: { leaveTypes: LeaveType[]; onSaved: () => void }) {
  const summary = useGetPeopleSummary().data;
  const form = useApiForm({
    schema,
    defaultValues: { type: 'annual', days: '', reason: '', audience: 'people', department: '', employeeIds: [] },
    send: ({ audience, department, employeeIds, ...values }, { id }) =>
      createLeaveAllocation({
        id,
        ...values,
        department: audience === 'department' ? department : undefined,
        employeeIds: audience === 'people' ? employeeIds : undefined,
      }),
    invalidates: BALANCE_PATHS,
    successMessage: 'Days allocated',
    onSuccess: onSaved,
  });
  const { control } = form;
  const [audience, department, people, daysText] = useWatch({
    control,
    name: ['audience', 'department', 'employeeIds', 'days'],
  });
  const departments = summary?.departments.filter(({ activeCount }) => activeCount > 0) ?? [];
  const employeeCount = {
    people: people.length,
    department: departments.find(({ name }) => name === department)?.activeCount,
    everyone: summary?.activeCount,
  }[audience];
  const days = parseDecimal(daysText);
  const typeOptions = leaveTypes.filter(({ isPaid }) => isPaid).map(({ code, name }) => ({ value: code, label: name }));

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Allocate">
      <Card>
        <ChoiceField control={control} name="audience" label="Give to" options={AUDIENCE_OPTIONS} />
        {audience === 'people' && <EmployeesField control={control} name="employeeIds" label="Chosen people" />}
        {audience === 'department' && (
          <SelectField
            control={control}
            name="department"
            label="Department"
            options={departments.map(({ name }) => ({ value: name, label: name }))}
          />
        )}
      </Card>
      <Card>
        <ChoiceField control={control} name="type" label="Leave type" options={typeOptions} />
        <NumberField control={control} name="days" label="Days each" unit="days" returnKeyType="next" />
        <TextField control={control} name="reason" label="Reason" hint="Each person sees this in their history." />
      </Card>
      {employeeCount && days ? (
        <Panel title={formatCount(employeeCount, 'person', 'people')} value={`${formatSignedDays(days)} each`} />
      ) : null}
    </FormScreen>
  );
}

export function AllocationFormScreen({ navigation }: DomainScreenProps<LeaveStackParamList, 'AllocationForm'>) {
  const query = useListLeaveTypes();
  return (
    <QueryScreen title={TITLE} query={query}>
      {({ results }) => <AllocationForm leaveTypes={results} onSaved={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
