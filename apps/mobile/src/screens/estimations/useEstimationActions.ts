import { deleteEstimation, getEstimationDocument, sendEstimation, updateEstimation } from '@crewfold/api-client';

import { useConfirm } from '../../components';
import { useApiAction, useSharePdf } from '../../hooks';

const invalidates = ['/estimations'];

export function useEstimationActions(estimationId: string, onDeleted: () => void) {
  const confirm = useConfirm();
  const getDocument = () => getEstimationDocument(estimationId);
  const markSent = useApiAction({
    send: () => sendEstimation(estimationId),
    invalidates,
    successMessage: 'Marked as sent',
  });
  const setOverheadPct = useApiAction({
    send: (overheadPct: number) => updateEstimation(estimationId, { overheadPct }),
    invalidates,
  });
  const remove = useApiAction({
    send: () => deleteEstimation(estimationId),
    invalidates,
    successMessage: 'Draft deleted',
    onSuccess: onDeleted,
  });

  // The share sheet does not report whether anything was sent, so the user says so.
  async function confirmSent() {
    const isSent = await confirm({
      title: 'Did you send it?',
      message: 'A sent estimation cannot be changed. To revise it later, make a copy.',
      confirmLabel: 'Mark as sent',
      cancelLabel: 'Not yet',
    });
    if (isSent) {
      markSent.mutate();
    }
  }

  async function confirmDeletion() {
    const message = 'This cannot be undone.';
    if (await confirm({ title: 'Delete this draft?', message, confirmLabel: 'Delete', isDestructive: true })) {
      remove.mutate();
    }
  }

  const shareDraft = useSharePdf({ getDocument, onShared: () => void confirmSent() });
  const shareSent = useSharePdf({ getDocument });
  return {
    isBusy: [shareDraft, shareSent, markSent, setOverheadPct].some((action) => action.isPending),
    sendDraft: () => shareDraft.mutate(),
    shareAgain: () => shareSent.mutate(),
    deleteDraft: () => void confirmDeletion(),
    setOverheadPct: setOverheadPct.mutate,
  };
}
