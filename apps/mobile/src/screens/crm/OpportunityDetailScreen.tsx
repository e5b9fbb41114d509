import { updateOpportunity, useGetOpportunity } from '@crewfold/api-client';

import {
  Button,
  Columns,
  ItemLinesSection,
  Notice,
  QueryView,
  Row,
  RowGroup,
  Screen,
  SelectSheet,
  StatusPill,
} from '../../components';
import { OPPORTUNITY_PATHS } from '../../constants/stalePaths';
import { useApiAction, useDisclosure, useFormat } from '../../hooks';
import type { CrmStackParamList } from '../../navigation/CrmStack';
import type { DomainScreenProps } from '../../navigation/types';
import { ContactRow } from './components/ContactRow';
import { StageHistory } from './components/StageHistory';
import { STAGE_KEYS, STAGES, type Stage } from './crmStatuses';

const STAGE_OPTIONS = STAGE_KEYS.map((value) => ({
  value,
  label: STAGES[value].label,
  description: value === 'won' ? 'Takes the items from stock and drafts the sale' : undefined,
}));

const SALE_MESSAGES = {
  draft: 'The items have left stock, and Finance has the draft sale.',
  posted: 'Finance has posted the sale, so this deal is final unless they reverse it.',
};

export function OpportunityDetailScreen({
  navigation,
  route,
}: DomainScreenProps<CrmStackParamList, 'OpportunityDetail'>) {
  const { id } = route.params;
  const format = useFormat();
  const stageSheet = useDisclosure();
  const query = useGetOpportunity(id);
  const opportunity = query.data;
  const openForm = () => navigation.navigate('OpportunityForm', { id });
  const move = useApiAction({
    send: (stage: Stage) => updateOpportunity(id, { stage }),
    invalidates: OPPORTUNITY_PATHS,
    successMessage: ({ stage }) => `Moved to ${STAGES[stage].label}`,
  });

  return (
    <Screen
      title={opportunity?.name ?? 'Opportunity'}
      actions={opportunity && <StatusPill {...STAGES[opportunity.stage]} />}
      hero={{ label: opportunity?.title || 'Value', value: opportunity && format.money(opportunity.value) }}
      onRefresh={query.refetch}
      footer={
        opportunity &&
        opportunity.saleStatus !== 'posted' && (
          <Columns>
            <Button variant="outline" label="Edit" onPress={openForm} />
            <Button variant="solid" label="Move to" isLoading={move.isPending} onPress={stageSheet.open} />
          </Columns>
        )
      }
    >
      <QueryView query={query}>
        {({ saleStatus, lines, value, leadId, ...contact }) => (
          <>
            {saleStatus && <Notice tone="success" message={SALE_MESSAGES[saleStatus]} />}
            {value === 0 && lines.length === 0 && saleStatus !== 'posted' && (
              <RowGroup>
                <Row
                  icon="cash-plus"
                  title="Add a value or items"
                  subtitle="Winning drafts a sale for that amount"
                  onPress={openForm}
                />
              </RowGroup>
            )}
            <ContactRow {...contact} />
            <RowGroup>
              <Row
                icon="card-account-details-outline"
                accent="blue"
                title="Lead details"
                subtitle="Contact, source and notes"
                onPress={() => navigation.navigate('LeadDetail', { id: leadId }, { pop: true })}
              />
            </RowGroup>
            <ItemLinesSection lines={lines} />
            <StageHistory opportunityId={id} />
          </>
        )}
      </QueryView>
      <SelectSheet
        title="Move to"
        isOpen={stageSheet.isOpen}
        onClose={stageSheet.close}
        options={STAGE_OPTIONS}
        value={opportunity?.stage}
        onChange={move.mutate}
      />
    </Screen>
  );
}
