import {
  createBundleItem,
  updateBundleItem,
  useGetBundleItem,
  type BundleItem,
  type BundleKind,
} from '@crewfold/api-client';
import { useState } from 'react';

import { Card, Columns, FormScreen, Notice, QueryScreen, TextField } from '../../components';
import { BUNDLES } from '../../constants/bundles';
import { BUNDLE_ITEM_PATHS } from '../../constants/stalePaths';
import { useApiForm, useFormat } from '../../hooks';
import type { BundlesStackParamList } from '../../navigation/BundlesStack';
import type { DomainScreenProps } from '../../navigation/types';
import { getKind, useBundleKinds, useLastTaxRate } from './bundleData';
import { ChargeSection } from './components/ChargeSection';
import { DataField } from './components/DataField';
import {
  buildItemSchema,
  buildNewValues,
  buildSavedValues,
  getDependentValues,
  groupIntoRows,
  listClosingFields,
  listMissingFields,
  pickChangedData,
  type ItemData,
} from './itemForm';
import { describeClosing } from './itemText';

type ScreenProps = DomainScreenProps<BundlesStackParamList, 'BundleItemForm'>;

interface ItemFormProps extends ScreenProps {
  kinds: readonly BundleKind[];
  item?: BundleItem;
  linkedItem?: BundleItem;
  /** What a new item's `taxRate` starts with. */
  taxRate?: string;
}

function ItemForm({ kinds, item, linkedItem, taxRate, route, navigation }: ItemFormProps) {
  const { bundle, isClosing = false } = route.params;
  const kind = getKind(kinds, route.params.kind);
  const format = useFormat();
  const [initialValues] = useState(() =>
    item ? buildSavedValues(kind, item) : buildNewValues(kind, { today: format.today(), linkedItem, taxRate }),
  );

  function saveItem({ title, data }: { title: string; data: ItemData }, id: string): Promise<BundleItem> {
    if (!item) {
      return createBundleItem({ id, bundle, kind: kind.key, title, data });
    }
    const changedData = pickChangedData(data, form.getValues(), initialValues);
    return updateBundleItem(item.id, { title, data: changedData, status: isClosing ? 'closed' : undefined });
  }

  const form = useApiForm({
    schema: buildItemSchema(kind, isClosing),
    defaultValues: initialValues,
    send: (values, { id }) => saveItem(values, id),
    invalidates: BUNDLE_ITEM_PATHS,
    successMessage: isClosing ? kind.statusLabels.closed : `${kind.name} ${item ? 'saved' : 'added'}`,
    onSuccess: ({ id }) => (item ? navigation.goBack() : navigation.replace('BundleItem', { bundle, id })),
  });

  const closingItem = isClosing ? item : undefined;
  const fields = closingItem
    ? listClosingFields(kind, closingItem)
    : kind.dataFields.filter(({ type }) => type !== 'items');
  const shortFields = fields.filter(({ type, isMultiline }) => type !== 'lines' && !isMultiline);
  const longFields = [
    ...fields.filter(({ type }) => type === 'lines'),
    ...fields.filter(({ isMultiline }) => isMultiline),
  ];
  const hasTitle = !kind.titleFrom && !closingItem;
  const renderField = (field: (typeof fields)[number]) => (
    <DataField
      key={field.key}
      control={form.control}
      field={field}
      kinds={kinds}
      bundle={bundle}
      isDisabled={field.isFixed && item !== undefined}
      onItemPicked={(pickedItem) =>
        Object.entries(getDependentValues(kind, field, pickedItem)).forEach(([key, value]) =>
          form.setValue(`data.${key}`, value, { shouldDirty: true }),
        )
      }
    />
  );
  const name = kind.name.toLowerCase();
  const saveLabel = item ? 'Save changes' : `Add ${name}`;

  return (
    <FormScreen
      title={closingItem ? `${kind.closeLabel} ${closingItem.code}` : `${item ? 'Edit' : 'New'} ${name}`}
      subtitle={closingItem?.title}
      form={form}
      submitLabel={isClosing ? kind.closeLabel : saveLabel}
    >
      {closingItem && kind.closing && <Notice tone="info" message={describeClosing(kind.closing)} />}
      {closingItem && listMissingFields(kind, closingItem).length === 0 && <ChargeSection item={closingItem} />}
      {(hasTitle || shortFields.length > 0) && (
        <Card>
          {hasTitle && (
            <TextField control={form.control} name="title" label={kind.titleLabel} placeholder={kind.defaultTitle} />
          )}
          {groupIntoRows(shortFields).map((row) => (
            <Columns key={row[0]?.key}>{row.map(renderField)}</Columns>
          ))}
        </Card>
      )}
      {longFields.map((field) => (
        <Card key={field.key}>{renderField(field)}</Card>
      ))}
    </FormScreen>
  );
}

function NewItemForm(props: ItemFormProps) {
  const { bundle, kind } = props.route.params;
  const isTaxed = getKind(props.kinds, kind).dataFields.some(({ key }) => key === 'taxRate');
  const taxRateQuery = useLastTaxRate(bundle, kind, { enabled: isTaxed });
  return isTaxed ? (
    <QueryScreen title={BUNDLES[bundle].title} query={taxRateQuery} isForm>
      {(taxRate) => <ItemForm {...props} taxRate={taxRate} />}
    </QueryScreen>
  ) : (
    <ItemForm {...props} />
  );
}

export function BundleItemFormScreen(props: ScreenProps) {
  const { bundle, id, linkedTo } = props.route.params;
  const kindsQuery = useBundleKinds(bundle);
  const sourceId = id ?? linkedTo;
  const sourceQuery = useGetBundleItem(sourceId ?? '', { query: { enabled: sourceId !== undefined } });
  const { title } = BUNDLES[bundle];

  return (
    <QueryScreen title={title} query={kindsQuery}>
      {(kinds) =>
        sourceId ? (
          <QueryScreen title={title} query={sourceQuery} isForm>
            {(source) =>
              id ? (
                <ItemForm {...props} item={source} kinds={kinds} />
              ) : (
                <NewItemForm {...props} linkedItem={source} kinds={kinds} />
              )
            }
          </QueryScreen>
        ) : (
          <NewItemForm {...props} kinds={kinds} />
        )
      }
    </QueryScreen>
  );
}
