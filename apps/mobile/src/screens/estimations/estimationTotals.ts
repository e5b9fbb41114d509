/** Previews the server's arithmetic: each line is rounded once, and overhead lines add nothing. */
import type { EstimationLineKind, EstimationLineRequest } from '@crewfold/api-client';

import { calculatePercentage, roundMoney } from '../../utils/numbers';

export const MAX_OVERHEAD_PCT = 999;

export interface EstimationTotals {
  amountByKind: Record<EstimationLineKind, number>;
  overheadAmount: number;
  total: number;
  /** The lowest percentage that covers the overhead lines, or null when the current one does or none can. */
  coveringPct: number | null;
  isOverheadExceeded: boolean;
}

export function calculateLineAmount({ qty, rate }: Pick<EstimationLineRequest, 'qty' | 'rate'>, currency: string) {
  return roundMoney(qty * rate, currency);
}

export function calculateTotals(
  lines: readonly EstimationLineRequest[],
  overheadPct: number,
  currency: string,
): EstimationTotals {
  const amountByKind = { material: 0, labour: 0, overhead: 0 };
  for (const line of lines) {
    amountByKind[line.kind] = roundMoney(amountByKind[line.kind] + calculateLineAmount(line, currency), currency);
  }
  const subtotal = amountByKind.material + amountByKind.labour;
  const overheadAmount = calculatePercentage(subtotal, overheadPct, currency);
  const isOverheadExceeded = amountByKind.overhead > overheadAmount;
  // toPrecision drops the binary error that would otherwise round an exact percentage up.
  const coveringPct = Math.ceil(Number(((amountByKind.overhead / subtotal) * 10_000).toPrecision(12))) / 100;
  return {
    amountByKind,
    overheadAmount,
    total: roundMoney(subtotal + overheadAmount, currency),
    coveringPct: isOverheadExceeded && coveringPct <= MAX_OVERHEAD_PCT ? coveringPct : null,
    isOverheadExceeded,
  };
}
