import type { EstimationLineKind, EstimationStatus } from '@crewfold/api-client';

import type { HeroProps, StatusPillProps } from '../../components';
import type { Format } from '../../hooks';
import type { EstimationTotals } from './estimationTotals';

export const ESTIMATION_STATUS: Record<EstimationStatus, StatusPillProps> = {
  draft: { label: 'Draft', accent: 'warning' },
  sent: { label: 'Sent', accent: 'success' },
};

export const LINE_KINDS = ['material', 'labour', 'overhead'] as const;

export const LINE_KIND_TEXT: Record<EstimationLineKind, { title: string; singular: string; example: string }> = {
  material: { title: 'Materials', singular: 'Material', example: 'Toughened glass, per m²' },
  labour: { title: 'Labour', singular: 'Labour', example: 'Glazier, per day' },
  overhead: { title: 'Overheads', singular: 'Overhead', example: 'Crane hire, per day' },
};

export function buildTotalsHero(totals: EstimationTotals | undefined, format: Format): HeroProps {
  return {
    label: 'Total',
    value: totals && format.money(totals.total),
    figures: [
      { label: 'Materials', value: totals && format.amount(totals.amountByKind.material) },
      { label: 'Labour', value: totals && format.amount(totals.amountByKind.labour) },
      { label: 'Overheads', value: totals && format.amount(totals.overheadAmount) },
    ],
  };
}
