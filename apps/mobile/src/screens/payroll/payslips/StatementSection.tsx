import type { StatementLine } from '@crewfold/api-client';
import type { ReactNode } from 'react';

import { IconButton, Row, RowGroup, Section } from '../../../components';
import { useFormat } from '../../../hooks';

interface StatementSectionProps {
  title: string;
  lines: readonly StatementLine[];
  /** Makes the lines that HR entered removable. */
  onRemoveItem?: (itemId: string, description: string) => void;
  /** A closing row. */
  children?: ReactNode;
}

/** Amounts, each above how it was reached. It renders nothing when it has no rows. */
export function StatementSection({ title, lines, onRemoveItem, children }: StatementSectionProps) {
  const format = useFormat();
  if (lines.length === 0 && !children) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {lines.map(({ description, explanation, amount, itemId }, index) => (
          <Row
            key={itemId ?? index}
            title={description}
            subtitle={explanation}
            value={format.amount(amount)}
            action={
              itemId &&
              onRemoveItem && (
                <IconButton
                  icon="trash-can-outline"
                  label={`Remove ${description}`}
                  variant="plain"
                  onPress={() => onRemoveItem(itemId, description)}
                />
              )
            }
          />
        ))}
        {children}
      </RowGroup>
    </Section>
  );
}
