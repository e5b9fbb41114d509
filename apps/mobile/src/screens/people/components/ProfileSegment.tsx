import { useListUsers, type Employee } from '@crewfold/api-client';

import { DetailSection, Notice, Row, RowGroup } from '../../../components';
import { useFormat } from '../../../hooks';
import { formatWeekdays } from '../../../utils/weekdays';
import { getLoginPill } from '../../admin/logins';
import { EXIT_REASON_LABELS } from '../employment';
import type { PersonNavigation } from '../PersonScreen';
import { useHasReports } from '../useHasReports';

interface ProfileSegmentProps {
  employee: Employee;
  navigation: PersonNavigation;
}

function LoginRow({ employee: { id, name, status }, navigation }: ProfileSegmentProps) {
  const { data, error, isPaused, refetch } = useListUsers({ employeeId: id });
  const login = data?.results[0];
  const rowProps = { icon: 'key-outline', accent: 'indigo', title: 'Login' } as const;
  if (!data) {
    const hasFailed = Boolean(error) || isPaused;
    const subtitle = hasFailed ? "Couldn't load. Tap to retry." : 'Loading…';
    return <Row {...rowProps} subtitle={subtitle} onPress={hasFailed ? refetch : undefined} />;
  }
  if (login) {
    const openLogin = () => navigation.navigate('Admin', { screen: 'Login', params: { userId: login.id } });
    return <Row {...rowProps} subtitle={login.username} status={getLoginPill(login)} onPress={openLogin} />;
  }
  if (status !== 'active') {
    return <Row {...rowProps} subtitle="Never had one" />;
  }
  const openForm = () => navigation.navigate('Admin', { screen: 'NewLogin', params: { employee: { id, name } } });
  return <Row {...rowProps} title="Issue a login" subtitle="Needed to use the app" onPress={openForm} />;
}

/** Naming someone as a manager does not give their login the role that lets them see and decide for their team. */
function MissingRoleNotice({ employee: { id, name } }: { employee: Employee }) {
  const hasReports = useHasReports(id);
  const roles = useListUsers({ employeeId: id }).data?.results[0]?.roles;
  if (!hasReports || !roles || roles.includes('manager') || roles.includes('hr')) {
    return null;
  }
  const message = `People report to ${name}, but their requests go to HR until an admin adds the Manager role to this login.`;
  return <Notice tone="warning" message={message} />;
}

export function ProfileSegment({ employee, navigation }: ProfileSegmentProps) {
  const format = useFormat();
  const { managerId, managerName, joinDate, exitDate, exitReason, workingDays } = employee;
  const isCandidate = employee.status === 'candidate';
  return (
    <>
      <RowGroup>
        {managerId && managerName && (
          <Row
            avatarName={managerName}
            title={managerName}
            subtitle="Manager"
            onPress={() => navigation.push('Person', { employeeId: managerId })}
          />
        )}
        {!isCandidate && <LoginRow employee={employee} navigation={navigation} />}
      </RowGroup>
      {employee.status === 'active' && <MissingRoleNotice employee={employee} />}
      <DetailSection
        title={isCandidate ? 'Application' : 'Employment'}
        items={[
          { label: 'Employee number', value: employee.employeeNumber },
          { label: 'Department', value: employee.department },
          { label: 'Job title', value: employee.jobTitle },
          { label: 'Applied', value: employee.recruitStage && format.date(format.dateOf(employee.createdAt)) },
          { label: 'Join date', value: joinDate && format.date(joinDate) },
          { label: 'Own working week', value: workingDays && formatWeekdays(workingDays) },
          { label: 'Last day', value: exitDate && format.date(exitDate) },
          { label: 'Reason for leaving', value: exitReason && EXIT_REASON_LABELS[exitReason] },
        ]}
      />
      <DetailSection
        title="Contact"
        items={[
          { label: 'Phone', value: employee.phone },
          { label: 'Email', value: employee.email },
        ]}
      />
    </>
  );
}
