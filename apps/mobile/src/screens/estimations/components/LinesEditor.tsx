import type { EstimationLineRequest } from '@crewfold/api-client';
import { memo, useState } from 'react';

import { Icon, INVENTORY_SOURCE, RecordPickerSheet, Row, RowGroup, Section } from '../../../components';
import { ACCESS } from '../../../constants/access';
import { useAccess, useDisclosure } from '../../../hooks';
import { LINE_KIND_TEXT, LINE_KINDS } from '../estimationText';
import { LineRow } from './LineRow';
import { LineSheet, type LineDraft } from './LineSheet';

interface LinesEditorProps {
  lines: readonly EstimationLineRequest[];
  onChange: (lines: EstimationLineRequest[]) => void;
}

/** Memoised, because the form re-renders as the overhead percentage is typed. */
export const LinesEditor = memo(function LinesEditor({ lines, onChange }: LinesEditorProps) {
  const hasInventory = useAccess(ACCESS.inventory);
  const lineSheet = useDisclosure();
  const inventorySheet = useDisclosure();
  /** `index` is null for a new line. */
  const [edited, setEdited] = useState<{ index: number | null; draft: LineDraft }>({
    index: null,
    draft: { kind: 'material' },
  });

  function editLine(draft: LineDraft, index: number | null = null) {
    setEdited({ index, draft });
    lineSheet.open();
  }

  function saveLine(line: EstimationLineRequest) {
    onChange(
      edited.index === null ? [...lines, line] : lines.map((other, index) => (index === edited.index ? line : other)),
    );
  }

  return (
    <>
      {LINE_KINDS.map((kind) => (
        <Section
          key={kind}
          title={LINE_KIND_TEXT[kind].title}
          action={
            kind === 'material' && hasInventory ? { label: 'From inventory', onPress: inventorySheet.open } : undefined
          }
        >
          <RowGroup>
            {lines.map(
              (line, index) =>
                line.kind === kind && <LineRow key={index} line={line} onPress={() => editLine(line, index)} />,
            )}
            <Row
              title={`Add ${LINE_KIND_TEXT[kind].singular.toLowerCase()}`}
              subtitle={kind === 'overhead' ? 'Shows what the percentage covers' : undefined}
              titleColor="primary"
              trailing={<Icon name="plus" color="primary" />}
              onPress={() => editLine({ kind })}
            />
          </RowGroup>
        </Section>
      ))}
      <RecordPickerSheet
        title="Choose a material"
        isOpen={inventorySheet.isOpen}
        onClose={inventorySheet.close}
        source={INVENTORY_SOURCE}
        onPick={(_, { name, unit, unitPrice }) =>
          editLine({ kind: 'material', desc: `${name} (${unit})`, rate: unitPrice })
        }
      />
      <LineSheet
        isOpen={lineSheet.isOpen}
        onClose={lineSheet.close}
        draft={edited.draft}
        onSave={saveLine}
        onRemove={
          edited.index === null ? undefined : () => onChange(lines.filter((_, index) => index !== edited.index))
        }
      />
    </>
  );
});
