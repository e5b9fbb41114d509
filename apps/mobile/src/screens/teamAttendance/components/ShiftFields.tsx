import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import { Card, Columns, DateField, Panel, TextField, TimeField } from '../../../components';
import { useFormat } from '../../../hooks';
import { allowChoice, allowRecord, requireChoice, requireText } from '../../../utils/fieldSchemas';
import { formatDuration } from '../../../utils/numbers';

const MINUTES_PER_DAY = 24 * 60;

/** What a form starts with. Times are `HH:mm`. */
export interface ShiftDraft {
  date?: string;
  checkInTime?: string;
  checkOutTime?: string;
}

export const shiftSchema = z.object({
  employeeId: allowRecord(),
  date: requireChoice('Choose a date'),
  checkInTime: requireChoice('Choose a time'),
  checkOutTime: allowChoice(),
  reason: requireText('Say why this is needed', 500),
});

type ShiftValues = z.input<typeof shiftSchema>;

export function getShiftDefaults(draft: ShiftDraft | undefined, today: string): ShiftValues {
  const { date = today, checkInTime = '', checkOutTime = '' } = draft ?? {};
  return { employeeId: null, date, checkInTime, checkOutTime, reason: '' };
}

function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

interface ShiftFieldsProps<Output> {
  control: Control<ShiftValues, unknown, Output>;
}

function DurationPanel<Output>({ control }: ShiftFieldsProps<Output>) {
  const [checkInTime, checkOutTime] = useWatch({ control, name: ['checkInTime', 'checkOutTime'] });
  if (!checkInTime || !checkOutTime) {
    return null;
  }
  const endsNextDay = checkOutTime <= checkInTime;
  const minutes = parseMinutes(checkOutTime) - parseMinutes(checkInTime) + (endsNextDay ? MINUTES_PER_DAY : 0);
  return (
    <Panel
      title={endsNextDay ? 'Ends the next day' : 'Time worked'}
      value={formatDuration(minutes)}
      caption="This replaces any shift of that date that it overlaps."
    />
  );
}

export function ShiftFields<Output>({ control }: ShiftFieldsProps<Output>) {
  const format = useFormat();
  return (
    <>
      <Card>
        <DateField control={control} name="date" label="Date" maxDate={format.today()} />
        <Columns>
          <TimeField control={control} name="checkInTime" label="Check-in" />
          <TimeField control={control} name="checkOutTime" label="Check-out" isClearable />
        </Columns>
        <TextField control={control} name="reason" label="Reason" multiline />
      </Card>
      <DurationPanel control={control} />
    </>
  );
}
