import { getListUsersQueryKey, listUsers } from '@crewfold/api-client';
import { useState } from 'react';

import { FilterChips, IconButton, PagedList, Row, Screen, SearchField, toOptions } from '../../components';
import { formatRoles, ROLE_LABELS, type Role } from '../../constants/access';
import { usePagedQuery } from '../../hooks';
import type { AdminStackParamList } from '../../navigation/AdminStack';
import type { DomainScreenProps } from '../../navigation/types';
import { getLoginPill } from './logins';

const ROLE_OPTIONS = [
  { value: undefined, label: 'All' },
  ...toOptions(ROLE_LABELS).filter(({ value }) => value !== 'employee'),
];

export function LoginListScreen({ navigation }: DomainScreenProps<AdminStackParamList, 'LoginList'>) {
  const [search, setSearch] = useState('');
  const [role, setRole] = useState<Role>();
  const params = { search, role };
  const query = usePagedQuery(getListUsersQueryKey(params), (cursor, signal) =>
    listUsers({ ...params, cursor }, signal),
  );
  return (
    <Screen
      title="Logins and roles"
      isScrollable={false}
      actions={
        <IconButton icon="plus" variant="solid" label="Issue a login" onPress={() => navigation.navigate('NewLogin')} />
      }
      toolbar={
        <>
          <SearchField label="Search logins" onSearch={setSearch} />
          <FilterChips label="Role" options={ROLE_OPTIONS} value={role} onChange={setRole} />
        </>
      }
    >
      <PagedList
        query={query}
        isFiltered={Boolean(search || role)}
        empty={{ icon: 'key-outline', title: 'No logins yet', message: 'Issue the first one with +.' }}
        renderItem={(login) => (
          <Row
            avatarName={login.name}
            title={login.name}
            subtitle={`${login.username} · ${formatRoles(login.roles)}`}
            status={getLoginPill(login)}
            onPress={() => navigation.navigate('Login', { userId: login.id })}
          />
        )}
      />
    </Screen>
  );
}
