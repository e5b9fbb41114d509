import { useState } from 'react';

import { IconButton, Screen, SegmentedControl, toOptions } from '../../components';
import type { CrmStackParamList } from '../../navigation/CrmStack';
import type { DomainScreenProps } from '../../navigation/types';
import { InventoryActions } from '../inventory/InventoryActions';
import { InventoryList } from '../inventory/InventoryList';
import { LeadList } from './components/LeadList';
import { PipelineBoard } from './components/PipelineBoard';

const SEGMENTS = toOptions({ leads: 'Leads', pipeline: 'Pipeline', inventory: 'Inventory' });

export function CrmScreen({ navigation }: DomainScreenProps<CrmStackParamList, 'CrmHome'>) {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('leads');
  const openNewLead = () => navigation.navigate('LeadForm');
  return (
    <Screen
      title="CRM"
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
