import { useGetFinanceSummary } from '@crewfold/api-client';

import { IconButton, RetryNotice, Row, RowGroup, Screen, SkeletonRows, Tile, TileGrid } from '../../components';
import { useDisclosure, useFormat } from '../../hooks';
import type { FinanceStackParamList } from '../../navigation/FinanceStack';
import type { DomainScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/numbers';
import { ENTRY_KIND_ORDER, ENTRY_KINDS } from './entries/entryLabels';
import { NewEntrySheet } from './entries/NewEntrySheet';

export function FinanceScreen({ navigation }: DomainScreenProps<FinanceStackParamList, 'FinanceHome'>) {
  const format = useFormat();
  const query = useGetFinanceSummary();
  const newEntrySheet = useDisclosure();
  const summary = query.data;
  const formatFigure = (value: number) => format.amount(value, { isRounded: true });

  return (
    <Screen
      title="Finance"
      onRefresh={query.refetch}
      actions={<IconButton icon="plus" label="New entry" variant="onGradient" onPress={newEntrySheet.open} />}
      hero={{
        label: 'Cash and bank',
        value: summary && format.money(summary.cash),
        figures: [
          { label: 'To collect', value: summary && formatFigure(summary.receivable) },
          { label: 'To pay', value: summary && formatFigure(summary.payable) },
          { label: 'Profit this month', value: summary && formatFigure(summary.monthProfit) },
        ],
      }}
    >
      <RetryNotice query={query} subject="The figures" />
      {summary && summary.draftCount > 0 && (
        <RowGroup>
          <Row
            icon="file-clock-outline"
            accent="warning"
            title={`${formatCount(summary.draftCount, 'draft')} to post`}
            subtitle="Reports count posted entries only"
            onPress={() => navigation.navigate('Entries', { filter: 'draft' })}
          />
        </RowGroup>
      )}
      {query.isLoading && <SkeletonRows rowCount={1} />}
      <TileGrid>
        {ENTRY_KIND_ORDER.map((kind) => {
          const { plural, caption, icon, accent } = ENTRY_KINDS[kind];
          const openList = () => navigation.navigate('Entries', { kind });
          return <Tile key={kind} title={plural} caption={caption} icon={icon} accent={accent} onPress={openList} />;
        })}
        <Tile
          title="Reports"
          caption="Profit and trial balance"
          icon="chart-bar"
          accent="primary"
          onPress={() => navigation.navigate('Reports')}
        />
        <Tile
          title="Accounts"
          caption="Chart and balances"
          icon="file-tree-outline"
          accent="teal"
          onPress={() => navigation.navigate('Accounts')}
        />
      </TileGrid>
      <NewEntrySheet
        isOpen={newEntrySheet.isOpen}
        onClose={newEntrySheet.close}
        onChoose={(kind) => navigation.navigate('EntryForm', { kind })}
      />
    </Screen>
  );
}
