import { unlinkTimecard, type Timecard } from '@crewfold/api-client';

import {
  DetailSection,
  IdentityCard,
  Notice,
  Row,
  RowGroup,
  useConfirm,
  type StatusPillProps,
} from '../../../components';
import { useApiAction, useFormat, useShareDownload } from '../../../hooks';
import { formatCount } from '../../../utils/numbers';

function getStatus({ syncStatus }: Timecard, changeCount: number): StatusPillProps {
  if (syncStatus === 'queued') {
    return { label: 'Syncing…', accent: 'blue' };
  }
  if (syncStatus === 'failed') {
    return { label: 'Sync failed', accent: 'error' };
  }
  return changeCount > 0
    ? { label: `${formatCount(changeCount, 'change')} to sync`, accent: 'warning' }
    : { label: 'Up to date', accent: 'success' };
}

export function LinkedTimecard({ timecard, onLink }: { timecard: Timecard; onLink: () => void }) {
  const { name, syncStatus, syncedAt, createdAt, unsyncedEntryCount, deletedEntryCount } = timecard;
  const format = useFormat();
  const confirm = useConfirm();
  const share = useShareDownload();
  const unlink = useApiAction({
    send: () => unlinkTimecard(),
    invalidates: ['/timesheets'],
    successMessage: 'Timecard unlinked',
  });
  const changeCount = unsyncedEntryCount + deletedEntryCount;
  const shareHint = changeCount > 0 ? 'Sync first to include your latest hours' : 'With all your synced hours';

  async function confirmUnlinking() {
    const message = 'Your hours stay in Crewfold. Its copy of the file is deleted.';
    if (await confirm({ title: 'Unlink this timecard?', message, confirmLabel: 'Unlink', isDestructive: true })) {
      unlink.mutate();
    }
  }

  return (
    <>
      <IdentityCard icon="file-table-outline" accent="success" title={name} status={getStatus(timecard, changeCount)} />
      {syncStatus === 'failed' && (
        <Notice tone="error" message="The file could not be updated. Your hours are safe, and Retry adds none twice." />
      )}
      <DetailSection
        items={[
          { label: 'Linked', value: format.dateTime(createdAt) },
          { label: 'Last synced', value: syncedAt ? format.dateTime(syncedAt) : 'Not yet' },
        ]}
      />
      <RowGroup>
        <Row
          icon="share-variant-outline"
          title="Share the file"
          subtitle={share.isPending ? 'Preparing…' : shareHint}
          onPress={() => !share.isPending && share.mutate({ path: '/timesheets/timecard/file', name })}
        />
        <Row icon="file-replace-outline" accent="blue" title="Link another file" onPress={onLink} />
        <Row icon="link-variant-off" accent="error" title="Unlink" onPress={() => void confirmUnlinking()} />
      </RowGroup>
      <Notice message="Sync updates Crewfold’s copy. The file on your phone is not changed." />
    </>
  );
}
