import type { PayslipDetail, PayslipReviewReasonsItem } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';

import { Row, RowGroup, Section, type IconName } from '../../../components';
import { ACCESS } from '../../../constants/access';
import { useAccess, useFormat } from '../../../hooks';
import { formatMonthName } from '../../../utils/dates';
import { describeReviewReason } from '../payrollText';

const GUIDANCE: Record<PayslipReviewReasonsItem, { icon: IconName; advice: string }> = {
  joiner: { icon: 'account-plus-outline', advice: 'Paid by calendar days from the join date.' },
  leaver: { icon: 'account-minus-outline', advice: 'Paid to the last day. Gratuity is not part of net pay.' },
  no_pay_rate: { icon: 'cash-remove', advice: 'Set their pay, then recalculate.' },
  absence: { icon: 'calendar-remove-outline', advice: 'Nothing is deducted unless you add a deduction.' },
  correction: { icon: 'history', advice: 'Something changed after that month was posted.' },
  unrecovered: { icon: 'alert-outline', advice: 'To collect it, add a deduction in a later month.' },
  no_bank_account: { icon: 'bank-off-outline', advice: 'Add an IBAN, then recalculate.' },
  net_change: { icon: 'swap-vertical', advice: 'Net pay moved by more than 20%.' },
};

export function ReviewSection({ payslip }: { payslip: PayslipDetail }) {
  const navigation = useNavigation();
  const format = useFormat();
  const hasPeople = useAccess(ACCESS.people);
  const hasAttendance = useAccess(ACCESS.teamAttendance);
  const { employeeId, month } = payslip;
  const absentDates = `No check-in or leave on ${payslip.absentDays.join(', ')} ${formatMonthName(payslip.month)}.`;

  const openPay = () => navigation.navigate('People', { screen: 'Person', params: { employeeId, segment: 'pay' } });
  const openMonth = () => navigation.navigate('Attendance', { screen: 'Month', params: { employeeId, month } });
  const actionByReason: Partial<Record<PayslipReviewReasonsItem, () => void>> = {
    ...(hasPeople && { no_pay_rate: openPay, no_bank_account: openPay }),
    ...(hasAttendance && { absence: openMonth }),
  };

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
            onPress={actionByReason[reason]}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
