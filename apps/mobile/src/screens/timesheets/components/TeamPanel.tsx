import type { TeamMemberHours } from '@crewfold/api-client';
import { useState, type ReactNode } from 'react';

import { Button, PagedList, Row, RowGroup, Screen } from '../../../components';
import { useFormat } from '../../../hooks';
import { useQueueItems } from '../../../services/queue';
import { getWeekRange } from '../../../utils/dates';
import { formatCount, formatHours } from '../../../utils/numbers';
import { useTeamHours } from '../hooks/useTeam';
import { sumHours } from '../hours';
import { NO_TEAM } from '../teamText';
import { groupEntryKind } from '../timesheetQueue';
import { describeWork } from '../work';
import { RejectedEntries } from './RejectedEntries';
import { WeekStepper } from './WeekStepper';

function PendingGroups() {
  const format = useFormat();
  const items = useQueueItems(groupEntryKind).filter(({ status }) => status === 'pending');
  return (
    <RowGroup>
      {items.map(({ id, payload: { work, date, entries } }) => (
        <Row
          key={id}
          {...describeWork(work, format.date(date), formatCount(entries.length, 'person', 'people'))}
          icon="account-group-outline"
          accent="blue"
          value={formatHours(sumHours(entries))}
          status={{ label: 'Pending', accent: 'warning' }}
        />
      ))}
    </RowGroup>
  );
}

interface TeamPanelProps {
  toolbar: ReactNode;
  onLogHours: () => void;
  onOpenMember: (member: TeamMemberHours, date: string) => void;
}

export function TeamPanel({ toolbar, onLogHours, onOpenMember }: TeamPanelProps) {
  const [date, setDate] = useState(useFormat().today);
  const query = useTeamHours(getWeekRange(date));
  const hasTeam = !query.isLoaded || query.items.length > 0;
  return (
    <Screen
      title="Timesheet"
      toolbar={toolbar}
      isScrollable={false}
      footer={hasTeam && <Button icon="account-group-outline" label="Log team hours" onPress={onLogHours} />}
    >
      <PagedList
        query={query}
        header={
          <>
            <RejectedEntries />
            <PendingGroups />
            <WeekStepper date={date} onChange={setDate} />
          </>
        }
        getGroupTitle={(member) => member.department}
        renderItem={(member) => (
          <Row
            avatarName={member.name}
            title={member.name}
            subtitle={member.jobTitle}
            value={formatHours(member.hours)}
            onPress={() => onOpenMember(member, date)}
          />
        )}
        empty={NO_TEAM}
      />
    </Screen>
  );
}
