import { Panel } from '../../../components';
import { useFormat } from '../../../hooks';
import { calculatePercentage, parseDecimal } from '../../../utils/numbers';

/** Previews the total of `amount` and the tax at the typed rate. */
export function TaxedTotal({ amount, taxRateText }: { amount: number; taxRateText: string }) {
  const format = useFormat();
  const tax = calculatePercentage(amount, parseDecimal(taxRateText) ?? 0, format.currency);
  return (
    <Panel
      title="Total"
      value={format.money(amount + tax)}
      caption={tax > 0 ? `${format.amount(amount)} + ${format.amount(tax)} tax` : undefined}
    />
  );
}
