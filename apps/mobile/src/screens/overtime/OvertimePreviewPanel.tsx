import { toApiError, useGetOvertimePreview, type GetOvertimePreviewParams } from '@crewfold/api-client';
import { useWatch, type Control } from 'react-hook-form';

import { Panel, Skeleton } from '../../components';
import { useFormat } from '../../hooks';
import { formatCount, formatDays } from '../../utils/numbers';
import { overtimeTermsSchema, type OvertimeInput, type OvertimeOutput } from './overtimeSchema';

const TITLE = 'You get';

function CompensationPanel({ terms }: { terms: GetOvertimePreviewParams }) {
  const format = useFormat();
  // The reply holds pay, so it leaves memory with the form.
  const { data: preview, error, isPaused } = useGetOvertimePreview(terms, { query: { gcTime: 0 } });
  if (!preview && (error || isPaused)) {
    return <Panel title={TITLE} caption={error ? toApiError(error).message : 'Connection needed'} />;
  }
  if (!preview) {
    return (
      <Panel title={TITLE}>
        <Skeleton height={18} width="60%" />
      </Panel>
    );
  }
  const worked = `${formatCount(preview.hours, 'hour')}, ${format.dateRange(terms.date, preview.endDate)}.`;
  return terms.compensation === 'cash' ? (
    <Panel
      title={TITLE}
      value={format.money(preview.pay)}
      caption={`${worked} Paid in the next payroll once approved. Your manager doesn't see the amount.`}
    />
  ) : (
    <Panel
      title={TITLE}
      value={`${formatDays(preview.leaveDays)} off`}
      caption={`${worked} Added to your time off in lieu once approved.`}
    />
  );
}

export function OvertimePreviewPanel({ control }: { control: Control<OvertimeInput, unknown, OvertimeOutput> }) {
  const { data: terms } = overtimeTermsSchema.safeParse(useWatch({ control }));
  return terms ? (
    <CompensationPanel terms={terms} />
  ) : (
    <Panel title={TITLE} caption="Enter the extra time to see what it comes to." />
  );
}
