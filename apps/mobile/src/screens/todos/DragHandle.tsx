import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '../../components';
import { MIN_TARGET_SIZE } from '../../constants/theme';

/** Hidden from screen readers, whose users move a task from its sheet. */
export function DragHandle() {
  return (
    <Sortable.Handle>
      <View aria-hidden testID="drag-handle" style={styles.handle}>
        <Icon name="drag-vertical" size={24} color="textSecondary" />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: { width: MIN_TARGET_SIZE, height: 56, alignItems: 'center', justifyContent: 'center' },
});
