import type { Todo } from '@crewfold/api-client';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../components';
import { radius, spacing, type ColorName } from '../../constants/theme';
import { createStyles, useFormat, type Format } from '../../hooks';
import { DragHandle } from './DragHandle';

function describeDueDate({ due, done }: Todo, format: Format): { text: string; color: ColorName } | null {
  if (!due || done) {
    return null;
  }
  const text = format.relativeDate(due, 'shortWeekday');
  if (due < format.today()) {
    return { text: `Overdue · ${text}`, color: 'error' };
  }
  return { text, color: due === format.today() ? 'primary' : 'textSecondary' };
}

interface TodoRowProps {
  todo: Todo;
  onToggle: (todo: Todo) => void;
  onOpen: (todo: Todo) => void;
  isDraggable?: boolean;
}

export function TodoRow({ todo, onToggle, onOpen, isDraggable }: TodoRowProps) {
  const styles = useStyles();
  const dueDate = describeDueDate(todo, useFormat());
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        label={todo.title}
        aria-checked={todo.done}
        onPress={() => onToggle(todo)}
        style={styles.checkbox}
      >
        <Icon
          name={todo.done ? 'check-circle' : 'checkbox-blank-circle-outline'}
          size={26}
          color={todo.done ? 'success' : 'textSecondary'}
        />
      </Touchable>
      <Touchable
        label={[`Edit ${todo.title}`, dueDate?.text].filter(Boolean).join(', ')}
        onPress={() => onOpen(todo)}
        style={styles.text}
      >
        <Text color={todo.done ? 'textSecondary' : 'text'} style={todo.done && styles.done}>
          {todo.title}
        </Text>
        {dueDate && (
          <View style={styles.dueDate}>
            <Icon name="calendar-outline" size={15} color={dueDate.color} />
            <Text variant="label" color={dueDate.color} style={styles.dueText}>
              {dueDate.text}
            </Text>
          </View>
        )}
      </Touchable>
      {isDraggable && <DragHandle />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checkbox: { width: 54, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  text: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.md,
    paddingEnd: spacing.sm,
  },
  done: { textDecorationLine: 'line-through' },
  dueDate: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dueText: { flexShrink: 1 },
}));
