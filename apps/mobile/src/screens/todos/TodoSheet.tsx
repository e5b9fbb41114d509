import type { Todo } from '@crewfold/api-client';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Chip, DateField, FormSheet, TextField } from '../../components';
import { spacing } from '../../constants/theme';
import { useApiForm, useFormat } from '../../hooks';
import { addDaysToDate } from '../../utils/dates';
import { allowChoice, requireText } from '../../utils/fieldSchemas';

const schema = z.object({ title: requireText('Enter a task'), due: allowChoice() });

const DUE_SHORTCUTS = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In a week', dayCount: 7 },
];

interface TodoSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Undefined adds a task. */
  todo: Todo | undefined;
  /** `newId` is the id for a new task. It stays the same across retries. */
  onSave: (values: z.output<typeof schema>, newId: string) => Promise<unknown>;
  children?: ReactNode;
}

export function TodoSheet({ isOpen, onClose, todo, onSave, children }: TodoSheetProps) {
  const today = useFormat().today();
  const form = useApiForm({
    schema,
    defaultValues: { title: todo?.title ?? '', due: todo?.due ?? '' },
    send: (values, { id }) => onSave(values, id),
    onSuccess: onClose,
  });
  const due = useWatch({ control: form.control, name: 'due' });
  return (
    <FormSheet
      title={todo ? 'Edit task' : 'New task'}
      submitLabel={todo ? 'Save' : 'Add task'}
      form={form}
      isOpen={isOpen}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="title"
        label="Task"
        placeholder="What do you need to do?"
        autoFocus={!todo}
        onSubmitEditing={form.submit}
      />
      <View style={styles.dueDate}>
        <DateField control={form.control} name="due" label="Due date" placeholder="None" isClearable />
        <View role="radiogroup" aria-label="Due date shortcuts" style={styles.shortcuts}>
          {DUE_SHORTCUTS.map(({ label, dayCount }) => (
            <Chip
              key={label}
              label={label}
              isSelected={due === addDaysToDate(today, dayCount)}
              onPress={() => form.setValue('due', addDaysToDate(today, dayCount), { shouldDirty: true })}
            />
          ))}
        </View>
      </View>
      {children}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  dueDate: { gap: spacing.sm },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
