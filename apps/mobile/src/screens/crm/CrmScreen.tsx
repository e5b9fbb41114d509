import { useGetPipeline, type StageTotal } from '@crewfold/api-client';
import { useState } from 'react';

import { IconButton, Screen, SegmentedControl, toOptions } from '../../components';
import { useFormat, type Format } from '../../hooks';
import type { CrmStackParamList } from '../../navigation/CrmStack';
import type { DomainScreenProps } from '../../navigation/types';
import { InventoryActions } from '../inventory/components/InventoryActions';
import { InventoryList } from '../inventory/components/InventoryList';
import { LeadList } from './components/LeadList';
import { PipelineBoard } from './components/PipelineBoard';

const SEGMENTS = toOptions({ leads: 'Leads', pipeline: 'Pipeline', inventory: 'Inventory' });

function describePipeline(stages: readonly StageTotal[], format: Format): string {
  const openStages = stages.filter(({ stage }) => stage !== 'won' && stage !== 'lost');
  const openValue = openStages.reduce((sum, { totalValue }) => sum + totalValue, 0);
  return `${format.money(openValue, { isRounded: true })} in open deals`;
}

export function CrmScreen({ navigation }: DomainScreenProps<CrmStackParamList, 'CrmHome'>) {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('leads');
  const format = useFormat();
  const stages = useGetPipeline().data?.stages;
  const openNewLead = () => navigation.navigate('LeadForm');
  return (
    <Screen
      title="CRM"
      subtitle={stages && describePipeline(stages, format)}
      isScrollable={false}
      actions={
        segment === 'inventory' ? (
          <InventoryActions />
        ) : (
          <IconButton icon="plus" label="Add a lead" variant="solid" onPress={openNewLead} />
        )
      }
      toolbar={<SegmentedControl options={SEGMENTS} value={segment} onChange={setSegment} />}
    >
      {segment === 'leads' && (
        <LeadList onAdd={openNewLead} onOpen={(id) => navigation.navigate('LeadDetail', { id })} />
      )}
      {segment === 'pipeline' && <PipelineBoard onOpen={(id) => navigation.navigate('OpportunityDetail', { id })} />}
      {segment === 'inventory' && <InventoryList />}
    </Screen>
  );
}
