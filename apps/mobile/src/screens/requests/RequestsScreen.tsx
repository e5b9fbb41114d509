import { useGetHome } from '@crewfold/api-client';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';

import { ActionSheet, IconButton, Screen, SearchField, SegmentedControl, type EmptyStateProps } from '../../components';
import { ACCESS } from '../../constants/access';
import { useAccess, useDisclosure } from '../../hooks';
import type { RootNavigation } from '../../navigation/types';
import { KindFilter, StatusFilter, type KindFilterValue, type StatusFilterValue } from './components/RequestFilters';
import { RequestList } from './components/RequestList';
import { useRequestKinds } from './requestKinds';
import type { RequestScope, RequestsTabParams } from './types';

type TabParams = { Requests: RequestsTabParams };

const DEFAULT_STATUSES: Record<RequestScope, StatusFilterValue> = { own: undefined, team: 'pending' };

const NOTHING_TO_APPROVE: EmptyStateProps = {
  icon: 'check-all',
  accent: 'success',
  title: 'Nothing to approve',
  message: 'New requests from your team will appear here.',
};

/** Keyed by `scope`, so that each segment starts from its own filters. */
function ScopedRequests({
  scope,
  onScopeChange,
}: {
  scope: RequestScope;
  onScopeChange?: (scope: RequestScope) => void;
}) {
  const navigation = useNavigation<RootNavigation>();
  const newRequestSheet = useDisclosure();
  const kinds = useRequestKinds();
  const approvalCount = useGetHome().data?.approvals?.count;
  const [kind, setKind] = useState<KindFilterValue>();
  const [status, setStatus] = useState(DEFAULT_STATUSES[scope]);
  const [search, setSearch] = useState('');
  const isSearchShown = scope === 'team' && (status !== 'pending' || search !== '');

  function startRequest() {
    const [firstKind] = kinds;
    if (firstKind && kinds.length === 1) {
      firstKind.form.open(navigation);
    } else {
      newRequestSheet.open();
    }
  }

  const noOwnRequests: EmptyStateProps = {
    icon: 'inbox-outline',
    title: 'No requests yet',
    message: 'Send a request, and follow the answer here.',
    action: { label: 'Make a request', icon: 'plus', onPress: startRequest },
  };
  const segments = [
    { value: 'own', label: 'My requests' },
    { value: 'team', label: 'Approvals', count: approvalCount || undefined },
  ] as const;

  return (
    <Screen
      title="Requests"
      isScrollable={false}
      actions={
        <>
          <KindFilter value={kind} onChange={setKind} />
          <IconButton icon="plus" label="New request" variant="solid" onPress={startRequest} />
        </>
      }
      toolbar={
        <>
          {onScopeChange && <SegmentedControl options={segments} value={scope} onChange={onScopeChange} />}
          <StatusFilter value={status} onChange={setStatus} />
          {isSearchShown && <SearchField label="Search by name" onSearch={setSearch} />}
        </>
      }
    >
      <RequestList
        params={{ scope, kind, status, search: search || undefined }}
        isFiltered={Boolean(kind ?? search) || status !== DEFAULT_STATUSES[scope]}
        empty={scope === 'team' ? NOTHING_TO_APPROVE : noOwnRequests}
      />
      <ActionSheet
        title="New request"
        isOpen={newRequestSheet.isOpen}
        onClose={newRequestSheet.close}
        actions={kinds.map(({ label, form: { open, ...form } }) => ({
          label,
          ...form,
          onPress: () => open(navigation),
        }))}
      />
    </Screen>
  );
}

export function RequestsScreen() {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, 'Requests'>>();
  const { params } = useRoute<RouteProp<TabParams, 'Requests'>>();
  if (!useAccess(ACCESS.approvals)) {
    return <ScopedRequests scope="own" />;
  }
  const scope = params?.scope ?? 'own';
  return (
    <ScopedRequests
      key={scope}
      scope={scope}
      onScopeChange={(nextScope) => navigation.setParams({ scope: nextScope })}
    />
  );
}
