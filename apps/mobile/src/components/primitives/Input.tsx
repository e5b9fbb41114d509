import { createContext, use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { fonts, radius, spacing, typography } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { useServices } from '../../services';
import { Icon, type IconName } from './Icon';

/** True inside a sheet, whose inputs must report focus so that it follows the keyboard. */
export const IsInSheetContext = createContext(false);

interface InputFrameProps {
  icon?: IconName;
  trailing?: ReactNode;
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

/** The bordered box that text inputs and pickers share. */
export function InputFrame({ icon, trailing, isFocused, hasError, children }: InputFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} size={20} color="textSecondary" />}
      {children}
      {trailing}
    </View>
  );
}

export interface InputProps extends TextInputProps, Pick<InputFrameProps, 'icon' | 'trailing' | 'hasError'> {
  label: string;
  ref?: Ref<TextInput>;
}

/** A text input that is not bound to a form. In a form, use `TextField`. */
export function Input({ label, icon, trailing, hasError, onFocus, onBlur, style, ...props }: InputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { SheetTextInput } = useServices();
  const [isFocused, setIsFocused] = useState(false);
  const Component = use(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <InputFrame icon={icon} trailing={trailing} isFocused={isFocused} hasError={hasError}>
      <Component
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, props.editable === false && styles.readOnly, style]}
        {...props}
      />
    </InputFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.medium,
    fontSize: typography.input.fontSize,
    color: colors.text,
    // The frame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 86, textAlignVertical: 'top' },
  readOnly: { color: colors.textSecondary },
}));
