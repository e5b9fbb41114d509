import type { QueueItem, QueueKind } from './types';

const FALLBACK_LABEL = { singular: 'item', plural: 'items' };

function getItemLabel(item: QueueItem, kinds: readonly QueueKind[]) {
  const kind = kinds.find(({ name }) => name === item.kind);
  const payload = kind?.payloadSchema.safeParse(item.payload);
  return kind && payload?.success ? kind.getLabel(payload.data) : FALLBACK_LABEL;
}

/** Returns a sentence such as "1 check-in is waiting to sync.", or null when nothing is pending. */
export function describePendingItems(items: readonly QueueItem[], kinds: readonly QueueKind[]): string | null {
  const labels = items.filter((item) => item.status === 'pending').map((item) => getItemLabel(item, kinds));
  const [firstLabel] = labels;
  if (!firstLabel) {
    return null;
  }
  if (labels.length === 1) {
    return `1 ${firstLabel.singular} is waiting to sync.`;
  }
  const isUniform = labels.every((label) => label.plural === firstLabel.plural);
  return `${labels.length} ${(isUniform ? firstLabel : FALLBACK_LABEL).plural} are waiting to sync.`;
}
