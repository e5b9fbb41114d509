import { getGetEmployeeQueryKey, type Employee } from '@crewfold/api-client';
import { useQueryClient } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';

import { PEOPLE_PATHS } from '../../constants/stalePaths';
import { useApiForm } from '../../hooks';
import type { ApiForm, ApiFormOptions } from '../../hooks/useApiForm';

/** A form that saves an employee. It caches the reply, so that their screen never shows the values from before. */
export function useEmployeeForm<Input extends FieldValues, Output>({
  send,
  ...options
}: Omit<ApiFormOptions<Input, Output, Employee>, 'invalidates'>): ApiForm<Input, Output> {
  const queryClient = useQueryClient();
  return useApiForm({
    ...options,
    invalidates: PEOPLE_PATHS,
    async send(values, context) {
      const employee = await send(values, context);
      queryClient.setQueryData(getGetEmployeeQueryKey(employee.id), employee);
      return employee;
    },
  });
}
