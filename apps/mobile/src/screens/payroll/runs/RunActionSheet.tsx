import type { PayrollRun } from '@crewfold/api-client';

import { ActionSheet, type SheetAction } from '../../../components';
import { useFormat } from '../../../hooks';

export type RunExport = 'register' | 'gratuity' | 'bank-transfers';

interface RunActionSheetProps {
  run: PayrollRun;
  isOpen: boolean;
  onClose: () => void;
  onRecalculate: () => void;
  onExport: (name: RunExport) => void;
}

export function RunActionSheet({ run, isOpen, onClose, onRecalculate, onExport }: RunActionSheetProps) {
  const format = useFormat();
  const statusAction: SheetAction =
    run.status === 'draft'
      ? {
          label: 'Recalculate',
          description: 'Takes in changes to pay, leave and overtime. Keeps what you added.',
          icon: 'refresh',
          onPress: onRecalculate,
        }
      : {
          label: 'Export bank transfers',
          description: 'IBAN and net pay for each employee',
          icon: 'bank-outline',
          onPress: () => onExport('bank-transfers'),
        };
  const actions: SheetAction[] = [
    statusAction,
    {
      label: 'Export payroll register',
      description: 'Every payslip, column by column',
      icon: 'table-large',
      accent: 'teal',
      onPress: () => onExport('register'),
    },
    {
      label: 'Export gratuity sheet',
      description: 'Service, this month and to date',
      icon: 'piggy-bank-outline',
      accent: 'teal',
      onPress: () => onExport('gratuity'),
    },
  ];
  const subtitle = run.postedAt
    ? `Posted by ${run.postedByName} · ${format.dateTime(run.postedAt)}`
    : `Last calculated · ${format.dateTime(run.calculatedAt)}`;

  return (
    <ActionSheet
      title={format.month(run.month)}
      subtitle={subtitle}
      isOpen={isOpen}
      onClose={onClose}
      actions={actions}
    />
  );
}
