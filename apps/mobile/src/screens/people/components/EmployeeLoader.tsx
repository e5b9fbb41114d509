import { useGetEmployee, type Employee } from '@crewfold/api-client';
import type { ReactNode } from 'react';

import { QueryView, Screen } from '../../../components';

interface EmployeeLoaderProps {
  title: string;
  employeeId: string;
  children: (employee: Employee) => ReactNode;
}

/** Mounts a form screen once its employee has loaded, and shows the query's state under `title` until then. */
export function EmployeeLoader({ title, employeeId, children }: EmployeeLoaderProps) {
  const query = useGetEmployee(employeeId);
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
