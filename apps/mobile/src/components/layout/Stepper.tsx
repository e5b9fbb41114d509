import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';

interface StepperProps {
  title: string;
  /** Completes the labels "Previous …" and "Next …", such as "week". */
  unit: string;
  onStep: (step: -1 | 1) => void;
  hasPrevious?: boolean;
  hasNext?: boolean;
}

/** Moves through periods: a title between previous and next buttons. */
export function Stepper({ title, unit, onStep, hasPrevious = true, hasNext = true }: StepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton icon="chevron-left" label={`Previous ${unit}`} isDisabled={!hasPrevious} onPress={() => onStep(-1)} />
      <Text variant="section" isCentered aria-live="polite" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="chevron-right" label={`Next ${unit}`} isDisabled={!hasNext} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
