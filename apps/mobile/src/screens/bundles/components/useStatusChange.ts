import { updateBundleItem, type BundleItem } from '@crewfold/api-client';

import { useConfirm } from '../../../components';
import { BUNDLE_ITEM_PATHS } from '../../../constants/stalePaths';
import { useApiAction, useFormat } from '../../../hooks';
import { listMissingFields } from '../itemForm';
import { describeClosing } from '../itemText';
import type { ItemPartProps } from './types';

type Status = BundleItem['status'];

/** Before closing, asks for missing values and the means of payment, or for confirmation when it has effects. */
export function useStatusChange({ kind, item, navigation }: ItemPartProps) {
  const confirm = useConfirm();
  const format = useFormat();
  const save = useApiAction({
    send: (status: Status) => updateBundleItem(item.id, { status }),
    invalidates: BUNDLE_ITEM_PATHS,
    successMessage: ({ status }) => `${item.code}: ${kind.statusLabels[status].toLowerCase()}`,
  });

  async function closeItem() {
    if (listMissingFields(kind, item).length > 0 || kind.dataFields.some(({ key }) => key === 'payment')) {
      navigation.push('BundleItemForm', { bundle: item.bundle, kind: kind.key, id: item.id, isClosing: true });
      return;
    }
    const totalText = item.total === null ? '' : `The total is ${format.money(item.total)}. `;
    const prompt = kind.closing && {
      title: `${kind.closeLabel} ${item.code}?`,
      message: totalText + describeClosing(kind.closing),
      confirmLabel: kind.closeLabel,
    };
    if (!prompt || (await confirm(prompt))) {
      save.mutate('closed');
    }
  }

  return {
    pendingStatus: save.isPending ? save.variables : null,
    changeStatus: (status: Status) => (status === 'closed' ? void closeItem() : save.mutate(status)),
  };
}
