import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { CommandSheet } from '../../ui/CommandSheet';
import { Row } from '../../ui/Row';
import { languageName } from './languages';

interface LanguageRowProps {
  label: string;
  languages: string[];
  value: string | undefined;
  /** Lets the user leave the choice to the app, and is shown while they do. */
  automatic?: string;
  onChange: (language: string | undefined) => void;
}

export function LanguageRow({ label, languages, value, automatic, onChange }: LanguageRowProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const named = languages.map((tag) => ({ tag, name: languageName(t, tag) }));
  const options = [
    ...(automatic ? [{ tag: undefined, name: t('translate.automatic') }] : []),
    ...named.sort((a, b) => a.name.localeCompare(b.name, locale)),
  ];
  return (
    <>
      <Row
        label={label}
        value={value ? languageName(t, value) : automatic}
        leadsOn
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CommandSheet
          title={label}
          commands={options.map(({ tag, name }) => ({
            label: name,
            isOn: tag === value,
            onPress: () => onChange(tag),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
