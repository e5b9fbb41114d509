import { getBundleItemReceipt, type BundleItem, type BundleKind } from '@crewfold/api-client';

import { Button, Columns } from '../../../components';
import { useSharePdf } from '../../../hooks';
import type { ItemPartProps } from './types';
import { useStatusChange } from './useStatusChange';

/** A standing record, such as a room, rarely changes status, so it does so from its menu. */
export function hasStatusActions(kind: BundleKind, item: BundleItem): boolean {
  return item.status === 'closed' ? Boolean(kind.closing?.hasReceipt) : !kind.isCatalogue;
}

export function StatusActions(props: ItemPartProps) {
  const { kind, item } = props;
  const { changeStatus, pendingStatus } = useStatusChange(props);
  const shareReceipt = useSharePdf({ getDocument: () => getBundleItemReceipt(item.id) });

  if (item.status === 'closed') {
    return (
      <Button
        icon="share-variant-outline"
        label="Share receipt"
        isLoading={shareReceipt.isPending}
        onPress={() => shareReceipt.mutate()}
      />
    );
  }
  const getButtonProps = (status: BundleItem['status']) => ({
    isLoading: pendingStatus === status,
    isDisabled: pendingStatus !== null && pendingStatus !== status,
    onPress: () => changeStatus(status),
  });
  if (item.status === 'in_progress') {
    return <Button label={kind.closeLabel} {...getButtonProps('closed')} />;
  }
  // The next step is the primary action: a guest who is only booked is checked in, not out.
  return (
    <Columns>
      <Button variant="outline" label={kind.closeLabel} {...getButtonProps('closed')} />
      <Button variant="solid" label={kind.startLabel} {...getButtonProps('in_progress')} />
    </Columns>
  );
}
