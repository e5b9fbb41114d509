import { useGetBundleSummary, type BundleItem, type BundleKind, type BundleKindCounts } from '@crewfold/api-client';
import { useState } from 'react';

import { FilterChips, IconButton, PagedList, QueryScreen, Screen, SearchField, type Option } from '../../components';
import { BUNDLES } from '../../constants/bundles';
import type { BundlesStackParamList } from '../../navigation/BundlesStack';
import type { DomainScreenProps } from '../../navigation/types';
import { getAddLabel, getKind, useBundleItems, useBundleKinds } from './bundleData';
import { BundleItemRow } from './components/BundleItemRow';

type ScreenProps = DomainScreenProps<BundlesStackParamList, 'BundleItemList'>;
type Filter = BundleItem['status'] | 'overdue' | undefined;

function listFilters(kind: BundleKind, counts: BundleKindCounts | undefined): Option<Filter>[] {
  const hasDueDate = kind.dataFields.some((field) => field.key === 'dueDate');
  const overdueFilter = { value: 'overdue', label: 'Overdue', count: counts?.overdueCount } as const;
  return [
    { value: undefined, label: 'All' },
    { value: 'open', label: kind.statusLabels.open, count: counts?.openCount },
    { value: 'in_progress', label: kind.statusLabels.in_progress, count: counts?.inProgressCount },
    ...(hasDueDate ? [overdueFilter] : []),
    { value: 'closed', label: kind.statusLabels.closed },
  ];
}

function ItemList({ kind, route, navigation }: ScreenProps & { kind: BundleKind }) {
  const { bundle, linkedTo } = route.params;
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>();
  const statusParams = filter === 'overdue' ? { isOverdue: true } : { status: filter };
  const query = useBundleItems({ bundle, kind: kind.key, linkedTo, search, ...statusParams });
  const summary = useGetBundleSummary({ bundle }).data;
  const counts = linkedTo ? undefined : summary?.counts.find((row) => row.kind === kind.key);
  const pluralName = kind.pluralName.toLowerCase();
  const openForm = () => navigation.push('BundleItemForm', { bundle, kind: kind.key, linkedTo });

  return (
    <Screen
      title={kind.pluralName}
      isScrollable={false}
      actions={<IconButton icon="plus" label={getAddLabel(kind)} variant="solid" onPress={openForm} />}
      toolbar={
        <>
          <SearchField label={`Search ${pluralName}`} onSearch={setSearch} />
          <FilterChips label="Status" options={listFilters(kind, counts)} value={filter} onChange={setFilter} />
        </>
      }
    >
      <PagedList
        query={query}
        isFiltered={search !== '' || filter !== undefined}
        renderItem={(item) => (
          <BundleItemRow
            kind={kind}
            item={item}
            onPress={() => navigation.push('BundleItem', { bundle, id: item.id })}
          />
        )}
        empty={{
          icon: kind.icon,
          accent: BUNDLES[bundle].accent,
          title: `No ${pluralName} yet`,
          message: `Add the first one, and follow it from “${kind.statusLabels.open}” to “${kind.statusLabels.closed}”.`,
          action: { label: getAddLabel(kind), icon: 'plus', onPress: openForm },
        }}
      />
    </Screen>
  );
}

export function BundleItemListScreen(props: ScreenProps) {
  const { bundle, kind } = props.route.params;
  const kindsQuery = useBundleKinds(bundle);
  return (
    <QueryScreen title={BUNDLES[bundle].title} query={kindsQuery}>
      {(kinds) => <ItemList {...props} kind={getKind(kinds, kind)} />}
    </QueryScreen>
  );
}
