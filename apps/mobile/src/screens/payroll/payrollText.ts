import type { PayrollRun, Payslip, PayslipReviewReasonsItem } from '@crewfold/api-client';

import type { StatusPillProps } from '../../components';
import type { Format } from '../../hooks';
import { addMonthsToMonth, formatMonthName } from '../../utils/dates';
import { formatCount, formatDays, formatHours } from '../../utils/numbers';

export const RUN_STATUS: Record<PayrollRun['status'], StatusPillProps> = {
  draft: { label: 'Draft', accent: 'warning' },
  posted: { label: 'Posted', accent: 'success' },
};

type Describe = (payslip: Payslip, format: Format) => string;

/** "Same as February" or "Up 25% on February". Null when the previous month has no payslip. */
function describeNetChange({ month, net, previousNet }: Payslip): string | null {
  if (previousNet === null) {
    return null;
  }
  const previousMonth = formatMonthName(addMonthsToMonth(month, -1));
  if (net === previousNet) {
    return `Same as ${previousMonth}`;
  }
  if (previousNet === 0) {
    return `No pay in ${previousMonth}`;
  }
  const percentage = Math.round((Math.abs(net - previousNet) / previousNet) * 100);
  return `${net > previousNet ? 'Up' : 'Down'} ${percentage || 'under 1'}% on ${previousMonth}`;
}

const describeJoiner: Describe = ({ joinDate }, format) => `Joined ${format.date(joinDate)}`;
const describeLeaver: Describe = ({ exitDate }, format) => (exitDate ? `Last day ${format.date(exitDate)}` : '');

const REVIEW_TEXT: Record<PayslipReviewReasonsItem, Describe> = {
  joiner: describeJoiner,
  leaver: describeLeaver,
  no_pay_rate: () => 'No basic pay set',
  absence: ({ absentDays }) => `${formatDays(absentDays.length)} absent`,
  correction: () => 'Corrects a posted month',
  unrecovered: ({ unrecovered }, format) => `${format.money(unrecovered)} not recovered`,
  no_bank_account: () => 'No bank account',
  net_change: (payslip) => describeNetChange(payslip) ?? '',
};

export function describeReviewReason(reason: PayslipReviewReasonsItem, payslip: Payslip, format: Format): string {
  return REVIEW_TEXT[reason](payslip, format);
}

export function describeReviewReasons(payslip: Payslip, format: Format): string {
  return payslip.reviewReasons.map((reason) => describeReviewReason(reason, payslip, format)).join(' · ');
}

/** The one fact that best explains a payslip's net pay. */
export function summarisePayslip(payslip: Payslip, format: Format): string {
  const { reviewReasons, overtimeHours, deductions, adjustments } = payslip;
  if (reviewReasons.includes('leaver')) {
    return describeLeaver(payslip, format);
  }
  if (reviewReasons.includes('joiner')) {
    return describeJoiner(payslip, format);
  }
  if (deductions > 0) {
    return `${format.amount(deductions)} deducted`;
  }
  if (overtimeHours > 0) {
    return `${formatHours(overtimeHours)} overtime`;
  }
  if (adjustments !== 0) {
    return `${format.amount(Math.abs(adjustments))} ${adjustments > 0 ? 'added' : 'taken off'}`;
  }
  return describeNetChange(payslip) ?? 'Regular pay';
}

export function formatEmployeeCount(count: number): string {
  return formatCount(count, 'employee');
}
