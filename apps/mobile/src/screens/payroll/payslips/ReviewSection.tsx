import type { PayslipDetail, PayslipReviewReasonsItem } from '@crewfold/api-client';

import { Row, RowGroup, Section, type IconName } from '../../../components';
import { useFormat } from '../../../hooks';
import { formatMonthName } from '../../../utils/dates';
import { describeReviewReason } from '../payrollText';

const GUIDANCE: Record<PayslipReviewReasonsItem, { icon: IconName; advice: string }> = {
  joiner: { icon: 'account-plus-outline', advice: 'Paid by calendar days from the join date.' },
  leaver: { icon: 'account-minus-outline', advice: 'Paid to the last day. Gratuity is not part of net pay.' },
  no_pay_rate: { icon: 'cash-remove', advice: 'Set their pay in People, then recalculate.' },
  absence: { icon: 'calendar-remove-outline', advice: 'Nothing is deducted unless you add a deduction.' },
  correction: { icon: 'history', advice: 'Something changed after that month was posted.' },
  unrecovered: { icon: 'alert-outline', advice: 'To collect it, add a deduction in a later month.' },
  no_bank_account: { icon: 'bank-off-outline', advice: 'Add an IBAN in People, then recalculate.' },
  net_change: { icon: 'swap-vertical', advice: 'Net pay moved by more than 20%.' },
};

export function ReviewSection({ payslip }: { payslip: PayslipDetail }) {
  const format = useFormat();
  const absentDates = `No check-in or leave on ${payslip.absentDays.join(', ')} ${formatMonthName(payslip.month)}.`;
  return (
    <Section title="To review">
      <RowGroup>
        {payslip.reviewReasons.map((reason) => (
          <Row
            key={reason}
            icon={GUIDANCE[reason].icon}
            accent="warning"
            title={describeReviewReason(reason, payslip, format)}
            subtitle={reason === 'absence' ? `${absentDates} ${GUIDANCE[reason].advice}` : GUIDANCE[reason].advice}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
