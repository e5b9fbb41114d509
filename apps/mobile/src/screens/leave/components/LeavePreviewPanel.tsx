import type { LeaveBalance } from '@crewfold/api-client';

import { Panel, ProgressBar, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { formatCount, formatDays, formatNumber } from '../../../utils/numbers';
import { getAvailableDays, type LeavePreview } from '../leavePreview';
import { describeBalanceAfter } from '../leaveText';

function describeUsage({ takenDays, pendingDays, yearlyDays }: LeaveBalance, requestDays: number): string {
  return [
    `${formatNumber(takenDays)} taken`,
    pendingDays > 0 && `${formatNumber(pendingDays)} pending`,
    `${formatNumber(requestDays)} in this request`,
    yearlyDays > 0 && `${formatNumber(yearlyDays)} a year`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function describeAvailableDays(balance: LeaveBalance): string {
  return balance.isPaid ? `${formatDays(Math.max(getAvailableDays(balance), 0))} available` : 'Unpaid';
}

/** Stands in for `LeavePreviewPanel` until a date is chosen. */
export function BalancePanel({ balance }: { balance: LeaveBalance }) {
  return (
    <Panel
      title="Choose your dates"
      value={describeAvailableDays(balance)}
      caption="Tap the first day, then the last. Crossed-out days don't count as leave."
    />
  );
}

export function LeavePreviewPanel({ preview, balance }: { preview: LeavePreview; balance: LeaveBalance }) {
  const { from, to, days, daysLeft, holidays, problem } = preview;
  const title = formatCount(days, 'working day');
  const dates = <Text variant="label">{useFormat().dateRange(from, to)}</Text>;
  if (problem) {
    return (
      <Panel title={title} value={describeAvailableDays(balance)} accent="error">
        {dates}
      </Panel>
    );
  }
  const holidayNames = [...new Set(holidays.map(({ name }) => name))].join(', ');
  const holidayCaption = holidayNames ? `Not counted: ${holidayNames}` : undefined;
  if (daysLeft === null) {
    return (
      <Panel title={title} value="Unpaid" caption={holidayCaption}>
        {dates}
        <Text variant="caption">These days are deducted from your pay.</Text>
      </Panel>
    );
  }
  const totalDays = balance.takenDays + balance.days;
  return (
    <Panel title={title} value={describeBalanceAfter(daysLeft)} caption={holidayCaption}>
      {dates}
      <ProgressBar
        label="Balance used"
        trackColor="card"
        value={(balance.takenDays + balance.pendingDays) / totalDays}
        pendingValue={days / totalDays}
      />
      <Text variant="caption">{describeUsage(balance, days)}</Text>
    </Panel>
  );
}
