import type { ItemLine } from '@crewfold/api-client';

import { useFormat } from '../../hooks/useFormat';
import { formatQuantity } from '../../utils/itemLines';
import { roundMoney } from '../../utils/numbers';
import { RowGroup } from '../layout/Card';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';

interface ItemLinesSectionProps {
  title?: string;
  lines: readonly ItemLine[];
  hasPrices?: boolean;
}

/** A saved document's lines. It renders nothing without any. */
export function ItemLinesSection({ title = 'Items', lines, hasPrices = true }: ItemLinesSectionProps) {
  const format = useFormat();
  if (lines.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {lines.map(({ name, sku, qty, unit, unitPrice }, index) => (
          <Row
            key={index}
            title={name}
            subtitle={hasPrices ? `${formatQuantity(qty, unit)} × ${format.amount(unitPrice)}` : sku}
            value={hasPrices ? format.amount(roundMoney(qty * unitPrice, format.currency)) : formatQuantity(qty, unit)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
