import type { PayrollRun } from '@crewfold/api-client';

import type { HeroProps } from '../../../components';
import type { Format } from '../../../hooks';

/** A run's totals, with placeholders while `run` is undefined. */
export function buildRunHero(label: string, run: PayrollRun | undefined, format: Format): HeroProps {
  return {
    label,
    value: run && format.money(run.totals),
    figures: [
      { label: 'Overtime', value: run && format.amount(run.overtimePay) },
      { label: 'Deductions', value: run && format.amount(run.deductions) },
      { label: 'Gratuity', value: run && format.amount(run.gratuityTotal) },
    ],
  };
}
