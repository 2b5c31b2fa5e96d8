import type { Focus, FormField } from '@folio/contract/engine/annotate';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextButton } from '../../ui/Button';
import { CommandSheet } from '../../ui/CommandSheet';
import { Row, SwitchRow } from '../../ui/Row';
import { Bar, Spacer, TypingField } from './Bar';
import type { Annotate } from './use-annotate';

/** Some forms put a whole paragraph of instructions into a field's label. */
const MAX_LABEL_LENGTH = 120;

const shortened = (label: string): string =>
  label.length > MAX_LABEL_LENGTH ? `${label.slice(0, MAX_LABEL_LENGTH)}…` : label;

type FieldBarProps = Extract<Focus, { kind: 'field' }> & Pick<Annotate, 'send'>;

interface ControlProps extends Pick<Annotate, 'send'> {
  field: FormField;
  label: string;
}

/** The control for the selected field, and the way to its neighbours. */
export function FieldBar({ field, hasPrevious, hasNext, send }: FieldBarProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { name, value, options, takesText, takesSeveral } = field;
  const label = shortened(field.label) || t('annotate.field');
  const choose = (): void => setIsChoosing(true);

  function pick(option: string): void {
    send('toggleOption', { value: option });
    // The text field would go on showing what was typed before.
    if (takesText) send('deselect', {});
  }

  return (
    <>
      {takesText ? (
        <TextControl key={name} field={field} label={label} send={send} />
      ) : (
        <OptionControl field={field} label={label} send={send} onChoose={choose} />
      )}
      <Bar>
        <IconButton
          icon={ChevronUp}
          label={t('annotate.previousField')}
          disabled={!hasPrevious}
          onPress={() => send('stepToField', { step: -1 })}
        />
        <IconButton
          icon={ChevronDown}
          label={t('annotate.nextField')}
          disabled={!hasNext}
          onPress={() => send('stepToField', { step: 1 })}
        />
        <Spacer />
        {takesText && options.length > 0 && <TextButton label={t('annotate.choose')} onPress={choose} />}
        <TextButton label={t('done')} onPress={() => send('deselect', {})} />
      </Bar>
      {isChoosing && (
        <CommandSheet
          title={label}
          onClose={() => setIsChoosing(false)}
          commands={options.map((option) => ({
            label: option.label,
            isOn: value.includes(option.value),
            staysOpen: takesSeveral,
            onPress: () => pick(option.value),
          }))}
        />
      )}
    </>
  );
}

function TextControl({
  field: { name, value, isMultiline, maxLength },
  label,
  send,
}: ControlProps): ReactNode {
  return (
    <TypingField
      label={label}
      defaultValue={value[0]}
      maxLength={maxLength}
      multiline={isMultiline}
      autoCorrect={isMultiline}
      returnKeyType={isMultiline ? 'default' : 'next'}
      submitBehavior={isMultiline ? 'newline' : 'submit'}
      onSubmitEditing={() => send('stepToField', { step: 1 })}
      onChangeText={(text) => send('setText', { id: name, text })}
    />
  );
}

function OptionControl({
  field: { kind, value, options },
  label,
  send,
  onChoose,
}: ControlProps & { onChoose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [first, second] = options;
  if (kind !== 'choice' && first && !second) {
    return (
      <SwitchRow
        label={label}
        isOn={value.includes(first.value)}
        onChange={() => send('toggleOption', { value: first.value })}
      />
    );
  }
  const chosen = options.filter((option) => value.includes(option.value)).map((option) => option.label);
  return <Row label={label} value={chosen.join(', ') || t('annotate.choose')} leadsOn onPress={onChoose} />;
}
