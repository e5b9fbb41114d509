import type { BundleItem } from '@crewfold/api-client';

import { DetailSection } from '../../../components';
import { useFormat } from '../../../hooks';

export function ChargeSection({ item }: { item: BundleItem }) {
  const format = useFormat();
  const { amount, amountNote, taxAmount, total } = item;
  if (amount === null || total === null) {
    return null;
  }
  const totalItem = { label: 'Total', value: format.money(total), isTotal: true };
  const taxedItems = [
    { label: 'Before tax', value: format.money(amount), hint: amountNote },
    { label: 'Tax', value: format.money(taxAmount) },
    totalItem,
  ];
  return <DetailSection items={taxAmount ? taxedItems : [{ ...totalItem, hint: amountNote }]} />;
}
