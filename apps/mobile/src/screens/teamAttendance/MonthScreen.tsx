import { useGetAttendanceMonth, useListRequests, type AttendanceMonth, type MonthDay } from '@crewfold/api-client';
import { useState } from 'react';

import { EmptyState, IconButton, QueryView, Row, RowGroup, Screen, Stepper, Text } from '../../components';
import { useFormat } from '../../hooks';
import type { AttendanceStackParamList } from '../../navigation/AttendanceStack';
import type { DomainScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store/sessionStore';
import { addMonthsToMonth } from '../../utils/dates';
import { formatDuration } from '../../utils/numbers';
import { DAY_STATES, describeShifts } from './dayStates';

const CORRECTION_PILL = { label: 'Correction sent', accent: 'blue' } as const;

function DayRow({ day, hasCorrection, onPress }: { day: MonthDay; hasCorrection: boolean; onPress: () => void }) {
  const format = useFormat();
  const state = DAY_STATES[day.state];
  const hasHours = day.minutes > 0;
  const statePill = hasHours ? null : state;
  return (
    <Row
      icon={state.icon}
      accent={state.accent}
      title={format.date(day.date, 'shortWeekday')}
      subtitle={describeShifts(day.shifts, day.date, format)}
      value={hasHours ? formatDuration(day.minutes) : undefined}
      status={hasCorrection ? CORRECTION_PILL : statePill}
      onPress={onPress}
    />
  );
}

export function MonthScreen({ navigation, route }: DomainScreenProps<AttendanceStackParamList, 'Month'>) {
  const format = useFormat();
  const currentUser = useCurrentUser();
  const employeeId = route.params?.employeeId ?? currentUser.employeeId;
  const isOwn = employeeId === currentUser.employeeId;
  const currentMonth = format.currentMonth();
  const [month, setMonth] = useState(route.params?.month ?? currentMonth);
  const query = useGetAttendanceMonth({ employeeId, month });
  const counts = query.data?.counts;
  const corrections = useListRequests({ employeeId, kind: 'correction', status: 'pending' }).data?.results;

  function openShiftForm({ employeeName }: AttendanceMonth, { date, shifts }: MonthDay) {
    const shift = shifts.at(-1);
    const draft = {
      date,
      checkInTime: shift && format.time(shift.startedAt),
      checkOutTime: shift?.endedAt ? format.time(shift.endedAt) : undefined,
    };
    if (isOwn) {
      navigation.navigate('CorrectionForm', draft);
    } else {
      navigation.navigate('ManualShift', { ...draft, employee: { id: employeeId, name: employeeName } });
    }
  }

  function renderDay(attendance: AttendanceMonth, day: MonthDay) {
    const correction = corrections?.find(({ startDate }) => startDate === day.date);
    const openDay = () =>
      correction
        ? navigation.navigate('Request', { screen: 'RequestDetail', params: { id: correction.id } })
        : openShiftForm(attendance, day);
    return <DayRow key={day.date} day={day} hasCorrection={correction !== undefined} onPress={openDay} />;
  }

  return (
    <Screen
      title={isOwn ? 'My month' : (query.data?.employeeName ?? 'Attendance')}
      actions={
        <IconButton
          icon="history"
          label="History"
          variant="onGradient"
          onPress={() => navigation.navigate('AttendanceHistory', isOwn ? undefined : { employeeId })}
        />
      }
      hero={{
        label: 'Time worked',
        value: query.data && formatDuration(query.data.minutes),
        figures: [
          { label: 'Present', value: counts && String(counts.present) },
          { label: 'On leave', value: counts && String(counts.onLeave) },
          { label: 'Not in', value: counts && String(counts.notIn) },
        ],
      }}
      toolbar={
        <Stepper
          title={format.month(month)}
          unit="month"
          hasNext={month < currentMonth}
          onStep={(step) => setMonth(addMonthsToMonth(month, step))}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(attendance) =>
          attendance.days.length === 0 ? (
            <EmptyState icon="calendar-blank-outline" title="Not employed this month" message="Choose another month." />
          ) : (
            <>
              <Text variant="caption">
                {isOwn ? 'Tap a day to ask for a correction.' : 'Tap a day to record or correct its times.'}
              </Text>
              <RowGroup>{[...attendance.days].reverse().map((day) => renderDay(attendance, day))}</RowGroup>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
