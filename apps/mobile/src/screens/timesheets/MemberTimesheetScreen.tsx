import { useState } from 'react';

import { Screen } from '../../components';
import type { TimesheetsStackParamList } from '../../navigation/TimesheetsStack';
import type { DomainScreenProps } from '../../navigation/types';
import { WeekView } from './components/WeekView';
import { useWeekEntries } from './hooks/useWeekEntries';

export function MemberTimesheetScreen({ route }: DomainScreenProps<TimesheetsStackParamList, 'MemberTimesheet'>) {
  const [date, setDate] = useState(route.params.date);
  const week = useWeekEntries(route.params.employeeId, date);
  return (
    <Screen title={route.params.name} subtitle="Timesheet" onRefresh={week.query.refetch}>
      <WeekView week={week} date={date} onChangeDate={setDate} />
    </Screen>
  );
}
