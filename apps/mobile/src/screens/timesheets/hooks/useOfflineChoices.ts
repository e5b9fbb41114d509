import type { RecordSource } from '../../../components';
import { ACCESS } from '../../../constants/access';
import { useAccess, usePagedQuery } from '../../../hooks';
import { createTaskSource, PROJECT_SOURCE } from '../../projects/projectSources';
import { useRoster } from './useTeam';

function useFirstPage<Item>(source: RecordSource<Item>, enabled: boolean): void {
  usePagedQuery(source.getQueryKey({}), (cursor, signal) => source.list({ cursor }, signal), { enabled });
}

/** Loads what the timesheet forms choose from, so that they also work after the connection is lost. */
export function useOfflineChoices(): void {
  useFirstPage(PROJECT_SOURCE, true);
  useFirstPage(createTaskSource(), useAccess(ACCESS.projects));
  useRoster();
}
