import {
  getListTeamMembersQueryKey,
  listTeamMembers,
  useCountTeamStates,
  type DayStateCounts,
} from '@crewfold/api-client';
import { useState } from 'react';

import { ActionSheet, FilterChips, IconButton, PagedList, Row, Screen, SearchField, Stepper } from '../../components';
import { ACCESS } from '../../constants/access';
import { useAccess, useDisclosure, useFormat, usePagedQuery, useShareDownload } from '../../hooks';
import type { AttendanceStackParamList } from '../../navigation/AttendanceStack';
import type { DomainScreenProps } from '../../navigation/types';
import { addDaysToDate } from '../../utils/dates';
import { DAY_STATES, describeShifts, type DayState } from './dayStates';

const COUNT_KEYS = {
  present: 'present',
  not_in: 'notIn',
  on_leave: 'onLeave',
  missing_check_out: 'missingCheckOut',
  day_off: 'dayOff',
} as const satisfies Record<DayState, keyof DayStateCounts>;

function buildStateOptions(counts: DayStateCounts | undefined) {
  const options = (Object.keys(COUNT_KEYS) as DayState[]).map((state) => ({
    value: state,
    label: DAY_STATES[state].label,
    count: counts?.[COUNT_KEYS[state]],
  }));
  return [{ value: undefined, label: 'All' }, ...options];
}

function describePresence(counts: DayStateCounts): string {
  const expectedCount = counts.present + counts.notIn + counts.missingCheckOut + counts.onLeave;
  return expectedCount === 0 ? 'Nobody expected' : `${counts.present} of ${expectedCount}`;
}

export function TeamScreen({ navigation }: DomainScreenProps<AttendanceStackParamList, 'Team'>) {
  const format = useFormat();
  const isHr = useAccess(ACCESS.geofences);
  const menu = useDisclosure();
  const share = useShareDownload();
  const [date, setDate] = useState(format.today);
  const [state, setState] = useState<DayState>();
  const [search, setSearch] = useState('');
  const params = { date, state, search };
  const query = usePagedQuery(getListTeamMembersQueryKey(params), (cursor, signal) =>
    listTeamMembers({ ...params, cursor }, signal),
  );
  const { data: counts, refetch: refetchCounts } = useCountTeamStates({ date });
  const month = date.slice(0, 7);

  return (
    <Screen
      title="Team attendance"
      isScrollable={false}
      hero={{ label: 'Present', value: counts && describePresence(counts) }}
      actions={<IconButton icon="dots-horizontal" label="More actions" variant="onGradient" onPress={menu.open} />}
      toolbar={
        <>
          <SearchField label="Search people" onSearch={setSearch} />
          <FilterChips label="Status" options={buildStateOptions(counts)} value={state} onChange={setState} />
        </>
      }
    >
      <PagedList
        query={{ ...query, refetch: () => refetchCounts().then(query.refetch) }}
        isFiltered={search !== '' || state !== undefined}
        header={
          <Stepper
            title={format.relativeDate(date)}
            unit="day"
            hasNext={date < format.today()}
            onStep={(step) => setDate(addDaysToDate(date, step))}
          />
        }
        renderItem={(member) => (
          <Row
            avatarName={member.name}
            title={member.name}
            subtitle={describeShifts(member.shifts, date, format) || member.jobTitle || member.department}
            status={DAY_STATES[member.state]}
            onPress={() => navigation.navigate('Month', { employeeId: member.id, month })}
          />
        )}
        empty={{
          icon: 'account-group-outline',
          title: 'Nobody to show',
          message: 'People appear here once HR names you as their manager.',
        }}
      />
      <ActionSheet
        title="Team attendance"
        isOpen={menu.isOpen}
        onClose={menu.close}
        actions={[
          {
            label: 'Record attendance',
            description: 'For someone without a phone',
            icon: 'account-clock-outline',
            onPress: () => navigation.navigate('ManualShift', { date }),
          },
          {
            label: `Export ${format.month(month)}`,
            description: 'Hours by person and date',
            icon: 'file-excel-outline',
            onPress: () => share.mutate({ path: '/attendance/export', params: { month }, name: 'attendance.xlsx' }),
          },
          ...(isHr
            ? [
                {
                  label: 'Review selfies',
                  description: 'Rejected and offline check-ins',
                  icon: 'face-recognition' as const,
                  onPress: () => navigation.navigate('Review'),
                },
              ]
            : []),
        ]}
      />
    </Screen>
  );
}
