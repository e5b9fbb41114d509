import { updateOpportunity, useGetOpportunity, type OpportunityDetail } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card, FormScreen, ItemLinesField, MoneyField, QueryScreen, TextField } from '../../components';
import { OPPORTUNITY_PATHS } from '../../constants/stalePaths';
import { useApiForm } from '../../hooks';
import type { CrmStackParamList } from '../../navigation/CrmStack';
import type { DomainScreenProps } from '../../navigation/types';
import { allowNumber, allowText } from '../../utils/fieldSchemas';
import { listItemLines, toItemLineValues } from '../../utils/itemLines';

const schema = z.object({ title: allowText(200), value: allowNumber({ min: 0 }), lines: listItemLines() });

function OpportunityForm({ opportunity }: { opportunity: OpportunityDetail }) {
  const navigation = useNavigation();
  const form = useApiForm({
    schema,
    defaultValues: {
      title: opportunity.title,
      value: opportunity.value ? opportunity.value.toString() : '',
      lines: toItemLineValues(opportunity.lines),
    },
    send: ({ title, value, lines }) =>
      updateOpportunity(opportunity.id, { title, lines, value: lines.length > 0 ? undefined : (value ?? 0) }),
    invalidates: OPPORTUNITY_PATHS,
    successMessage: 'Opportunity saved',
    onSuccess: () => navigation.goBack(),
  });
  const hasLines = useWatch({ control: form.control, name: 'lines', compute: (lines) => lines.length > 0 });
  return (
    <FormScreen title={opportunity.name} form={form} submitLabel="Save opportunity">
      <Card>
        <TextField control={form.control} name="title" label="What is it for?" />
        {!hasLines && <MoneyField control={form.control} name="value" label="Value" />}
      </Card>
      <Card>
        <ItemLinesField
          control={form.control}
          name="lines"
          label="Items"
          hint="Items set the value, and leave stock when the deal is won."
          removesStock={opportunity.stage !== 'won'}
        />
      </Card>
    </FormScreen>
  );
}

export function OpportunityFormScreen({ route }: DomainScreenProps<CrmStackParamList, 'OpportunityForm'>) {
  const query = useGetOpportunity(route.params.id);
  return (
    <QueryScreen title="Opportunity" query={query} isForm>
      {(opportunity) => <OpportunityForm opportunity={opportunity} />}
    </QueryScreen>
  );
}
