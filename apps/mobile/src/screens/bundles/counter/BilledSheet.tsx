import { getBundleItemReceipt, type BundleItem } from '@crewfold/api-client';

import { Button, Panel, Sheet } from '../../../components';
import { useFormat, useSharePdf } from '../../../hooks';

interface BilledSheetProps {
  bill: BundleItem;
  isOpen: boolean;
  onClose: () => void;
}

export function BilledSheet({ bill, isOpen, onClose }: BilledSheetProps) {
  const format = useFormat();
  const shareReceipt = useSharePdf({ getDocument: () => getBundleItemReceipt(bill.id) });
  return (
    <Sheet title="Sale recorded" subtitle={`${bill.code} · ${bill.title}`} isOpen={isOpen} onClose={onClose}>
      <Panel accent="success" title="Total" value={format.money(bill.total ?? 0)} />
      <Button
        variant="outline"
        icon="share-variant-outline"
        label="Share receipt"
        isLoading={shareReceipt.isPending}
        onPress={() => shareReceipt.mutate()}
      />
      <Button label="Next customer" onPress={onClose} />
    </Sheet>
  );
}
