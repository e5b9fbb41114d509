import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { InputFrame } from '../primitives/Input';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface PickerButtonProps {
  label: string;
  /** The chosen value as text, or empty. */
  text: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  hasChevron?: boolean;
  hasError?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton(props: PickerButtonProps) {
  const {
    label,
    text,
    placeholder = 'Choose',
    icon,
    hasChevron = true,
    hasError,
    isDisabled,
    onPress,
    onClear,
  } = props;
  const isClearable = Boolean(onClear && text && !isDisabled);
  return (
    <View>
      <Touchable label={`${label}, ${text || placeholder}`} onPress={() => onPress()} disabled={isDisabled}>
        <InputFrame
          icon={icon}
          hasError={hasError}
          trailing={hasChevron && !isClearable && <Icon name="chevron-down" color="textSecondary" />}
        >
          <Text
            variant="input"
            color={text ? 'text' : 'textSecondary'}
            numberOfLines={2}
            style={[styles.text, isClearable && styles.clearableText]}
          >
            {text || placeholder}
          </Text>
        </InputFrame>
      </Touchable>
      {isClearable && onClear && (
        <View style={styles.clear}>
          <IconButton icon="close-circle" variant="plain" label={`Clear ${label}`} onPress={onClear} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: 10 },
  clearableText: { marginEnd: 28 },
  clear: { position: 'absolute', top: 0, bottom: 0, end: 2, justifyContent: 'center' },
});
