import { useListMeetings } from '@crewfold/api-client';

import { Notice } from '../../../components';
import { useFormat } from '../../../hooks';
import { formatCount } from '../../../utils/numbers';
import { formatMeetingTime } from '../agenda';

interface OverlapWarningProps {
  from: string;
  to: string;
  /** The meeting being edited, which does not overlap itself. */
  meetingId: string | undefined;
}

export function OverlapWarning({ from, to, meetingId }: OverlapWarningProps) {
  const format = useFormat();
  const { data } = useListMeetings({ from, to }, { query: { gcTime: 0 } });
  const [first, ...others] = data?.results.filter(({ id }) => id !== meetingId) ?? [];
  if (!first) {
    return null;
  }
  const othersText = others.length > 0 ? `, and ${formatCount(others.length, 'other meeting')}` : '';
  return (
    <Notice
      tone="warning"
      message={`This overlaps ${first.title}, ${formatMeetingTime(first, format)}${othersText}. You can still save it.`}
    />
  );
}
