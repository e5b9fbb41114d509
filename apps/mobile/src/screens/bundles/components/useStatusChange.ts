import { updateBundleItem, type BundleItem } from '@crewfold/api-client';

import { useConfirm } from '../../../components';
import { BUNDLE_ITEM_PATHS } from '../../../constants/stalePaths';
import { useApiAction } from '../../../hooks';
import type { ItemPartProps } from './types';

type Status = BundleItem['status'];

/** Before closing, asks for the values that closing needs, or for confirmation when it has effects. */
export function useStatusChange({ kind, item, navigation }: ItemPartProps) {
  const confirm = useConfirm();
  const save = useApiAction({
    send: (status: Status) => updateBundleItem(item.id, { status }),
    invalidates: BUNDLE_ITEM_PATHS,
    successMessage: ({ status }) => `${item.code}: ${kind.statusLabels[status].toLowerCase()}`,
  });

  async function closeItem() {
    if (kind.dataFields.some((field) => field.isRequiredToClose && !(field.key in item.data))) {
      navigation.push('BundleItemForm', { bundle: item.bundle, kind: kind.key, id: item.id, isClosing: true });
      return;
    }
    const prompt = kind.closing && {
      title: `${kind.closeLabel} ${item.code}?`,
      message: `${kind.closing.warning} It cannot be changed afterwards.`,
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
