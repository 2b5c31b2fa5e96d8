import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { FormTextField, type TextFieldProps } from './TextField';

interface PromptProps {
  field: TextFieldProps;
  initialText?: string;
  /** Stands between the field and the button, so that the keyboard leaves the field in view. */
  message?: string;
  submitLabel: string;
  /** Returns what is wrong with the text, if anything. The caller closes the sheet. */
  onSubmit: (text: string) => string | undefined | Promise<string | undefined>;
}

/** A sheet that asks for one line of text. */
export function PromptSheet({
  title,
  onClose,
  ...prompt
}: PromptProps & { title: string; onClose: () => void }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose} holdsInput>
      <Prompt {...prompt} />
    </Sheet>
  );
}

function Prompt({ field, initialText = '', message, submitLabel, onSubmit }: PromptProps): ReactNode {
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
      {message !== undefined && <Text variant="detail">{message}</Text>}
      <Button label={submitLabel} isBusy={formState.isSubmitting} onPress={() => void submit()} />
    </>
  );
}
