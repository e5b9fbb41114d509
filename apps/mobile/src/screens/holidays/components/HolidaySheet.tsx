import { createHoliday, updateHoliday, type Holiday } from '@crewfold/api-client';
import { z } from 'zod';

import { DateField, FormSheet, TextField } from '../../../components';
import { HOLIDAY_PATHS } from '../../../constants/stalePaths';
import { useApiForm } from '../../../hooks';
import { requireChoice, requireText } from '../../../utils/fieldSchemas';

const schema = z.object({ name: requireText('Enter a name', 120), date: requireChoice('Choose a date') });

interface HolidaySheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Null adds a holiday. */
  holiday: Holiday | null;
  onSaved: (holiday: Holiday) => void;
}

export function HolidaySheet({ holiday, onSaved, ...sheetProps }: HolidaySheetProps) {
  const form = useApiForm({
    schema,
    defaultValues: { name: holiday?.name ?? '', date: holiday?.date ?? '' },
    send: (values, { id }) => (holiday ? updateHoliday(holiday.id, values) : createHoliday({ id, ...values })),
    invalidates: HOLIDAY_PATHS,
    successMessage: 'Holiday saved',
    onSuccess: (savedHoliday) => {
      sheetProps.onClose();
      onSaved(savedHoliday);
    },
  });
  return (
    <FormSheet {...sheetProps} title={holiday ? 'Edit holiday' : 'New holiday'} form={form} submitLabel="Save holiday">
      <TextField control={form.control} name="name" label="Name" placeholder="National Day" autoCapitalize="words" />
      <DateField control={form.control} name="date" label="Date" hint="Leave that covers this date is counted again." />
    </FormSheet>
  );
}
