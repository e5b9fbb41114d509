import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components';
import { MIN_TARGET_SIZE } from '../../constants/theme';

/** Picks its row up on touch. Hidden from screen readers, whose users move a task from its sheet. */
export function DragHandle() {
  const startDrag = useReorderableDrag();
  const isTouched = useSharedValue(false);

  // A drag that started after the finger had left would stay active, and block scrolling.
  function startDragIfTouched() {
    if (isTouched.get()) {
      startDrag();
    }
  }

  const gesture = Gesture.Tap()
    .onBegin(() => {
      isTouched.set(true);
      scheduleOnRN(startDragIfTouched);
    })
    .onFinalize(() => isTouched.set(false));

  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
        <Icon name="drag-vertical" size={24} color="textSecondary" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { width: MIN_TARGET_SIZE, height: 56, alignItems: 'center', justifyContent: 'center' },
});
