import type { ConfirmOptions } from '../overlays/ConfirmDialog';

export const DISCARD_PROMPT: ConfirmOptions = {
  title: 'Discard changes?',
  message: "What you entered hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};
