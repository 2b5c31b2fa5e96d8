import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './Text';
import { radius, space, typography, useTheme } from './theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, style, ...input }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const look = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: error ? colors.danger : colors.line,
  };
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="detail" color="mutedText" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.mutedText}
        {...input}
        style={[styles.input, input.multiline && styles.multiline, look, style]}
      />
      {note !== undefined && (
        <Text
          variant="detail"
          color={error ? 'danger' : 'mutedText'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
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

/** A text field that takes its value and its error from a react-hook-form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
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
