import { useConfirm, type ConfirmOptions } from '../components/overlays/ConfirmDialog';
import { useApiAction, type ApiActionOptions } from './useApiAction';

/** A write that cannot be undone. `request` shows `prompt`, and sends only when the user confirms. */
export function useConfirmedAction<Result>({
  prompt,
  ...options
}: ApiActionOptions<void, Result> & { prompt: ConfirmOptions }) {
  const confirm = useConfirm();
  const { mutate, isPending } = useApiAction(options);

  async function confirmAndSend() {
    if (await confirm(prompt)) {
      mutate();
    }
  }

  return { request: () => void confirmAndSend(), isPending };
}

export function buildDeletePrompt(title: string, message = 'This cannot be undone.'): ConfirmOptions {
  return { title, message, confirmLabel: 'Delete', isDestructive: true };
}
