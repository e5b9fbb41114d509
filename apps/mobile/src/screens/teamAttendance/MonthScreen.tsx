import { useGetAttendanceMonth, type AttendanceMonth, type MonthDay } from '@crewfold/api-client';
import { useState } from 'react';

import { EmptyState, IconButton, QueryView, Row, RowGroup, Screen, Stepper, Text } from '../../components';
import { useFormat } from '../../hooks';
import type { AttendanceStackParamList } from '../../navigation/AttendanceStack';
import type { DomainScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store/sessionStore';
import { addMonthsToMonth } from '../../utils/dates';
import { formatDuration } from '../../utils/numbers';
import { DAY_STATES, describeShifts } from './dayStates';

function DayRow({ day, onPress }: { day: MonthDay; onPress: () => void }) {
  const format = useFormat();
  const state = DAY_STATES[day.state];
  const hasHours = day.minutes > 0;
  return (
    <Row
      icon={state.icon}
      accent={state.accent}
      title={format.date(day.date, 'shortWeekday')}
      subtitle={describeShifts(day.shifts, day.date, format)}
      value={hasHours ? formatDuration(day.minutes) : undefined}
      status={hasHours ? null : state}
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
              <RowGroup>
                {[...attendance.days].reverse().map((day) => (
                  <DayRow key={day.date} day={day} onPress={() => openShiftForm(attendance, day)} />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
