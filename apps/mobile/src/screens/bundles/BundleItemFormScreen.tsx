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
import { getKind, useBundleKinds } from './bundleData';
import { DataField } from './components/DataField';
import {
  buildItemSchema,
  buildNewValues,
  buildSavedValues,
  getDependentValues,
  groupIntoRows,
  pickChangedData,
  type ItemData,
} from './itemForm';

type ScreenProps = DomainScreenProps<BundlesStackParamList, 'BundleItemForm'>;

interface ItemFormProps extends ScreenProps {
  kinds: readonly BundleKind[];
  item?: BundleItem;
  linkedItem?: BundleItem;
}

function ItemForm({ kinds, item, linkedItem, route, navigation }: ItemFormProps) {
  const { bundle, isClosing = false } = route.params;
  const kind = getKind(kinds, route.params.kind);
  const format = useFormat();
  const [initialValues] = useState(() =>
    item ? buildSavedValues(kind, item) : buildNewValues(kind, format.today(), linkedItem),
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

  const fields = kind.dataFields.filter((field) => field.type !== 'items');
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
      title={`${item ? 'Edit' : 'New'} ${name}`}
      form={form}
      submitLabel={isClosing ? kind.closeLabel : saveLabel}
    >
      {isClosing && kind.closing && <Notice tone="info" message={kind.closing.warning} />}
      <Card>
        {!kind.titleFrom && (
          <TextField control={form.control} name="title" label={kind.titleLabel} placeholder={kind.defaultTitle} />
        )}
        {groupIntoRows(fields.filter((field) => field.type !== 'lines')).map((row) => (
          <Columns key={row[0]?.key}>{row.map(renderField)}</Columns>
        ))}
      </Card>
      {fields
        .filter((field) => field.type === 'lines')
        .map((field) => (
          <Card key={field.key}>{renderField(field)}</Card>
        ))}
    </FormScreen>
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
            {(source) => <ItemForm {...props} {...(id ? { item: source } : { linkedItem: source })} kinds={kinds} />}
          </QueryScreen>
        ) : (
          <ItemForm {...props} kinds={kinds} />
        )
      }
    </QueryScreen>
  );
}
