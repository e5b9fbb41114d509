import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Text } from '../../components';
import { spacing } from '../../constants/theme';

interface TodoActionsProps {
  /** The task's index among the open tasks, or -1 when it is done. */
  index: number;
  openCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  onDelete: () => void;
}

export function TodoActions({ index, openCount, onMove, onDelete }: TodoActionsProps) {
  return (
    <View style={styles.actions}>
      <Button variant="danger" icon="trash-can-outline" label="Delete" onPress={onDelete} />
      {index >= 0 && openCount > 1 && (
        <View style={styles.position}>
          <Text variant="caption" aria-live="polite" isTabular>
            {index + 1} of {openCount}
          </Text>
          <IconButton
            icon="arrow-collapse-up"
            label="Move to top"
            isDisabled={index === 0}
            onPress={() => onMove(index, 0)}
          />
          <IconButton
            icon="arrow-up"
            label="Move up"
            isDisabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label="Move down"
            isDisabled={index === openCount - 1}
            onPress={() => onMove(index, index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  position: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
