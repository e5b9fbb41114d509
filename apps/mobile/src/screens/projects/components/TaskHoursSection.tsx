import { useGetTaskHours } from '@crewfold/api-client';

import { DetailRow, QueryView, Row, RowGroup, Section, SkeletonRows } from '../../../components';
import { formatHours } from '../../../utils/numbers';

export function TaskHoursSection({ taskId }: { taskId: string }) {
  const query = useGetTaskHours(taskId);
  return (
    <Section title="Logged hours">
      <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {({ people, totalHours }) => (
          <RowGroup>
            {people.length === 0 && (
              <Row icon="timer-outline" accent="slate" title="No hours yet" subtitle="They appear here by person." />
            )}
            {people.map(({ employeeId, name, totalHours: hours }) => (
              <Row key={employeeId} avatarName={name} title={name} value={formatHours(hours)} />
            ))}
            {people.length > 1 && <DetailRow isTotal label="Total" value={formatHours(totalHours)} />}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
