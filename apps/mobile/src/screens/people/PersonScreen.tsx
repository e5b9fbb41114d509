import { useGetEmployee } from '@crewfold/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { IconButton, IdentityCard, Notice, QueryView, Screen, SegmentedControl, toOptions } from '../../components';
import { PEOPLE_PATHS } from '../../constants/stalePaths';
import { useFormat } from '../../hooks';
import type { PeopleStackParamList } from '../../navigation/PeopleStack';
import type { DomainScreenProps } from '../../navigation/types';
import { invalidatePaths } from '../../utils/queries';
import { CandidateActions } from './components/CandidateActions';
import { ContactButtons } from './components/ContactButtons';
import { PaySegment } from './components/PaySegment';
import { PendingRequests } from './components/PendingRequests';
import { PersonMenu } from './components/PersonMenu';
import { ProfileSegment } from './components/ProfileSegment';
import { RecordsSegment } from './components/RecordsSegment';
import { describePosition, getStatusPill } from './employment';

const SEGMENT_LABELS = { profile: 'Profile', pay: 'Pay', records: 'Records' };

type PersonScreenProps = DomainScreenProps<PeopleStackParamList, 'Person'>;
export type PersonNavigation = PersonScreenProps['navigation'];

export function PersonScreen({ navigation, route }: PersonScreenProps) {
  const { employeeId } = route.params;
  const format = useFormat();
  const queryClient = useQueryClient();
  const query = useGetEmployee(employeeId);
  const [segment, setSegment] = useState<keyof typeof SEGMENT_LABELS>(route.params.segment ?? 'profile');
  const isCandidate = query.data?.status === 'candidate';

  return (
    <Screen
      title={isCandidate ? 'Candidate' : 'Employee'}
      onRefresh={() => invalidatePaths(queryClient, PEOPLE_PATHS)}
      actions={
        query.data && (
          <>
            <IconButton
              icon="pencil-outline"
              label="Edit profile"
              onPress={() => navigation.navigate('EditPerson', { employeeId })}
            />
            <PersonMenu employee={query.data} navigation={navigation} />
          </>
        )
      }
      footer={
        query.data &&
        isCandidate && (
          <CandidateActions candidate={query.data} onHire={() => navigation.navigate('Hire', { employeeId })} />
        )
      }
    >
      <QueryView query={query}>
        {(employee) => (
          <>
            <IdentityCard
              title={employee.name}
              subtitle={describePosition(employee)}
              status={getStatusPill(employee, format.today())}
            >
              <ContactButtons employee={employee} />
            </IdentityCard>
            {employee.status === 'active' && employee.exitDate && (
              <>
                <Notice tone="warning" message={`Access ends after ${format.date(employee.exitDate, 'weekday')}.`} />
                <PendingRequests employeeId={employeeId} />
              </>
            )}
            {!isCandidate && (
              <SegmentedControl options={toOptions(SEGMENT_LABELS)} value={segment} onChange={setSegment} />
            )}
            {segment === 'profile' && <ProfileSegment employee={employee} navigation={navigation} />}
            {segment === 'pay' && <PaySegment employee={employee} />}
            {segment === 'records' && <RecordsSegment employee={employee} navigation={navigation} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
