import { Notice } from '../../../components';
import { useFormat } from '../../../hooks';
import type { EstimationTotals } from '../estimationTotals';

interface OverheadNoticeProps {
  totals: EstimationTotals;
  onUsePercentage: (overheadPct: number) => void;
}

/** Warns when the overhead lines cost more than the percentage charges, and offers the one that covers them. */
export function OverheadNotice({ totals, onUsePercentage }: OverheadNoticeProps) {
  const format = useFormat();
  const { isOverheadExceeded, amountByKind, overheadAmount, coveringPct } = totals;
  if (!isOverheadExceeded) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={`The overhead lines come to ${format.money(amountByKind.overhead)}, but the percentage covers only ${format.money(overheadAmount)}.`}
      action={
        coveringPct === null ? undefined : { label: `Use ${coveringPct}%`, onPress: () => onUsePercentage(coveringPct) }
      }
    />
  );
}
