import { resetFace, useListUsers, type Employee } from '@crewfold/api-client';

import { Row, RowGroup, useConfirm } from '../../../components';
import { ACCESS } from '../../../constants/access';
import { PEOPLE_PATHS } from '../../../constants/stalePaths';
import { useAccess, useApiAction } from '../../../hooks';
import type { PersonNavigation } from '../PersonScreen';

function FaceEnrolmentRow({ employee: { id, name }, isEnrolled }: { employee: Employee; isEnrolled: boolean }) {
  const confirm = useConfirm();
  const reset = useApiAction({
    send: () => resetFace({ employeeId: id }),
    invalidates: PEOPLE_PATHS,
    successMessage: 'Face enrolment reset',
  });

  async function confirmReset() {
    const message = `${name} will enrol again before their next check-in.`;
    if (
      await confirm({ title: 'Reset face enrolment?', message, confirmLabel: 'Confirm reset', isDestructive: true })
    ) {
      reset.mutate();
    }
  }

  return (
    <Row
      icon="face-recognition"
      accent="cyan"
      title={isEnrolled ? 'Reset face enrolment' : 'Face not enrolled'}
      subtitle={isEnrolled ? "If they aren't recognised" : 'They enrol at their next check-in'}
      onPress={isEnrolled ? confirmReset : undefined}
    />
  );
}

/** What the other modules hold about an employee. */
export function RecordsSegment({ employee, navigation }: { employee: Employee; navigation: PersonNavigation }) {
  const { id: employeeId, name } = employee;
  const hasAttendance = useAccess(ACCESS.teamAttendance);
  const hasLetters = useAccess(ACCESS.issueLetters);
  const login = useListUsers({ employeeId }).data?.results[0];
  return (
    <RowGroup>
      <Row
        icon="beach"
        accent="teal"
        title="Leave balances"
        subtitle="Days left, and adjustments"
        onPress={() => navigation.navigate('Leave', { screen: 'EmployeeBalances', params: { employeeId } })}
      />
      <Row
        icon="inbox-outline"
        accent="orange"
        title="Requests"
        subtitle="Leave, overtime and corrections"
        onPress={() => navigation.navigate('Request', { screen: 'EmployeeRequests', params: { employeeId } })}
      />
      {hasAttendance && (
        <Row
          icon="calendar-clock"
          accent="warning"
          title="Attendance"
          subtitle="Day by day, for any month"
          onPress={() => navigation.navigate('Attendance', { screen: 'Month', params: { employeeId } })}
        />
      )}
      {hasLetters && (
        <Row
          icon="file-certificate-outline"
          accent="pink"
          title="Letters"
          subtitle="Awards and certificates"
          onPress={() =>
            navigation.navigate('Letters', { screen: 'LetterList', params: { employee: { id: employeeId, name } } })
          }
        />
      )}
      <Row
        icon="history"
        accent="slate"
        title="History"
        subtitle="Who changed what, and when"
        onPress={() => navigation.navigate('PersonHistory', { employeeId })}
      />
      {hasAttendance && login && employee.status === 'active' && (
        <FaceEnrolmentRow employee={employee} isEnrolled={login.isFaceEnrolled} />
      )}
    </RowGroup>
  );
}
