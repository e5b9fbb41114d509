import { getListRequestsQueryKey, listRequests, type ListRequestsParams } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';

import { PagedList, type EmptyStateProps } from '../../../components';
import { useFormat, usePagedQuery } from '../../../hooks';
import type { RootNavigation } from '../../../navigation/types';
import { useDecisions } from '../useDecisions';
import { ApprovalCard } from './ApprovalCard';
import { RefuseSheet } from './RefuseSheet';
import { RequestRow } from './RequestRow';

interface RequestListProps {
  params: ListRequestsParams;
  empty: EmptyStateProps;
  isFiltered: boolean;
}

/** The team's pending requests are cards to decide, oldest first. Any other list is history, by month sent. */
export function RequestList({ params: filters, ...listProps }: RequestListProps) {
  const navigation = useNavigation<RootNavigation>();
  const format = useFormat();
  const decisions = useDecisions();
  const isTeam = filters.scope === 'team';
  const isQueue = isTeam && filters.status === 'pending';
  const params: ListRequestsParams = { ...filters, order: isQueue ? 'oldest' : undefined };
  const query = usePagedQuery(getListRequestsQueryKey(params), (cursor, signal) =>
    listRequests({ ...params, cursor }, signal),
  );
  const openRequest = (id: string) => navigation.navigate('Request', { screen: 'RequestDetail', params: { id } });

  return (
    <>
      <PagedList
        {...listProps}
        query={query}
        variant={isQueue ? 'cards' : 'rows'}
        getGroupTitle={isQueue ? undefined : ({ createdAt }) => `Sent in ${format.month(format.dateOf(createdAt))}`}
        renderItem={(request) =>
          isQueue ? (
            <ApprovalCard {...decisions.getButtonProps(request)} onPress={() => openRequest(request.id)} />
          ) : (
            <RequestRow request={request} hasEmployee={isTeam} onPress={() => openRequest(request.id)} />
          )
        }
      />
      <RefuseSheet decisions={decisions} />
    </>
  );
}
