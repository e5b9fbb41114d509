import type { BundleItem, BundleKind } from '@crewfold/api-client';

import { ListFooter, Row, RowGroup, Section } from '../../../components';
import { getAddLabel, useBundleItems } from '../bundleData';
import { BundleItemRow } from './BundleItemRow';
import type { ItemNavigation } from './types';

const MAX_ROW_COUNT = 4;

interface RelatedSectionProps {
  kind: BundleKind;
  target: BundleItem;
  canAdd: boolean;
  navigation: ItemNavigation;
}

/** The items of `kind` that refer to `target`, such as a course's lessons. */
export function RelatedSection({ kind, target, canAdd, navigation }: RelatedSectionProps) {
  const { bundle } = target;
  const params = { bundle, kind: kind.key, linkedTo: target.id };
  const query = useBundleItems(params);
  if (query.items.length === 0 && !canAdd && !query.error) {
    return null;
  }
  const seeAll = { label: 'See all', onPress: () => navigation.push('BundleItemList', params) };
  return (
    <Section title={kind.pluralName} action={query.items.length > MAX_ROW_COUNT ? seeAll : undefined}>
      <RowGroup>
        {query.items.slice(0, MAX_ROW_COUNT).map((item) => (
          <BundleItemRow
            key={item.id}
            kind={kind}
            item={item}
            parentId={target.id}
            onPress={() => navigation.push('BundleItem', { bundle, id: item.id })}
          />
        ))}
        {canAdd && (
          <Row
            icon="plus"
            title={getAddLabel(kind)}
            titleColor="primary"
            trailing={null}
            onPress={() => navigation.push('BundleItemForm', params)}
          />
        )}
      </RowGroup>
      <ListFooter query={query} />
    </Section>
  );
}
