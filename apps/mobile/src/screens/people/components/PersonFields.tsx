import { useGetPeopleSummary } from '@crewfold/api-client';
import { useController, type Control } from 'react-hook-form';

import { Card, DateField, EmployeeField, FilterChips, MultiChoiceField, Section, TextField } from '../../../components';
import { useCurrentUser } from '../../../store/sessionStore';
import { formatWeekdays, WEEKDAY_OPTIONS } from '../../../utils/weekdays';
import type { PersonInput, PersonOutput } from '../personForm';

const MAX_SUGGESTION_COUNT = 12;

interface PersonFieldsProps {
  control: Control<PersonInput, unknown, PersonOutput>;
}

/** Offers the existing departments, so that one is not spelt two ways. */
function DepartmentSuggestions({ control }: PersonFieldsProps) {
  const { field } = useController({ control, name: 'department' });
  const departments = useGetPeopleSummary().data?.departments ?? [];
  const options = departments
    .filter(({ name }) => name.toLowerCase().includes(field.value.trim().toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name }) => ({ value: name, label: name }));
  if (options.length === 0 || options.some(({ value }) => value === field.value)) {
    return null;
  }
  return <FilterChips label="Suggestions" options={options} value={field.value} onChange={field.onChange} />;
}

export function ProfileFields({ control }: PersonFieldsProps) {
  return (
    <Card>
      <TextField control={control} name="name" label="Full name" autoCapitalize="words" returnKeyType="next" />
      <TextField control={control} name="department" label="Department" autoCapitalize="words" returnKeyType="next" />
      <DepartmentSuggestions control={control} />
      <TextField control={control} name="jobTitle" label="Job title" placeholder="Optional" returnKeyType="next" />
      <TextField control={control} name="phone" label="Phone" placeholder="Optional" keyboardType="phone-pad" />
      <TextField
        control={control}
        name="email"
        label="Email"
        placeholder="Optional"
        hint="Lets them reset a forgotten password."
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Card>
  );
}

export function EmploymentFields({ control, employeeId }: PersonFieldsProps & { employeeId?: string }) {
  const { workingDays } = useCurrentUser().organisation;
  return (
    <Section title="Employment">
      <Card>
        <DateField control={control} name="joinDate" label="Join date" />
        <EmployeeField
          control={control}
          name="managerId"
          label="Manager"
          placeholder="No manager"
          isClearable
          excludedIds={employeeId ? [employeeId] : []}
        />
        <TextField
          control={control}
          name="employeeNumber"
          label="Employee number"
          placeholder={employeeId ? undefined : 'Automatic'}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <MultiChoiceField
          control={control}
          name="workingDays"
          label="Own working week"
          options={WEEKDAY_OPTIONS}
          hint={`Choose none to follow the organisation: ${formatWeekdays(workingDays)}.`}
        />
      </Card>
    </Section>
  );
}
