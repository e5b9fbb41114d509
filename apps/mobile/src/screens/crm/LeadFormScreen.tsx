import { createLead, updateLead, useGetLead, type Lead } from '@crewfold/api-client';
import { z } from 'zod';

import { Card, FormScreen, QueryScreen, TextField } from '../../components';
import { useApiForm } from '../../hooks';
import type { CrmStackParamList } from '../../navigation/CrmStack';
import type { DomainScreenProps } from '../../navigation/types';
import { allowText, requireText } from '../../utils/fieldSchemas';

const schema = z.object({
  name: requireText('Enter a company or a person', 120),
  contactName: allowText(120),
  contactPhone: allowText(40),
  source: allowText(60),
  notes: allowText(2000),
});

function LeadForm({ lead, onSaved }: { lead?: Lead; onSaved: (lead: Lead) => void }) {
  const form = useApiForm({
    schema,
    defaultValues: lead ?? { name: '', contactName: '', contactPhone: '', source: '', notes: '' },
    send: (values, { id }) => (lead ? updateLead(lead.id, values) : createLead({ id, ...values })),
    invalidates: ['/leads', '/opportunities'],
    successMessage: 'Lead saved',
    onSuccess: onSaved,
  });
  const { control } = form;
  return (
    <FormScreen title={lead ? 'Edit lead' : 'New lead'} form={form} submitLabel="Save lead">
      <Card>
        <TextField control={control} name="name" label="Customer" autoCapitalize="words" returnKeyType="next" />
        <TextField
          control={control}
          name="contactName"
          label="Contact person"
          autoCapitalize="words"
          returnKeyType="next"
        />
        <TextField control={control} name="contactPhone" label="Phone" keyboardType="phone-pad" returnKeyType="next" />
        <TextField
          control={control}
          name="source"
          label="Source"
          placeholder="Referral, website, tender…"
          returnKeyType="next"
        />
        <TextField control={control} name="notes" label="Notes" multiline />
      </Card>
    </FormScreen>
  );
}

function EditLeadForm({ id, onSaved }: { id: string; onSaved: () => void }) {
  const query = useGetLead(id);
  return (
    <QueryScreen title="Edit lead" query={query} isForm>
      {(lead) => <LeadForm lead={lead} onSaved={onSaved} />}
    </QueryScreen>
  );
}

export function LeadFormScreen({ navigation, route }: DomainScreenProps<CrmStackParamList, 'LeadForm'>) {
  return route.params ? (
    <EditLeadForm id={route.params.id} onSaved={() => navigation.goBack()} />
  ) : (
    <LeadForm onSaved={({ id }) => navigation.replace('LeadDetail', { id })} />
  );
}
