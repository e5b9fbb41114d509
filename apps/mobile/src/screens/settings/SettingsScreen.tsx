import { useQueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { Button, DetailSection, IdentityCard, Row, RowGroup, Screen, Section, Text } from '../../components';
import { ACCESS, formatRoles } from '../../constants/access';
import { useAccess, useFormat } from '../../hooks';
import type { SettingsStackParamList } from '../../navigation/SettingsStack';
import type { DomainScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store/sessionStore';
import { invalidatePaths } from '../../utils/queries';
import { useSignOut } from '../auth/useSignOut';

export function SettingsScreen({ navigation }: DomainScreenProps<SettingsStackParamList, 'SettingsHome'>) {
  const user = useCurrentUser();
  const format = useFormat();
  const queryClient = useQueryClient();
  const hasAttendance = useAccess(ACCESS.attendance);
  const requestSignOut = useSignOut();

  return (
    <Screen title="Settings" onRefresh={() => invalidatePaths(queryClient, ['/me'])}>
      <IdentityCard
        title={user.name}
        accent="primary"
        subtitle={[user.jobTitle, user.organisation.name].filter(Boolean).join(' · ')}
      />
      <Section title="Security">
        <RowGroup>
          {hasAttendance && (
            <Row
              icon="face-recognition"
              accent="cyan"
              title="Face enrolment"
              onPress={() => navigation.navigate('Attendance', { screen: 'FaceEnrolment' })}
              subtitle={user.isFaceEnrolled ? 'HR can reset it for you' : 'Needed to check in'}
              status={
                user.isFaceEnrolled
                  ? { label: 'Enrolled', accent: 'success' }
                  : { label: 'Not enrolled', accent: 'warning' }
              }
            />
          )}
          <Row icon="lock-outline" title="Change password" onPress={() => navigation.navigate('ChangePassword')} />
        </RowGroup>
      </Section>
      <DetailSection
        title="Profile"
        items={[
          { label: 'Username', value: user.username },
          { label: 'Employee number', value: user.employeeNumber },
          { label: 'Department', value: user.department },
          { label: 'Manager', value: user.manager?.name },
          { label: 'Joined', value: user.joinDate && format.date(user.joinDate) },
          { label: 'Email', value: user.email },
          { label: 'Phone', value: user.phone },
          { label: 'Roles', value: formatRoles(user.roles) },
        ]}
      />
      <Button variant="danger" icon="logout" label="Sign out" onPress={requestSignOut} />
      <Text variant="caption" isCentered>
        Crewfold {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
