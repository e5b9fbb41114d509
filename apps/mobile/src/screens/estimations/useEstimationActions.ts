import { deleteEstimation, getEstimationDocument, sendEstimation, updateEstimation } from '@crewfold/api-client';

import { useConfirm } from '../../components';
import { buildDeletePrompt, useApiAction, useConfirmedAction, useSharePdf } from '../../hooks';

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
  const deletion = useConfirmedAction({
    prompt: buildDeletePrompt('Delete this draft?'),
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

  const shareDraft = useSharePdf({ getDocument, onShared: () => void confirmSent() });
  const shareSent = useSharePdf({ getDocument });
  return {
    isBusy: [shareDraft, shareSent, markSent, setOverheadPct].some((action) => action.isPending),
    sendDraft: () => shareDraft.mutate(),
    shareAgain: () => shareSent.mutate(),
    deleteDraft: deletion.request,
    setOverheadPct: setOverheadPct.mutate,
  };
}
