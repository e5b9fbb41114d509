import type { BundleItem, BundleKind } from '@crewfold/api-client';

import { Row } from '../../../components';
import { BUNDLES } from '../../../constants/bundles';
import { useFormat } from '../../../hooks';
import { getStatusPill, summariseItem } from '../itemText';

interface BundleItemRowProps {
  kind: BundleKind;
  item: BundleItem;
  /** For a list that mixes kinds. */
  hasIcon?: boolean;
  /** The item on whose screen the row is. */
  parentId?: string;
  onPress: () => void;
}

export function BundleItemRow({ kind, item, hasIcon, parentId, onPress }: BundleItemRowProps) {
  const format = useFormat();
  return (
    <Row
      icon={hasIcon ? kind.icon : undefined}
      accent={BUNDLES[item.bundle].accent}
      title={item.title}
      subtitle={[summariseItem(kind, item, format, parentId), item.progress?.label].filter(Boolean).join('\n')}
      value={item.total === null ? undefined : format.amount(item.total)}
      status={item.isOverdue ? { label: 'Overdue', accent: 'error' } : getStatusPill(kind, item)}
      onPress={onPress}
    />
  );
}
