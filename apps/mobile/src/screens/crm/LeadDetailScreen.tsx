import { convertLead, updateLead, useGetLead, type Lead } from '@crewfold/api-client';

import {
  Button,
  DetailSection,
  FilterChips,
  IconButton,
  IdentityCard,
  QueryView,
  Screen,
  TextSection,
} from '../../components';
import { OPPORTUNITY_PATHS } from '../../constants/stalePaths';
import { useApiAction, useFormat } from '../../hooks';
import type { CrmStackParamList } from '../../navigation/CrmStack';
import type { DomainScreenProps } from '../../navigation/types';
import { ContactRow } from './components/ContactRow';
import { LEAD_STATUSES } from './crmStatuses';

const MANUAL_STATUSES = ['new', 'contacted', 'qualified', 'lost'] as const;
const STATUS_OPTIONS = MANUAL_STATUSES.map((value) => ({ value, label: LEAD_STATUSES[value].label }));

function LeadDetails({ lead }: { lead: Lead }) {
  const format = useFormat();
  const statusChange = useApiAction({
    send: (status: (typeof MANUAL_STATUSES)[number]) => updateLead(lead.id, { status }),
    invalidates: ['/leads'],
  });
  return (
    <>
      <IdentityCard title={lead.name} status={LEAD_STATUSES[lead.status]} />
      {lead.status !== 'converted' && (
        <FilterChips
          label="Status"
          options={STATUS_OPTIONS}
          value={statusChange.isPending ? statusChange.variables : lead.status}
          onChange={statusChange.mutate}
        />
      )}
      <ContactRow {...lead} />
      <DetailSection
        items={[
          { label: 'Source', value: lead.source },
          { label: 'Added', value: format.dateTime(lead.createdAt) },
        ]}
      />
      <TextSection title="Notes" text={lead.notes} />
    </>
  );
}

export function LeadDetailScreen({ navigation, route }: DomainScreenProps<CrmStackParamList, 'LeadDetail'>) {
  const { id } = route.params;
  const query = useGetLead(id);
  const opportunityId = query.data?.opportunityId;
  const conversion = useApiAction({
    send: () => convertLead(id, {}),
    invalidates: ['/leads', ...OPPORTUNITY_PATHS],
    successMessage: 'Added to the pipeline',
    onSuccess: (opportunity) => navigation.replace('OpportunityDetail', { id: opportunity.id }),
  });
  const action = opportunityId ? (
    <Button
      label="Open opportunity"
      onPress={() => navigation.navigate('OpportunityDetail', { id: opportunityId }, { pop: true })}
    />
  ) : (
    <Button label="Convert to opportunity" isLoading={conversion.isPending} onPress={conversion.mutate} />
  );
  return (
    <Screen
      title="Lead"
      actions={
        query.data && (
          <IconButton icon="pencil-outline" label="Edit" onPress={() => navigation.navigate('LeadForm', { id })} />
        )
      }
      onRefresh={query.refetch}
      footer={query.data && action}
    >
      <QueryView query={query}>{(lead) => <LeadDetails lead={lead} />}</QueryView>
    </Screen>
  );
}
