import { deletePayrollItem, type PayslipDetail, type StatementLine } from '@crewfold/api-client';

import { DetailSection, Panel, Row, useConfirm } from '../../../components';
import { PAYROLL_PATHS } from '../../../constants/stalePaths';
import { useApiAction, useFormat } from '../../../hooks';
import { formatCount } from '../../../utils/numbers';
import { ReviewSection } from './ReviewSection';
import { StatementSection } from './StatementSection';

export function PayslipStatement({ payslip }: { payslip: PayslipDetail }) {
  const format = useFormat();
  const confirm = useConfirm();
  const removal = useApiAction({
    send: (itemId: string) => deletePayrollItem(itemId),
    invalidates: PAYROLL_PATHS,
    successMessage: 'Removed from the payslip',
  });
  const isDraft = payslip.status === 'draft';
  const getLines = (section: StatementLine['section']) => payslip.lines.filter((line) => line.section === section);

  async function confirmRemoval(itemId: string, description: string) {
    const message = `"${description}" comes off this payslip, and the draft is recalculated.`;
    if (await confirm({ title: 'Remove this line?', message, confirmLabel: 'Remove', isDestructive: true })) {
      removal.mutate(itemId);
    }
  }

  const onRemoveItem = isDraft && !removal.isPending ? confirmRemoval : undefined;
  return (
    <>
      {isDraft && payslip.reviewReasons.length > 0 && <ReviewSection payslip={payslip} />}
      <StatementSection title="Earnings" lines={getLines('earnings')} />
      <StatementSection title="Adjustments" lines={getLines('adjustments')} onRemoveItem={onRemoveItem} />
      <StatementSection title="Deductions" lines={getLines('deductions')} onRemoveItem={onRemoveItem} />
      <Panel
        title="Net pay"
        value={format.money(payslip.net)}
        caption={
          payslip.unrecovered > 0
            ? `Net pay can't go below zero, so ${format.money(payslip.unrecovered)} was not recovered.`
            : undefined
        }
      />
      <StatementSection title="Gratuity" lines={getLines('gratuity')}>
        <Row
          title="To date"
          subtitle={`${formatCount(payslip.yearsOfService, 'year')} of service`}
          value={format.amount(payslip.gratuityToDate)}
        />
      </StatementSection>
      <DetailSection
        title="Details"
        items={[
          { label: 'Employee number', value: payslip.employeeNumber },
          { label: 'Department', value: payslip.department },
          { label: 'Job title', value: payslip.jobTitle },
          { label: 'Joined', value: format.date(payslip.joinDate) },
          { label: 'Last day', value: payslip.exitDate && format.date(payslip.exitDate) },
          { label: 'Monthly basic', value: format.money(payslip.monthlyBasic) },
          { label: 'Bank account', value: payslip.iban && `Ending ${payslip.iban.slice(-4)}` },
        ]}
      />
    </>
  );
}
