import { updateBundleItem, type BundleField } from '@crewfold/api-client';

import { Button, ListPlaceholder, OptionRow, RowGroup, Section } from '../../../components';
import { useApiAction } from '../../../hooks';
import { useBundleItems } from '../bundleData';
import { getLinkedIds } from '../itemText';
import type { ItemPartProps } from './types';

/** Edits a field of type `items` in place, such as the lessons that a student has done. */
export function ChecklistSection({ field, item, navigation }: Omit<ItemPartProps, 'kind'> & { field: BundleField }) {
  const { bundle } = item;
  const kind = field.kind ?? '';
  const linkedTo = String(item.data[field.within ?? '']);
  const query = useBundleItems({ bundle, kind, linkedTo });
  const save = useApiAction({
    send: (ids: string[]) => updateBundleItem(item.id, { data: { [field.key]: ids } }),
    invalidates: ['/bundle-items'],
  });
  const checkedIds = save.isPending ? save.variables : getLinkedIds(item, field);

  function toggleId(id: string) {
    // Each request replaces the whole list, so two in flight could arrive in the wrong order.
    if (!save.isPending) {
      save.mutate(checkedIds.includes(id) ? checkedIds.filter((other) => other !== id) : [...checkedIds, id]);
    }
  }

  return (
    <Section title={field.label}>
      {query.items.length === 0 && (
        <ListPlaceholder
          query={query}
          empty={{
            icon: 'format-list-checks',
            title: 'Nothing to tick off yet',
            message: `This list fills as you add to the ${field.within}.`,
            action: { label: 'Add one', onPress: () => navigation.push('BundleItemForm', { bundle, kind, linkedTo }) },
          }}
        />
      )}
      <RowGroup>
        {query.items.map(({ id, title }) => (
          <OptionRow
            key={id}
            role="checkbox"
            label={title}
            isSelected={checkedIds.includes(id)}
            onPress={() => toggleId(id)}
          />
        ))}
      </RowGroup>
      {query.hasNextPage && (
        <Button variant="text" label="Show more" isLoading={query.isLoadingNextPage} onPress={query.loadNextPage} />
      )}
    </Section>
  );
}
