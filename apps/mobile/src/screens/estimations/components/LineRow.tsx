import type { EstimationLineRequest } from '@crewfold/api-client';

import { Row } from '../../../components';
import { useFormat } from '../../../hooks';
import { formatNumber, roundMoney } from '../../../utils/numbers';
import { calculateLineAmount } from '../estimationTotals';

export function LineRow({ line, onPress }: { line: EstimationLineRequest; onPress?: () => void }) {
  const format = useFormat();
  const { desc, qty, rate } = line;
  const rateText = roundMoney(rate, format.currency) === rate ? format.amount(rate) : formatNumber(rate, 3);
  return (
    <Row
      title={desc}
      subtitle={`${formatNumber(qty, 3)} × ${rateText}`}
      value={format.amount(calculateLineAmount(line, format.currency))}
      onPress={onPress}
    />
  );
}
