import {
  Button,
  Columns,
  createColleagueSource,
  DatePicker,
  FieldShell,
  IconButton,
  PickerButton,
  RecordPickerSheet,
  Sheet,
  type PickedRecord,
} from '../../../components';
import { useDisclosure } from '../../../hooks';

export interface AuditFilter {
  actor?: PickedRecord;
  from?: string;
  to?: string;
}

export function AuditFilterButton({ value, onChange }: { value: AuditFilter; onChange: (value: AuditFilter) => void }) {
  const sheet = useDisclosure();
  const actorSheet = useDisclosure();
  const filterCount = Object.values(value).filter(Boolean).length;

  function renderDate(name: 'from' | 'to', label: string, limits: { minDate?: string; maxDate?: string }) {
    return (
      <FieldShell label={label}>
        <DatePicker
          {...limits}
          label={label}
          placeholder="Any date"
          value={value[name] ?? null}
          onChange={(date) => onChange({ ...value, [name]: date })}
          onClear={() => onChange({ ...value, [name]: undefined })}
        />
      </FieldShell>
    );
  }

  return (
    <>
      <IconButton
        icon="filter-variant"
        label={`Filters, ${filterCount} on`}
        badgeCount={filterCount}
        onPress={sheet.open}
      />
      <Sheet title="Filters" isOpen={sheet.isOpen} onClose={sheet.close}>
        <FieldShell label="Changed by">
          <PickerButton
            label="Changed by"
            icon="account-outline"
            text={value.actor?.name}
            placeholder="Anyone"
            onPress={actorSheet.open}
            onClear={() => onChange({ ...value, actor: undefined })}
          />
        </FieldShell>
        {renderDate('from', 'From', { maxDate: value.to })}
        {renderDate('to', 'To', { minDate: value.from })}
        <Columns>
          <Button variant="outline" label="Clear all" isDisabled={filterCount === 0} onPress={() => onChange({})} />
          <Button variant="solid" label="Show results" onPress={sheet.close} />
        </Columns>
      </Sheet>
      <RecordPickerSheet
        title="Changed by"
        isOpen={actorSheet.isOpen}
        onClose={actorSheet.close}
        source={createColleagueSource()}
        selectedIds={value.actor ? [value.actor.id] : []}
        onPick={(actor) => onChange({ ...value, actor })}
      />
    </>
  );
}
