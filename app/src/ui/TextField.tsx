import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './Text';
import { radius, space, typography, useTheme } from './theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, ...input }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const edge = isFocused ? colors.accent : colors.line;
  const look = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: error ? colors.danger : edge,
  };
  const note = error ?? hint;

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      <Text variant="detail" color="mutedText" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={note}
        placeholderTextColor={colors.mutedText}
        {...input}
        onFocus={(event) => {
          setIsFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          input.onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, look, style]}
      />
      {note !== undefined && (
        <Text variant="detail" color={error ? 'danger' : 'mutedText'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      )}
    </View>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
}

/** A text field that takes its value and its error from a react-hook-form, and the focus if it is wrong. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    fontSize: typography.body.fontSize,
    minHeight: 48,
    padding: space.m,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  multiline: { minHeight: 110, textAlignVertical: 'top' },
});
