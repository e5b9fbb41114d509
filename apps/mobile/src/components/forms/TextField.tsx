import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { spacing } from '../../constants/theme';
import { IconButton } from '../primitives/IconButton';
import { Input, type InputProps } from '../primitives/Input';
import { FieldShell, type FieldProps } from './FieldShell';

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'hasError' | 'ref'> & {
    /** Rewrites the shown text, except between the first keystroke and the blur. The form keeps the text as it was. */
    formatText?: (text: string) => string;
  };

/** With `returnKeyType="next"`, the return key moves to the next input. */
export function TextField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { control, name, label, hint, isDisabled, formatText, ...inputProps } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isTyping, setIsTyping] = useState(false);
  const text: string = value ?? '';
  const hasNextInput = inputProps.returnKeyType === 'next';
  return (
    <FieldShell label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={ref}
        label={label}
        value={formatText && !isTyping ? formatText(text) : text}
        onChangeText={(typedText) => {
          setIsTyping(true);
          onChange(typedText);
        }}
        onBlur={() => {
          setIsTyping(false);
          onBlur();
        }}
        hasError={fieldState.invalid}
        editable={!isDisabled}
        returnKeyType={inputProps.multiline ? undefined : 'done'}
        submitBehavior={hasNextInput ? 'submit' : undefined}
        onSubmitEditing={hasNextInput ? () => KeyboardController.setFocusTo('next') : undefined}
        {...inputProps}
      />
    </FieldShell>
  );
}

export function PasswordField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <View style={styles.toggle}>
          <IconButton
            variant="plain"
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isVisible ? 'Hide characters' : 'Show characters'}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginEnd: -spacing.md } });
