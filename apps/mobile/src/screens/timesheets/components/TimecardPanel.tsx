import { syncTimecard, useGetTimecard } from '@crewfold/api-client';
import type { ReactNode } from 'react';

import { Button, EmptyState, QueryView, Screen } from '../../../components';
import { useApiAction } from '../../../hooks';
import { LinkedTimecard } from './LinkedTimecard';

const SYNC_POLL_INTERVAL_MS = 1000;

export function TimecardPanel({ toolbar, onLink }: { toolbar: ReactNode; onLink: () => void }) {
  const query = useGetTimecard({
    query: { refetchInterval: ({ state }) => state.data?.timecard?.syncStatus === 'queued' && SYNC_POLL_INTERVAL_MS },
  });
  const sync = useApiAction({ send: () => syncTimecard(), invalidates: ['/timesheets/timecard'] });
  const syncStatus = query.data?.timecard?.syncStatus;

  return (
    <Screen
      title="Timesheet"
      toolbar={toolbar}
      onRefresh={query.refetch}
      footer={
        syncStatus && (
          <Button
            icon="sync"
            label={syncStatus === 'failed' ? 'Retry' : 'Sync'}
            isLoading={sync.isPending || syncStatus === 'queued'}
            onPress={() => sync.mutate()}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ timecard }) =>
          timecard ? (
            <LinkedTimecard timecard={timecard} onLink={onLink} />
          ) : (
            <EmptyState
              icon="file-table-outline"
              title="Keep your hours in a spreadsheet?"
              message="Link it to import its rows. Sync then adds the hours you log here to a copy that you can share."
              action={{ label: 'Link a spreadsheet', icon: 'link-variant', onPress: onLink }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
