import { getListStageChangesQueryKey, listStageChanges } from '@crewfold/api-client';

import { Button, ErrorState, Row, RowGroup, Section, SkeletonRows } from '../../../components';
import { useFormat, usePagedQuery } from '../../../hooks';
import { STAGES } from '../crmStatuses';

export function StageHistory({ opportunityId }: { opportunityId: string }) {
  const format = useFormat();
  const query = usePagedQuery(getListStageChangesQueryKey(opportunityId), (cursor, signal) =>
    listStageChanges(opportunityId, { cursor }, signal),
  );
  if (!query.isLoaded) {
    return query.error || query.isPaused ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <SkeletonRows rowCount={2} />
    );
  }
  return (
    <Section title="Stage history">
      <RowGroup>
        {query.items.map(({ id, stage, changedByName, note, createdAt }) => (
          <Row
            key={id}
            icon="flag-outline"
            accent={STAGES[stage].accent}
            title={STAGES[stage].label}
            subtitle={[`${format.dateTime(createdAt)} · ${changedByName}`, note].filter(Boolean).join('\n')}
          />
        ))}
      </RowGroup>
      {query.hasNextPage && <Button variant="text" label="Show earlier" onPress={query.loadNextPage} />}
    </Section>
  );
}
