import { createPayrollRun, postPayrollRun, type PayrollRun } from '@crewfold/api-client';

import { useConfirm, useToast } from '../../../components';
import { PAYROLL_PATHS } from '../../../constants/stalePaths';
import { useApiAction, useFormat } from '../../../hooks';
import { addDaysToDate, formatMonthName } from '../../../utils/dates';
import { formatEmployeeCount } from '../payrollText';

/** Recalculating and posting a draft. A draft whose inputs changed is offered a recalculation, and never posted. */
export function useRunActions() {
  const format = useFormat();
  const confirm = useConfirm();
  const showToast = useToast();

  const recalculation = useApiAction({
    send: ({ month }: PayrollRun) => createPayrollRun({ month }),
    invalidates: PAYROLL_PATHS,
    successMessage: 'Draft recalculated',
  });

  async function offerRecalculation(run: PayrollRun, reason: string) {
    const message = `${reason} Nothing was posted. Recalculate, check the new figures, then post again.`;
    if (await confirm({ title: 'This draft is out of date', message, confirmLabel: 'Recalculate' })) {
      recalculation.mutate(run);
    }
  }

  const posting = useApiAction({
    send: ({ id, revision }: PayrollRun) => postPayrollRun(id, { revision }),
    invalidates: PAYROLL_PATHS,
    successMessage: (run) => `${format.month(run.month)} posted`,
    onError: (error, run) => {
      if (error.code === 'inputs_changed') {
        void offerRecalculation(run, error.message);
      } else {
        showToast(error.message, { isError: true });
      }
    },
  });

  async function confirmPosting(run: PayrollRun) {
    const isEarly = addDaysToDate(format.today(), 1).startsWith(run.month);
    const isConfirmed = await confirm({
      title: `Post ${format.month(run.month)}?`,
      message:
        (isEarly
          ? `${formatMonthName(run.month)} isn't over yet. Later changes will go in next month's run.\n\n`
          : '') +
        `This books ${format.money(run.totals)} of net pay and ${format.money(run.gratuityTotal)} of gratuity, ` +
        `and sends payslips to ${formatEmployeeCount(run.payslipCount)}. A posted month can't be changed.`,
      confirmLabel: 'Post',
    });
    if (isConfirmed) {
      posting.mutate(run);
    }
  }

  return {
    recalculate: recalculation.mutate,
    confirmPosting,
    isRecalculating: recalculation.isPending,
    isPosting: posting.isPending,
  };
}
