import { ActionSheet } from '../../../components';
import { ENTRY_KIND_ORDER, ENTRY_KINDS, type EntryKind } from './entryLabels';

interface NewEntrySheetProps {
  isOpen: boolean;
  onClose: () => void;
  onChoose: (kind: EntryKind) => void;
}

export function NewEntrySheet({ onChoose, ...sheetProps }: NewEntrySheetProps) {
  const actions = ENTRY_KIND_ORDER.map((kind) => {
    const { name, caption, icon, accent } = ENTRY_KINDS[kind];
    return { label: name, description: caption, icon, accent, onPress: () => onChoose(kind) };
  });
  return <ActionSheet title="New entry" actions={actions} {...sheetProps} />;
}
