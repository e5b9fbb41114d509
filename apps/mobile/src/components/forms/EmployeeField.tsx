import {
  getListColleaguesQueryKey,
  listColleagues,
  type Colleague,
  type ListColleaguesParams,
} from '@crewfold/api-client';
import type { FieldValues } from 'react-hook-form';

import type { RecordSource } from '../overlays/RecordPickerSheet';
import { RecordField, RecordsField, type RecordFieldProps } from './RecordField';

/** The active employees, optionally of one department or manager. */
export function createColleagueSource(filter?: ListColleaguesParams): RecordSource<Colleague> {
  return {
    getQueryKey: (params) => getListColleaguesQueryKey({ ...filter, ...params }),
    list: (params, signal) => listColleagues({ ...filter, ...params }, signal),
    toOption: ({ id, name, jobTitle, department }) => ({
      id,
      name,
      description: [jobTitle, department].filter(Boolean).join(' · '),
    }),
    hasAvatars: true,
  };
}

type EmployeeFieldProps<Values extends FieldValues, Output> = Omit<
  RecordFieldProps<Values, Output, Colleague>,
  'source'
> & {
  filter?: ListColleaguesParams;
};

export function EmployeeField<Values extends FieldValues, Output>({
  filter,
  ...props
}: EmployeeFieldProps<Values, Output>) {
  return <RecordField icon="account-outline" source={createColleagueSource(filter)} {...props} />;
}

export function EmployeesField<Values extends FieldValues, Output>({
  filter,
  ...props
}: Omit<EmployeeFieldProps<Values, Output>, 'onPicked'>) {
  return <RecordsField icon="account-multiple-outline" source={createColleagueSource(filter)} {...props} />;
}
