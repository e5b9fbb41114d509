import { useListSuggestedWork, type Work } from '@crewfold/api-client';
import { useState, type ReactNode } from 'react';

import { Button, Icon, Row, RowGroup, Screen, Section } from '../../../components';
import { useFormat } from '../../../hooks';
import { useCurrentUser } from '../../../store/sessionStore';
import { useWeekEntries } from '../hooks/useWeekEntries';
import { describeWork } from '../work';
import { RejectedEntries } from './RejectedEntries';
import { WeekView } from './WeekView';

interface OwnHoursPanelProps {
  toolbar: ReactNode;
  onLogHours: (date: string, work?: Work) => void;
}

export function OwnHoursPanel({ toolbar, onLogHours }: OwnHoursPanelProps) {
  const [date, setDate] = useState(useFormat().today);
  const week = useWeekEntries(useCurrentUser().employeeId, date);
  const suggestions = useListSuggestedWork();
  const suggestedWork = suggestions.data?.results ?? [];

  return (
    <Screen
      title="Timesheet"
      toolbar={toolbar}
      onRefresh={() => Promise.all([week.query.refetch(), suggestions.refetch()])}
      footer={<Button icon="plus" label="Log hours" onPress={() => onLogHours(date)} />}
    >
      <RejectedEntries />
      <WeekView week={week} date={date} onChangeDate={setDate} />
      {suggestedWork.length > 0 && (
        <Section title="Quick log">
          <RowGroup>
            {suggestedWork.map((work) => (
              <Row
                key={work.taskId ?? work.projectId}
                {...describeWork(work)}
                trailing={<Icon name="plus-circle-outline" color="primary" />}
                onPress={() => onLogHours(date, work)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
