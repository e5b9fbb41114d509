import { importInventory } from '@crewfold/api-client';

import { DetailSection, ImportScreen, Row, RowGroup } from '../../components';
import { INVENTORY_PATHS } from '../../constants/stalePaths';
import { useShareDownload, useTableImport } from '../../hooks';

export function ItemImportScreen() {
  const tableImport = useTableImport({ send: importInventory, invalidates: INVENTORY_PATHS });
  const share = useShareDownload();
  return (
    <ImportScreen
      title="Import items"
      description="One row for each item. A SKU that you already have updates that item."
      tableImport={tableImport}
    >
      <RowGroup>
        <Row
          icon="tray-arrow-down"
          title="Export your items"
          subtitle={share.isPending ? 'Preparing the file…' : 'Use it as a template, or for a stock count'}
          onPress={() => share.mutate({ path: '/exports/inventory', name: 'inventory.xlsx' })}
        />
      </RowGroup>
      <DetailSection
        title="Columns"
        items={[
          { label: 'SKU and name', value: 'Required' },
          { label: 'Quantity', hint: 'Replaces the stock level', value: 'Optional' },
          { label: 'Unit and unit price', value: 'Optional' },
          { label: 'Low stock level and barcode', value: 'Optional' },
        ]}
      />
    </ImportScreen>
  );
}
