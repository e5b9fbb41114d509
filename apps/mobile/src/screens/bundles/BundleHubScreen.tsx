import { useGetBundleSummary, type BundleKind, type BundleSummary } from '@crewfold/api-client';

import { Button, IconButton, QueryView, RetryNotice, Screen, Tile, TileGrid, type HeroProps } from '../../components';
import { BUNDLES } from '../../constants/bundles';
import { useFormat, type Format } from '../../hooks';
import type { BundlesStackParamList } from '../../navigation/BundlesStack';
import type { DomainScreenProps } from '../../navigation/types';
import { formatNumber } from '../../utils/numbers';
import { LatestReadingsSection } from '../devices/components/LatestReadingsSection';
import { useBundleKinds } from './bundleData';
import { RecentSection } from './components/RecentSection';

function buildHero(summary: BundleSummary | undefined, description: string, format: Format): HeroProps {
  const [mainFigure, ...figures] = summary?.figures ?? [];
  if (!mainFigure) {
    return { label: description, value: undefined };
  }
  return {
    label: mainFigure.label,
    value: mainFigure.isMoney ? format.money(mainFigure.value) : formatNumber(mainFigure.value),
    figures: figures.map(({ label, value, isMoney }) => ({
      label,
      value: isMoney ? format.amount(value) : formatNumber(value),
    })),
  };
}

function describeCounts(kind: BundleKind, summary: BundleSummary): string {
  const counts = summary.counts.find((row) => row.kind === kind.key);
  if (!counts) {
    return kind.isCatalogue ? 'None yet' : 'Nothing open';
  }
  const parts = [
    [counts.overdueCount, 'overdue'],
    [counts.inProgressCount, kind.statusLabels.in_progress],
    [counts.openCount, kind.statusLabels.open],
  ] as const;
  return parts
    .filter(([count]) => count > 0)
    .slice(0, 2)
    .map(([count, label]) => `${formatNumber(count)}\u00A0${label.toLowerCase()}`)
    .join(', ');
}

export function BundleHubScreen({ route, navigation }: DomainScreenProps<BundlesStackParamList, 'BundleHub'>) {
  const { bundle } = route.params;
  const { title, accent, description } = BUNDLES[bundle];
  const format = useFormat();
  const kindsQuery = useBundleKinds(bundle);
  const summaryQuery = useGetBundleSummary({ bundle });
  const summary = summaryQuery.data;
  const openInventory = () => navigation.navigate('Inventory', { screen: 'InventoryHome' });

  return (
    <Screen
      title={title}
      hero={buildHero(summary, description, format)}
      actions={
        bundle !== 'education' && (
          <IconButton icon="package-variant-closed" label="Inventory" variant="onGradient" onPress={openInventory} />
        )
      }
      footer={
        bundle === 'retail' && (
          <Button icon="barcode-scan" label="New bill" onPress={() => navigation.navigate('Counter')} />
        )
      }
      onRefresh={summaryQuery.refetch}
    >
      <QueryView query={kindsQuery}>
        {(kinds) => (
          <>
            <RetryNotice query={summaryQuery} subject="The figures" />
            <TileGrid>
              {kinds.map((kind) => (
                <Tile
                  key={kind.key}
                  title={kind.pluralName}
                  icon={kind.icon}
                  accent={accent}
                  caption={summary ? describeCounts(kind, summary) : '–'}
                  onPress={() => navigation.navigate('BundleItemList', { bundle, kind: kind.key })}
                />
              ))}
            </TileGrid>
            {bundle === 'factory' && <LatestReadingsSection />}
            <RecentSection
              bundle={bundle}
              kinds={kinds}
              onOpen={(id) => navigation.navigate('BundleItem', { bundle, id })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
