import { useListUsers, type Employee } from '@crewfold/api-client';

import { DetailSection, Row, RowGroup } from '../../../components';
import { useFormat } from '../../../hooks';
import { formatWeekdays } from '../../../utils/weekdays';
import { getLoginPill } from '../../admin/logins';
import { EXIT_REASON_LABELS } from '../employment';
import type { PersonNavigation } from '../PersonScreen';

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
