import type { BundleKind } from '@crewfold/api-client';

import { RowGroup, Section } from '../../../components';
import type { BundleKey } from '../../../constants/bundles';
import { getKind, useBundleItems } from '../bundleData';
import { BundleItemRow } from './BundleItemRow';

const MAX_ROW_COUNT = 5;

interface RecentSectionProps {
  bundle: BundleKey;
  kinds: readonly BundleKind[];
  onOpen: (id: string) => void;
}

export function RecentSection({ bundle, kinds, onOpen }: RecentSectionProps) {
  const items = useBundleItems({ bundle }).items.slice(0, MAX_ROW_COUNT);
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title="Recently added">
      <RowGroup>
        {items.map((item) => (
          <BundleItemRow
            key={item.id}
            hasIcon
            kind={getKind(kinds, item.kind)}
            item={item}
            onPress={() => onOpen(item.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
