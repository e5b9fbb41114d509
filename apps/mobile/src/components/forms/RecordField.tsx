import { useController, type FieldValues } from 'react-hook-form';

import { useDisclosure } from '../../hooks/useDisclosure';
import { RecordPickerSheet, type PickedRecord, type RecordSource } from '../overlays/RecordPickerSheet';
import type { IconName } from '../primitives/Icon';
import { FieldShell, type FieldProps } from './FieldShell';
import { PickerButton } from './PickerButton';

const MAX_LISTED_NAMES = 2;

export interface RecordFieldProps<Values extends FieldValues, Output, Item> extends FieldProps<Values, Output> {
  source: RecordSource<Item>;
  placeholder?: string;
  icon?: IconName;
  isClearable?: boolean;
  excludedIds?: readonly string[];
  /** Receives the whole record, to fill dependent fields. */
  onPicked?: (item: Item) => void;
}

/** Holds `{ id, name }` or null. Validate it with `requireRecord` or `allowRecord`. */
export function RecordField<Values extends FieldValues, Output, Item>(props: RecordFieldProps<Values, Output, Item>) {
  const { control, name, hint, source, isClearable, excludedIds, onPicked, ...buttonProps } = props;
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  const record = field.value as PickedRecord | null;
  return (
    <FieldShell label={props.label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        {...buttonProps}
        text={record?.name}
        hasError={fieldState.invalid}
        onPress={sheet.open}
        onClear={isClearable ? () => field.onChange(null) : undefined}
      />
      <RecordPickerSheet
        title={props.label}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        source={source}
        selectedIds={record ? [record.id] : []}
        excludedIds={excludedIds}
        onPick={(picked, item) => {
          field.onChange(picked);
          onPicked?.(item);
        }}
      />
    </FieldShell>
  );
}

function summariseNames(records: readonly PickedRecord[]): string {
  const names = records
    .slice(0, MAX_LISTED_NAMES)
    .map((record) => record.name)
    .join(', ');
  return records.length > MAX_LISTED_NAMES ? `${names} and ${records.length - MAX_LISTED_NAMES} more` : names;
}

/** Holds an array of `{ id, name }`. Validate it with `listRecords`. */
export function RecordsField<Values extends FieldValues, Output, Item>(
  props: Omit<RecordFieldProps<Values, Output, Item>, 'onPicked'>,
) {
  const { control, name, hint, source, isClearable, excludedIds, ...buttonProps } = props;
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  const records: PickedRecord[] = field.value ?? [];
  const selectedIds = records.map((record) => record.id);

  function toggleRecord(picked: PickedRecord) {
    field.onChange(
      selectedIds.includes(picked.id) ? records.filter(({ id }) => id !== picked.id) : [...records, picked],
    );
  }

  return (
    <FieldShell label={props.label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        {...buttonProps}
        text={summariseNames(records)}
        hasError={fieldState.invalid}
        onPress={sheet.open}
        onClear={isClearable ? () => field.onChange([]) : undefined}
      />
      <RecordPickerSheet
        isMultiple
        title={props.label}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        source={source}
        selectedIds={selectedIds}
        excludedIds={excludedIds}
        onPick={toggleRecord}
      />
    </FieldShell>
  );
}
