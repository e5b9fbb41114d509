import { getPayslipDocument, useGetPayslip } from '@crewfold/api-client';

import { Button, QueryView, Screen, StatusPill } from '../../../components';
import { useDisclosure, useFormat, useSharePdf } from '../../../hooks';
import type { PayrollStackParamList } from '../../../navigation/PayrollStack';
import type { DomainScreenProps } from '../../../navigation/types';
import { RUN_STATUS } from '../payrollText';
import { PayrollItemSheet } from './PayrollItemSheet';
import { PayslipStatement } from './PayslipStatement';

export function PayslipDetailScreen({ route }: DomainScreenProps<PayrollStackParamList, 'PayslipDetail'>) {
  const { id } = route.params;
  const format = useFormat();
  const query = useGetPayslip(id);
  const sharePdf = useSharePdf({ getDocument: () => getPayslipDocument(id) });
  const itemSheet = useDisclosure();
  const payslip = query.data;
  // The server shows a draft only to HR.
  const isDraft = payslip?.status === 'draft';
  const mainAction = isDraft ? (
    <Button variant="outline" icon="plus" label="Add deduction or adjustment" onPress={itemSheet.open} />
  ) : (
    <Button icon="share-variant-outline" label="Share PDF" isLoading={sharePdf.isPending} onPress={sharePdf.mutate} />
  );

  return (
    <Screen
      title={payslip?.employeeName ?? 'Payslip'}
      hero={{
        label: payslip ? `Net pay · ${format.month(payslip.month)}` : 'Net pay',
        value: payslip && format.money(payslip.net),
      }}
      actions={isDraft && <StatusPill {...RUN_STATUS.draft} />}
      footer={payslip && mainAction}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(loadedPayslip) => <PayslipStatement payslip={loadedPayslip} />}</QueryView>
      {payslip && <PayrollItemSheet payslip={payslip} isOpen={itemSheet.isOpen} onClose={itemSheet.close} />}
    </Screen>
  );
}
