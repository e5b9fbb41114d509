import { useListRequests } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';

import { RowGroup, Section, Text } from '../../../components';
import { RequestRow } from '../../requests/components/RequestRow';

/** The approved requests that end after `exitDate`, which an exit leaves as they are. */
export function RequestsAfterExit({ employeeId, exitDate }: { employeeId: string; exitDate: string }) {
  const navigation = useNavigation();
  const approvedRequests = useListRequests({ employeeId, status: 'approved' }).data?.results ?? [];
  const requests = approvedRequests.filter(({ endDate }) => endDate > exitDate);
  if (requests.length === 0) {
    return null;
  }
  return (
    <Section title="Approved for after the last day">
      <Text variant="caption">These still count until you open and cancel them.</Text>
      <RowGroup>
        {requests.map((request) => (
          <RequestRow
            key={request.id}
            request={request}
            hasEmployee={false}
            onPress={() => navigation.navigate('Request', { screen: 'RequestDetail', params: { id: request.id } })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
