import type { Employee } from '@crewfold/api-client';

import { Row, RowGroup } from '../../../components';
import type { PersonNavigation } from '../PersonScreen';

/** What the other modules hold about an employee. */
export function RecordsSegment({ employee, navigation }: { employee: Employee; navigation: PersonNavigation }) {
  const employeeId = employee.id;
  return (
    <RowGroup>
      <Row
        icon="history"
        accent="slate"
        title="History"
        subtitle="Who changed what, and when"
        onPress={() => navigation.navigate('PersonHistory', { employeeId })}
      />
    </RowGroup>
  );
}
