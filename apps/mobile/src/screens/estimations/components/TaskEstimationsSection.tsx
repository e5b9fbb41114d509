import { getListEstimationsQueryKey, listEstimations } from '@crewfold/api-client';

import { Notice, Row, RowGroup, Section, SkeletonRows } from '../../../components';
import { useFormat, usePagedQuery } from '../../../hooks';
import { ESTIMATION_STATUS } from '../estimationText';

interface TaskEstimationsSectionProps {
  taskId: string;
  onOpen: (estimationId: string) => void;
  onAdd: () => void;
}

export function TaskEstimationsSection({ taskId, onOpen, onAdd }: TaskEstimationsSectionProps) {
  const format = useFormat();
  const query = usePagedQuery(
    getListEstimationsQueryKey({ taskId }),
    (cursor, signal) => listEstimations({ taskId, cursor }, signal),
    { loadsAllPages: true },
  );
  const isUnavailable = !query.isLoaded && (Boolean(query.error) || query.isPaused);
  return (
    <Section title="Estimations">
      {isUnavailable && (
        <Notice
          tone="warning"
          message="Estimations could not be loaded."
          action={{ label: 'Retry', onPress: query.retry }}
        />
      )}
      {!query.isLoaded && !isUnavailable && <SkeletonRows rowCount={1} />}
      {query.isLoaded && (
        <RowGroup>
          {query.items.map((estimation) => (
            <Row
              key={estimation.id}
              title={estimation.reference}
              subtitle={`${estimation.authorName} · ${format.date(format.dateOf(estimation.createdAt), 'short')}`}
              value={format.money(estimation.total)}
              status={ESTIMATION_STATUS[estimation.status]}
              onPress={() => onOpen(estimation.id)}
            />
          ))}
          <Row icon="plus" title="New estimation" subtitle="Materials, labour and overheads" onPress={onAdd} />
        </RowGroup>
      )}
    </Section>
  );
}
