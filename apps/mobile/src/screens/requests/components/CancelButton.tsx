import type { RequestSummary } from '@crewfold/api-client';

import { Button, useConfirm } from '../../../components';
import { REQUEST_PATHS } from '../../../constants/stalePaths';
import { useApiAction } from '../../../hooks';
import { getRequestKind } from '../requestKinds';

export function CancelButton({ request }: { request: RequestSummary }) {
  const confirm = useConfirm();
  const cancellation = useApiAction({
    send: () => getRequestKind(request).cancel(request.id),
    invalidates: REQUEST_PATHS,
    successMessage: 'Request cancelled',
  });

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: 'Cancel this request?',
      message:
        request.status === 'approved'
          ? 'Its approval is undone, along with any change it made to a balance.'
          : 'It will no longer wait for a decision.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      cancellation.mutate();
    }
  }

  return (
    <Button variant="danger" label="Cancel request" isLoading={cancellation.isPending} onPress={confirmCancellation} />
  );
}
