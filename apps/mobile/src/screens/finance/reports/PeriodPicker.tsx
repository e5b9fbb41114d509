import { Columns, DatePicker, FieldShell, FilterChips } from '../../../components';
import { useFormat } from '../../../hooks';
import { getPresetPeriod, PRESET_OPTIONS, type Period, type PeriodPreset } from './periods';

export type PeriodChoice = Period & { preset: PeriodPreset };

export function PeriodPicker({ value, onChange }: { value: PeriodChoice; onChange: (value: PeriodChoice) => void }) {
  const format = useFormat();

  function choosePreset(preset: PeriodPreset) {
    onChange({ ...(preset === 'custom' ? value : getPresetPeriod(preset, format.today())), preset });
  }

  return (
    <>
      <FilterChips label="Period" options={PRESET_OPTIONS} value={value.preset} onChange={choosePreset} />
      {value.preset === 'custom' && (
        <Columns>
          <FieldShell label="From">
            <DatePicker
              label="From"
              value={value.from}
              onChange={(from) => onChange({ ...value, from, to: from > value.to ? from : value.to })}
            />
          </FieldShell>
          <FieldShell label="To">
            <DatePicker
              label="To"
              value={value.to}
              onChange={(to) => onChange({ ...value, to, from: to < value.from ? to : value.from })}
            />
          </FieldShell>
        </Columns>
      )}
    </>
  );
}
