import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card, Columns, DateField, FormScreen, NumberField, Panel, TextField } from '../../../components';
import { useApiForm, useFormat } from '../../../hooks';
import { allowText, requireChoice, requireNumber } from '../../../utils/fieldSchemas';
import { formatHours, parseHours } from '../../../utils/numbers';
import { useWeekEntries } from '../hooks/useWeekEntries';
import { describeDailyExcess, HOURS_KEYBOARD, HOURS_RULES, sumHours } from '../hours';
import { workSchema, type QuickEntry } from '../timesheetQueue';
import { HoursPresets } from './HoursPresets';
import { WorkField } from './WorkField';

function createSchema(loggedHours: number) {
  return z.object({
    work: workSchema,
    date: requireChoice('Choose a date'),
    hours: requireNumber('Enter the hours', HOURS_RULES).superRefine((hours, context) => {
      const message = describeDailyExcess(hours, loggedHours);
      if (message) {
        context.addIssue({ code: 'custom', message });
      }
    }),
    note: allowText(500),
  });
}

interface EntryFormProps {
  title: string;
  employeeId: string;
  /** The entry that is being edited, whose stored hours do not count towards the day. */
  entryId?: string;
  initialValues: Omit<QuickEntry, 'hours'> & { hours?: number };
  actions?: ReactNode;
  /** Shown above the fields. */
  notice?: ReactNode;
  send: (entry: QuickEntry, context: { id: string }) => Promise<unknown>;
  invalidates?: readonly string[];
  successMessage?: string;
  onSuccess: () => void;
}

export function EntryForm(props: EntryFormProps) {
  const { title, employeeId, entryId, initialValues, actions, notice, ...formOptions } = props;
  const format = useFormat();
  // The schema depends on the date, so the date is needed before the form exists.
  const [date, setDate] = useState(initialValues.date);
  const { query, entries } = useWeekEntries(employeeId, date);
  const loggedHours = sumHours(entries.filter((entry) => entry.date === date && entry.id !== entryId));
  const form = useApiForm({
    schema: createSchema(loggedHours),
    defaultValues: { ...initialValues, hours: String(initialValues.hours ?? '') },
    ...formOptions,
  });
  const { control } = form;
  const hoursText = useWatch({ control, name: 'hours' });
  const hours = parseHours(hoursText) ?? 0;

  return (
    <FormScreen title={title} actions={actions} form={form} submitLabel="Save hours">
      {notice}
      <Card>
        <WorkField control={control} name="work" />
        <Columns>
          <DateField control={control} name="date" label="Date" onPicked={setDate} />
          <NumberField
            control={control}
            name="hours"
            label="Hours"
            placeholder="7.5 or 7:30"
            keyboardType={HOURS_KEYBOARD}
            selectTextOnFocus
          />
        </Columns>
        <HoursPresets
          value={hoursText}
          onChange={(value) => form.setValue('hours', value, { shouldDirty: true, shouldValidate: true })}
        />
        <TextField control={control} name="note" label="Note" placeholder="Optional" />
      </Card>
      {query.isLoaded && (
        <Panel
          title={format.relativeDate(date)}
          value={`${formatHours(loggedHours + hours)} in all`}
          caption={loggedHours > 0 ? `${formatHours(loggedHours)} already logged` : 'Nothing else logged on this day'}
          accent={describeDailyExcess(hours, loggedHours) ? 'error' : 'primary'}
        />
      )}
    </FormScreen>
  );
}
