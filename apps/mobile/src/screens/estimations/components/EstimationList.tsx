import { getListEstimationsQueryKey, listEstimations, type EstimationStatus } from '@crewfold/api-client';
import { useState } from 'react';

import { FilterChips, PagedList, Row, toOptions } from '../../../components';
import { useFormat, usePagedQuery } from '../../../hooks';
import { ESTIMATION_STATUS } from '../estimationText';

const FILTER_OPTIONS = [{ value: undefined, label: 'All' }, ...toOptions({ draft: 'Draft', sent: 'Sent' })];

interface EstimationListProps {
  search: string;
  onOpen: (estimationId: string) => void;
  onAdd: () => void;
}

export function EstimationList({ search, onOpen, onAdd }: EstimationListProps) {
  const format = useFormat();
  const [status, setStatus] = useState<EstimationStatus>();
  const params = { search, status };
  const query = usePagedQuery(getListEstimationsQueryKey(params), (cursor, signal) =>
    listEstimations({ ...params, cursor }, signal),
  );
  return (
    <PagedList
      query={query}
      isFiltered={search !== '' || status !== undefined}
      header={<FilterChips label="Estimation status" options={FILTER_OPTIONS} value={status} onChange={setStatus} />}
      renderItem={(estimation) => (
        <Row
          title={estimation.taskTitle}
          subtitle={`${estimation.reference} · ${estimation.customer}`}
          value={format.money(estimation.total)}
          status={ESTIMATION_STATUS[estimation.status]}
          onPress={() => onOpen(estimation.id)}
        />
      )}
      empty={{
        icon: 'calculator-variant-outline',
        title: 'No estimations yet',
        message: "Price a project task's materials, labour and overheads, and send it to the customer.",
        action: { label: 'New estimation', icon: 'plus', onPress: onAdd },
      }}
    />
  );
}
