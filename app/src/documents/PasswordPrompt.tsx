import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFolio } from '../shell/folio-context';
import { PromptSheet } from '../ui/PromptSheet';

export function PasswordPrompt(): ReactNode {
  const { t } = useTranslation();
  const { request } = useStore(useFolio().passwords.prompt);
  if (!request) return null;
  return (
    <PromptSheet
      key={request.document.id}
      title={t('password.title', { name: request.document.name })}
      field={{
        label: t('password.label'),
        secureTextEntry: true,
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      submitLabel={t('open')}
      onSubmit={async (password) =>
        (await request.submit(password)) ? undefined : t('errors.wrongPassword')
      }
      onClose={request.cancel}
    />
  );
}
