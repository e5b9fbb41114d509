import { View } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { formatOptionLabel, type Option } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ options, value, onChange }: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const label = formatOptionLabel(option);
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="control"
                color={isSelected ? 'primary' : 'textSecondary'}
                isCentered
                maxFontSizeMultiplier={1.4}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.sunken,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    minHeight: MIN_TARGET_SIZE + 2,
    paddingVertical: spacing.xs,
  },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm, borderRadius: 11 },
  selected: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
