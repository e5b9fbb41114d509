import type { Option } from '../primitives/options';
import { OptionRow } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

interface SelectSheetProps<Value> extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Picks one of a short, known list. For records on the server, use `RecordPickerSheet`. */
export function SelectSheet<Value>({ options, value, onChange, ...sheetProps }: SelectSheetProps<Value>) {
  return (
    <Sheet {...sheetProps} isFlush>
      {options.map((option) => (
        <OptionRow
          key={String(option.value)}
          role="radio"
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => {
            sheetProps.onClose();
            onChange(option.value);
          }}
        />
      ))}
    </Sheet>
  );
}
