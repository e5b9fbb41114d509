import {
  getListBundleItemsQueryKey,
  listBundleItems,
  type BundleField,
  type BundleItem,
  type BundleKind,
} from '@crewfold/api-client';
import type { Control } from 'react-hook-form';

import {
  ChoiceField,
  DateField,
  EmployeeField,
  ItemLinesField,
  MoneyField,
  NumberField,
  RecordField,
  TextField,
  TimeField,
  toOptions,
  type RecordSource,
} from '../../../components';
import type { BundleKey } from '../../../constants/bundles';
import { useFormat, type Format } from '../../../hooks';
import { PROJECT_SOURCE } from '../../projects/projectSources';
import { getKind } from '../bundleData';
import type { ItemFormValues } from '../itemForm';
import { summariseItem } from '../itemText';

interface DataFieldProps<Output> {
  control: Control<ItemFormValues, unknown, Output>;
  field: BundleField;
  bundle: BundleKey;
  kinds: readonly BundleKind[];
  isDisabled: boolean;
  onItemPicked: (item: BundleItem) => void;
}

function createItemSource(
  bundle: BundleKey,
  kind: BundleKind,
  field: BundleField,
  format: Format,
): RecordSource<BundleItem> {
  const allowsClosed = field.statuses.includes('closed');
  const allowsOpen = field.statuses.includes('open');
  const filter = { bundle, kind: kind.key, isClosed: allowsClosed && allowsOpen ? undefined : allowsClosed };
  return {
    getQueryKey: (params) => getListBundleItemsQueryKey({ ...filter, ...params }),
    list: (params, signal) => listBundleItems({ ...filter, ...params }, signal),
    emptyMessage: `Add one under ${kind.pluralName} first.`,
    toOption: (item) => ({
      id: item.id,
      name: item.title,
      description: [summariseItem(kind, item, format), item.progress?.label, item.total && format.money(item.total)]
        .filter(Boolean)
        .join(' · '),
    }),
  };
}

/** The input for one of a kind's fields. */
export function DataField<Output>({ control, field, bundle, kinds, isDisabled, onItemPicked }: DataFieldProps<Output>) {
  const format = useFormat();
  const props = { control, name: `data.${field.key}` as const, label: field.label, hint: field.hint, isDisabled };
  const isClearable = !field.isRequired;
  switch (field.type) {
    case 'text':
      return (
        <TextField {...props} multiline={field.isMultiline} keyboardType={field.isPhone ? 'phone-pad' : 'default'} />
      );
    case 'url':
      return (
        <TextField {...props} placeholder="https://" keyboardType="url" autoCapitalize="none" autoCorrect={false} />
      );
    case 'number':
      return (
        <NumberField {...props} unit={field.unit} keyboardType={field.decimalPlaces ? 'decimal-pad' : 'number-pad'} />
      );
    case 'money':
      return <MoneyField {...props} />;
    case 'date':
      return <DateField {...props} isClearable={isClearable} />;
    case 'time':
      return <TimeField {...props} isClearable={isClearable} />;
    case 'choice':
      return <ChoiceField {...props} options={toOptions(field.choices)} />;
    case 'employee':
      return <EmployeeField {...props} isClearable={isClearable} />;
    case 'project':
      return <RecordField {...props} icon="briefcase-outline" source={PROJECT_SOURCE} isClearable={isClearable} />;
    case 'item': {
      const kind = getKind(kinds, field.kind ?? '');
      const source = createItemSource(bundle, kind, field, format);
      return (
        <RecordField {...props} icon={kind.icon} source={source} isClearable={isClearable} onPicked={onItemPicked} />
      );
    }
    case 'lines':
      return <ItemLinesField {...props} hasPrices={field.hasPrices} removesStock={!field.addsStock} />;
    case 'items':
      // Ticked off on the item's own screen.
      return null;
  }
}
