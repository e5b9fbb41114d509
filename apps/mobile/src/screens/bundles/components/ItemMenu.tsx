import { deleteBundleItem } from '@crewfold/api-client';

import { ActionSheet, IconButton, type SheetAction } from '../../../components';
import { BUNDLE_ITEM_PATHS } from '../../../constants/stalePaths';
import { buildDeletePrompt, useConfirmedAction, useDisclosure } from '../../../hooks';
import type { ItemPartProps } from './types';
import { useStatusChange } from './useStatusChange';

export function ItemMenu(props: ItemPartProps) {
  const { kind, item, navigation } = props;
  const sheet = useDisclosure();
  const { changeStatus } = useStatusChange(props);
  const deletion = useConfirmedAction({
    prompt: buildDeletePrompt(`Delete ${item.code}?`, `${item.title} will be removed for everyone.`),
    send: () => deleteBundleItem(item.id),
    invalidates: BUNDLE_ITEM_PATHS,
    successMessage: `${kind.name} deleted`,
    onSuccess: () => navigation.goBack(),
  });

  const statusActions = [
    { status: 'open', icon: 'restore' },
    { status: 'in_progress', icon: 'progress-clock' },
    { status: 'closed', icon: 'check-circle-outline' },
  ] as const;
  const actions: SheetAction[] = [
    ...statusActions
      .filter(({ status }) => status !== item.status)
      .map(({ status, icon }) => ({
        label: `Mark as “${kind.statusLabels[status]}”`,
        icon,
        onPress: () => changeStatus(status),
      })),
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: deletion.request },
  ];

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit"
        onPress={() => navigation.push('BundleItemForm', { bundle: item.bundle, kind: kind.key, id: item.id })}
      />
      <IconButton icon="dots-horizontal" label="More actions" onPress={sheet.open} />
      <ActionSheet
        title={item.title}
        subtitle={item.code}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        actions={actions}
      />
    </>
  );
}
