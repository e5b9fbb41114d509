import { useWatch, type Control } from 'react-hook-form';

import { Card, Columns, DateField, Panel, TextField, TimeField } from '../../../components';
import { useFormat } from '../../../hooks';
import { parseMinutes } from '../../../utils/dates';
import { formatDuration } from '../../../utils/numbers';
import type { ShiftValues } from '../shiftForm';

const MINUTES_PER_DAY = 24 * 60;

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
