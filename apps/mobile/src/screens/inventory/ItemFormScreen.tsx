import {
  createInventoryItem,
  updateInventoryItem,
  useGetInventoryItem,
  type InventoryItem,
} from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { Card, Columns, FormScreen, MoneyField, NumberField, QueryScreen, TextField } from '../../components';
import { INVENTORY_PATHS } from '../../constants/stalePaths';
import { useApiForm } from '../../hooks';
import type { InventoryStackParamList } from '../../navigation/InventoryStack';
import type { DomainScreenProps } from '../../navigation/types';
import { allowNumber, allowText, requireText } from '../../utils/fieldSchemas';

const quantitySchema = allowNumber({ min: 0, maxDecimals: 3 });
const schema = z.object({
  name: requireText('Enter a name', 120),
  sku: requireText('Enter a SKU', 40),
  barcode: allowText(64),
  unit: requireText('Enter a unit', 16),
  unitPrice: allowNumber({ min: 0 }).transform((price) => price ?? 0),
  qty: quantitySchema,
  reorderLevel: quantitySchema,
});

function ItemForm({ item }: { item?: InventoryItem }) {
  const navigation = useNavigation();
  const form = useApiForm({
    schema,
    defaultValues: {
      name: item?.name ?? '',
      sku: item?.sku ?? '',
      barcode: item?.barcode ?? '',
      unit: item?.unit ?? 'pcs',
      unitPrice: String(item?.unitPrice ?? ''),
      qty: '',
      reorderLevel: String(item?.reorderLevel ?? ''),
    },
    send: ({ qty, ...details }, { id }) =>
      item ? updateInventoryItem(item.id, details) : createInventoryItem({ id, qty: qty ?? 0, ...details }),
    invalidates: INVENTORY_PATHS,
    successMessage: item ? 'Item saved' : 'Item added',
    onSuccess: () => navigation.goBack(),
  });
  const { control } = form;

  return (
    <FormScreen title={item ? 'Edit item' : 'New item'} form={form} submitLabel={item ? 'Save item' : 'Add item'}>
      <Card>
        <TextField control={control} name="name" label="Name" returnKeyType="next" />
        <TextField
          control={control}
          name="sku"
          label="SKU"
          hint="Your own code for this item"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
        />
        <TextField control={control} name="barcode" label="Barcode" placeholder="Optional" autoCorrect={false} />
      </Card>
      <Card>
        <MoneyField control={control} name="unitPrice" label="Unit price" hint="What you sell it for" />
        <Columns>
          {!item && <NumberField control={control} name="qty" label="Opening stock" placeholder="0" />}
          <TextField control={control} name="unit" label="Unit" autoCapitalize="none" />
        </Columns>
        <NumberField
          control={control}
          name="reorderLevel"
          label="Low stock level"
          placeholder="Optional"
          hint="The item is marked low at or below this quantity."
        />
      </Card>
    </FormScreen>
  );
}

function EditItemForm({ id }: { id: string }) {
  const query = useGetInventoryItem(id);
  return (
    <QueryScreen title="Edit item" query={query} isForm>
      {(item) => <ItemForm item={item} />}
    </QueryScreen>
  );
}

export function ItemFormScreen({ route }: DomainScreenProps<InventoryStackParamList, 'ItemForm'>) {
  return route.params ? <EditItemForm id={route.params.id} /> : <ItemForm />;
}
