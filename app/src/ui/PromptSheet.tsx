import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { FormTextField, type TextFieldProps } from './TextField';

interface PromptProps {
  field: TextFieldProps;
  initialText?: string;
  submitLabel: string;
  /** Returns what is wrong with the text, if anything. The caller closes the sheet. */
  onSubmit: (text: string) => string | undefined | Promise<string | undefined>;
}

/** A sheet that asks for one line of text. */
export function PromptSheet({
  title,
  message,
  onClose,
  ...prompt
}: PromptProps & { title: string; message?: string; onClose: () => void }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose} holdsInput>
      {message !== undefined && <Text variant="detail">{message}</Text>}
      <Prompt {...prompt} />
    </Sheet>
  );
}

function Prompt({ field, initialText = '', submitLabel, onSubmit }: PromptProps): ReactNode {
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { text: initialText } });
  const submit = handleSubmit(async ({ text }) => {
    const message = await onSubmit(text);
    if (message) setError('text', { message });
  });
  return (
    <>
      <FormTextField
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        {...field}
        control={control}
        name="text"
        onSubmitEditing={formState.isSubmitting ? undefined : () => void submit()}
      />
      <Button label={submitLabel} isBusy={formState.isSubmitting} onPress={() => void submit()} />
    </>
  );
}
