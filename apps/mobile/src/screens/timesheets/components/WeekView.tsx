import { useNavigation } from '@react-navigation/native';

import { Notice, Row, RowGroup, Section, SkeletonRows, type IconName } from '../../../components';
import { useFormat } from '../../../hooks';
import { formatHours } from '../../../utils/numbers';
import type { WeekEntries, WeekEntry } from '../hooks/useWeekEntries';
import { describeWork } from '../work';
import { WeekChart } from './WeekChart';
import { WeekStepper } from './WeekStepper';

const PENDING_STATUS = { label: 'Pending', accent: 'warning' } as const;
const SOURCES: Record<WeekEntry['source'], { icon: IconName; text: string | null }> = {
  quick: { icon: 'timer-outline', text: null },
  group: { icon: 'account-group-outline', text: 'Team timesheet' },
  sheet: { icon: 'file-table-outline', text: 'From the timecard' },
};

function EntryRow({ entry }: { entry: WeekEntry }) {
  const navigation = useNavigation();
  const source = SOURCES[entry.source];
  const edit = () => navigation.navigate('Timesheets', { screen: 'EditEntry', params: { entryId: entry.id } });
  return (
    <Row
      {...describeWork(entry, entry.note, source.text)}
      icon={source.icon}
      accent="blue"
      value={formatHours(entry.hours)}
      status={entry.isPending ? PENDING_STATUS : null}
      onPress={entry.isPending ? undefined : edit}
    />
  );
}

interface WeekViewProps {
  week: WeekEntries;
  date: string;
  onChangeDate: (date: string) => void;
}

/** The daily totals of one employee's week, and the entries of the chosen day. */
export function WeekView({ week: { query, entries }, date, onChangeDate }: WeekViewProps) {
  const format = useFormat();
  const dayEntries = entries.filter((entry) => entry.date === date);
  const isUnavailable = Boolean(query.error) || (query.isPaused && !query.isLoaded);
  return (
    <>
      <WeekStepper date={date} onChange={onChangeDate} />
      <WeekChart entries={entries} isLoaded={query.isLoaded} selectedDate={date} onSelect={onChangeDate} />
      <Section title={format.relativeDate(date)}>
        {isUnavailable && (
          <Notice
            tone="warning"
            message="This week could not be loaded, so some hours may be missing here."
            action={{ label: 'Retry', onPress: query.retry }}
          />
        )}
        {!query.isLoaded && !isUnavailable && <SkeletonRows rowCount={2} />}
        <RowGroup>
          {dayEntries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
          {query.isLoaded && dayEntries.length === 0 && (
            <Row
              icon="timer-sand-empty"
              accent="slate"
              title="No hours logged"
              subtitle="Entries for this day appear here."
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}
