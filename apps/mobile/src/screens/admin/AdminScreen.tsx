import { useGetHome } from '@crewfold/api-client';

import { DetailSection, Row, RowGroup, Screen } from '../../components';
import type { AdminStackParamList } from '../../navigation/AdminStack';
import type { DomainScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store/sessionStore';
import { formatWeekdays } from '../../utils/weekdays';
import { MODULE_KEYS } from './moduleDetails';

export function AdminScreen({ navigation }: DomainScreenProps<AdminStackParamList, 'AdminHome'>) {
  const { organisation } = useCurrentUser();
  const loginCount = useGetHome().data?.figures.loginCount;
  return (
    <Screen
      title="Admin"
      subtitle={organisation.name}
      hero={{
        label: 'Organisation code for sign-in',
        value: organisation.code,
        figures: [
          { label: 'Logins', value: loginCount?.toString() },
          { label: 'Modules on', value: `${organisation.enabledModules.length} of ${MODULE_KEYS.length}` },
          { label: 'Currency', value: organisation.currency },
        ],
      }}
    >
      <RowGroup>
        <Row
          icon="domain"
          accent="cyan"
          title="Organisation"
          subtitle={`${organisation.timezone.replaceAll('_', ' ')} · ${formatWeekdays(organisation.workingDays)}`}
          onPress={() => navigation.navigate('Organisation')}
        />
        <Row
          icon="view-grid-outline"
          title="Modules"
          subtitle="Choose what your people see"
          onPress={() => navigation.navigate('Modules')}
        />
        <Row
          icon="key-outline"
          accent="indigo"
          title="Logins and roles"
          subtitle="Who can sign in, and do what"
          onPress={() => navigation.navigate('LoginList')}
        />
        <Row
          icon="history"
          accent="slate"
          title="Audit log"
          subtitle="Who changed what, and when"
          onPress={() => navigation.navigate('AuditLog')}
        />
      </RowGroup>
      <DetailSection
        title="Letterhead"
        items={[
          { label: 'Name', value: organisation.name },
          { label: 'Address', value: organisation.address },
          { label: 'Phone', value: organisation.phone },
          { label: 'Email', value: organisation.email },
        ]}
      />
    </Screen>
  );
}
