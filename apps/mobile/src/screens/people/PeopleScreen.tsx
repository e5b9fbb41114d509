import { useGetPeopleSummary } from '@crewfold/api-client';
import { useState } from 'react';

import { EmptyState, FilterChips, IconButton, Screen, SearchBar, SegmentedControl } from '../../components';
import type { PeopleStackParamList } from '../../navigation/PeopleStack';
import type { DomainScreenProps } from '../../navigation/types';
import { DepartmentFilter } from './components/DepartmentFilter';
import { EmployeeList, type EmployeeGroup } from './components/EmployeeList';
import { RecruitmentBoard } from './components/RecruitmentBoard';

export function PeopleScreen({ navigation }: DomainScreenProps<PeopleStackParamList, 'PeopleHome'>) {
  const [segment, setSegment] = useState<'employees' | 'recruitment'>('employees');
  const [group, setGroup] = useState<EmployeeGroup>('current');
  const [search, setSearch] = useState('');
  const [department, setDepartment] = useState<string>();
  const { data: summary } = useGetPeopleSummary();
  const isRecruitment = segment === 'recruitment';
  const isBoardEmpty = summary?.candidateCount === 0 && summary.stageCounts.hired === 0;
  const filter = { search: search || undefined, department };
  // The summary counts the whole organisation, so it does not describe a filtered list.
  const counts = search || department ? undefined : summary;

  const openForm = () => navigation.navigate('NewPerson', { status: isRecruitment ? 'candidate' : 'active' });
  const openPerson = (employeeId: string) => navigation.navigate('Person', { employeeId });

  return (
    <Screen
      title="People"
      subtitle={department}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="file-table-outline"
            label="Import or export"
            onPress={() => navigation.navigate('PeopleImport', { screen: 'ImportPeople' })}
          />
          <IconButton
            icon="plus"
            variant="solid"
            label={isRecruitment ? 'Add a candidate' : 'Add an employee'}
            onPress={openForm}
          />
        </>
      }
      toolbar={
        <>
          <SegmentedControl
            options={[
              { value: 'employees', label: 'Employees' },
              { value: 'recruitment', label: 'Recruitment', count: summary?.candidateCount || undefined },
            ]}
            value={segment}
            onChange={setSegment}
          />
          <SearchBar label="Search people" onSearch={setSearch}>
            <DepartmentFilter departments={summary?.departments ?? []} value={department} onChange={setDepartment} />
          </SearchBar>
          {!isRecruitment && (
            <FilterChips
              label="Status"
              options={[
                { value: 'current', label: 'Current', count: counts?.activeCount },
                { value: 'leaving', label: 'Leaving', count: counts?.leavingCount },
                { value: 'left', label: 'Left', count: counts?.exitedCount },
              ]}
              value={group}
              onChange={setGroup}
            />
          )}
        </>
      }
    >
      {isRecruitment && isBoardEmpty && (
        <EmptyState
          icon="account-search-outline"
          title="No candidates yet"
          message="Add an applicant, then move them through interview and offer to hired."
          action={{ label: 'Add a candidate', icon: 'plus', onPress: openForm }}
        />
      )}
      {isRecruitment && !isBoardEmpty && (
        <RecruitmentBoard
          filter={filter}
          counts={counts?.stageCounts}
          onOpen={openPerson}
          onHire={(employeeId) => navigation.navigate('Hire', { employeeId })}
        />
      )}
      {!isRecruitment && <EmployeeList group={group} filter={filter} onOpen={openPerson} />}
    </Screen>
  );
}
