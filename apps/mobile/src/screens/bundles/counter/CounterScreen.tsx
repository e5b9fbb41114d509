import { createBundleItem, type BundleItem, type InventoryItem } from '@crewfold/api-client';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import {
  Card,
  ChoiceField,
  Columns,
  FormScreen,
  IconButton,
  INVENTORY_SOURCE,
  NumberField,
  Panel,
  QueryScreen,
  RecordPickerSheet,
  Row,
  RowGroup,
  SearchField,
  TextField,
  toOptions,
} from '../../../components';
import { BUNDLE_ITEM_PATHS } from '../../../constants/stalePaths';
import { useApiForm, useDisclosure, useFormat } from '../../../hooks';
import { useServices } from '../../../services';
import { createItemLine } from '../../../utils/itemLines';
import { getKind, useBundleKinds, useLastTaxRate } from '../bundleData';
import { BarcodeScanner } from './BarcodeScanner';
import { BilledSheet } from './BilledSheet';
import { CartLine } from './CartLine';
import { Catalogue } from './Catalogue';
import { buildEmptyBill, calculateBill, counterSchema, stepQuantity } from './counterForm';

const TITLE = 'New bill';

interface CounterProps {
  paymentLabels: Record<string, string>;
  initialTaxRate: string;
}

function Counter({ paymentLabels, initialTaxRate }: CounterProps) {
  const format = useFormat();
  const { haptics } = useServices();
  const scanner = useDisclosure();
  const itemPicker = useDisclosure();
  const billedSheet = useDisclosure();
  const [bill, setBill] = useState<BundleItem | null>(null);
  // A new key empties the search field.
  const [search, setSearch] = useState({ text: '', fieldKey: 0 });
  const form = useApiForm({
    schema: counterSchema,
    defaultValues: buildEmptyBill(initialTaxRate),
    send: (values, { id }) => createBundleItem({ id, bundle: 'retail', kind: 'bill', status: 'closed', ...values }),
    invalidates: BUNDLE_ITEM_PATHS,
    onSuccess: startNextBill,
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'data.lines' });
  const { amount, tax, total } = calculateBill(useWatch({ control, name: 'data' }), format.currency);

  function startNextBill(closedBill: BundleItem) {
    haptics.notifySuccess();
    Keyboard.dismiss();
    setBill(closedBill);
    scanner.close();
    billedSheet.open();
    form.restart(buildEmptyBill(form.getValues('data.taxRate')));
  }

  function addItem(item: InventoryItem) {
    const lines = form.getValues('data.lines');
    const index = lines.findIndex((line) => line.inventoryItemId === item.id);
    const line = lines[index];
    if (line) {
      form.setValue(`data.lines.${index}.qty`, stepQuantity(line.qty, 1), { shouldDirty: true });
    } else {
      append(createItemLine(item), { shouldFocus: false });
    }
    haptics.playSelection();
    setSearch(({ fieldKey }) => ({ text: '', fieldKey: fieldKey + 1 }));
  }

  const isEmpty = fields.length === 0;
  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel={isEmpty ? 'Charge' : `Charge ${format.money(total)}`}
      isSubmitDisabled={isEmpty}
      actions={
        <IconButton
          icon={scanner.isOpen ? 'close' : 'barcode-scan'}
          label={scanner.isOpen ? 'Close the scanner' : 'Scan a barcode'}
          variant={scanner.isOpen ? 'outline' : 'solid'}
          onPress={scanner.isOpen ? scanner.close : scanner.open}
        />
      }
      toolbar={
        <SearchField
          key={search.fieldKey}
          label="Search name, SKU or barcode"
          onSearch={(text) => setSearch(({ fieldKey }) => ({ text, fieldKey }))}
        />
      }
    >
      {scanner.isOpen && <BarcodeScanner onItemScanned={addItem} />}
      {search.text !== '' || isEmpty ? (
        <Catalogue search={search.text} onPick={addItem} />
      ) : (
        <>
          <RowGroup>
            {fields.map((line, index) => (
              <CartLine key={line.id} control={control} index={index} line={line} onRemove={() => remove(index)} />
            ))}
            <Row icon="plus" title="Add an item" titleColor="primary" trailing={null} onPress={itemPicker.open} />
          </RowGroup>
          <Panel
            title="Total"
            value={format.money(total)}
            caption={tax ? `${format.amount(amount)} plus ${format.amount(tax)} tax` : undefined}
          />
          <Card>
            <ChoiceField control={control} name="data.payment" label="Payment" options={toOptions(paymentLabels)} />
            <Columns>
              <TextField control={control} name="title" label="Customer" placeholder="Walk-in" autoCapitalize="words" />
              <NumberField control={control} name="data.taxRate" label="Tax rate" unit="%" placeholder="0" />
            </Columns>
          </Card>
        </>
      )}
      <RecordPickerSheet
        title="Choose an item"
        isOpen={itemPicker.isOpen}
        onClose={itemPicker.close}
        source={INVENTORY_SOURCE}
        onPick={(_, item) => addItem(item)}
      />
      {bill && <BilledSheet bill={bill} isOpen={billedSheet.isOpen} onClose={billedSheet.close} />}
    </FormScreen>
  );
}

/** A quick bill that closes as it is saved. It starts with the tax rate of the shop's last bill. */
export function CounterScreen() {
  const kindsQuery = useBundleKinds('retail');
  const taxRateQuery = useLastTaxRate('retail', 'bill');
  return (
    <QueryScreen title={TITLE} query={kindsQuery}>
      {(kinds) => (
        <QueryScreen title={TITLE} query={taxRateQuery} isForm>
          {(taxRate) => (
            <Counter
              paymentLabels={getKind(kinds, 'bill').dataFields.find(({ key }) => key === 'payment')?.choices ?? {}}
              initialTaxRate={taxRate}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
