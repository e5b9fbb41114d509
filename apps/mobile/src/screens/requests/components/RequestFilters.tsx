import type { RequestSummary } from '@crewfold/api-client';

import { FilterChips, IconButton, SelectSheet } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { REQUEST_STATUSES } from '../constants';
import { useRequestKinds } from '../requestKinds';

/** Undefined matches every value. */
export type StatusFilterValue = RequestSummary['status'] | undefined;
export type KindFilterValue = RequestSummary['kind'] | undefined;

interface FilterProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

const STATUS_OPTIONS = [
  { value: undefined, label: 'All' },
  ...Object.entries(REQUEST_STATUSES).map(([status, { label }]) => ({ value: status as StatusFilterValue, label })),
];

export function StatusFilter(props: FilterProps<StatusFilterValue>) {
  return <FilterChips label="Status" options={STATUS_OPTIONS} {...props} />;
}

/** A header button that is marked while a kind is chosen. */
export function KindFilter({ value, onChange }: FilterProps<KindFilterValue>) {
  const sheet = useDisclosure();
  const options = useRequestKinds().map(({ kind, label }) => ({ value: kind, label }));
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <IconButton
        icon="filter-variant"
        label={selectedLabel ? `Filter by kind, ${selectedLabel}` : 'Filter by kind'}
        badgeCount={selectedLabel ? 1 : 0}
        onPress={sheet.open}
      />
      <SelectSheet<KindFilterValue>
        title="Show"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={[{ value: undefined, label: 'All requests' }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
