import { useListColleagues } from '@crewfold/api-client';

/** False until the employee's direct reports have loaded. */
export function useHasReports(managerId: string): boolean {
  return Boolean(useListColleagues({ managerId }).data?.results.length);
}
