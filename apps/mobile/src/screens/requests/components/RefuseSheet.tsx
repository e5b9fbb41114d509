import { ReasonSheet } from '../../../components';
import { REQUEST_PATHS } from '../../../constants/stalePaths';
import { useFormat } from '../../../hooks';
import { describeRequest, getRequestKind } from '../requestKinds';
import type { Decisions } from '../useDecisions';

export function RefuseSheet({ decisions: { refusedRequest: request, refuseSheet } }: { decisions: Decisions }) {
  const format = useFormat();
  if (!request) {
    return null;
  }
  return (
    <ReasonSheet
      isOpen={refuseSheet.isOpen}
      onClose={refuseSheet.close}
      title="Refuse this request"
      subtitle={`${request.employeeName} · ${describeRequest(request, format).summary}`}
      placeholder="They will see this reason"
      submitLabel="Refuse request"
      isDestructive
      send={(reason) => getRequestKind(request).refuse(request.id, { reason })}
      invalidates={REQUEST_PATHS}
      successMessage="Request refused"
    />
  );
}
