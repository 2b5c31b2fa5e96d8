import { MIN_PASSWORD_LENGTH, pdfToolsEngine } from '@folio/contract/engine/pdf-tools';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { asProtectable, takesPassword } from '../../documents/as-pdf';
import type { Document } from '../../documents/document';
import { useDocument } from '../../documents/use-documents';
import type { Folio } from '../../shell/folio';
import { useFolio } from '../../shell/folio-context';
import { showResults, type ScreenProps } from '../../shell/routes';
import { Notice } from '../../ui/Notice';
import { Section, SwitchRow } from '../../ui/Row';
import { FormTextField } from '../../ui/TextField';
import { protectForm } from './forms';
import { runTool } from './run-tool';
import { ToolScreen } from './ToolScreen';

async function offerToDelete({ services, library, t }: Folio, original: Document): Promise<void> {
  const isUnwanted = await services.dialogs.ask({
    title: t('pdfTools.protect.deleteQuestion'),
    message: t('pdfTools.protect.deleteReason', { name: original.name }),
    choices: [
      { value: true, label: t('pdfTools.protect.deleteForGood'), style: 'destructive' },
      { value: false, label: t('pdfTools.protect.keep'), style: 'cancel' },
    ],
  });
  if (isUnwanted) await library.deleteForGood(original);
}

export function ProtectScreen({ route, navigation }: ScreenProps<'Protect'>): ReactNode {
  const { t } = useTranslation();
  const folio = useFolio();
  const document = useDocument(route.params.documentId);
  const [isShown, setIsShown] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(protectForm(t)),
    defaultValues: { password: '', repeated: '' },
  });

  /** The original is offered for deleting only once the user has opened the copy with its password. */
  async function openCopy(copy: Document): Promise<void> {
    try {
      await folio.passwords.unlock(copy);
    } catch (error) {
      navigation.popToTop();
      throw error;
    }
    showResults(navigation, [copy]);
    if (!document.encrypted) await offerToDelete(folio, document);
  }

  const start = handleSubmit(async ({ password: newPassword }) => {
    const [copy] =
      (await runTool(folio, document, {
        kind: 'protect',
        title: t('pdfTools.protect.running'),
        work: async (input, tools) => {
          const params = { file: await asProtectable(input, tools), newPassword, out: tools.out };
          const name = folio.library.nameForCopy(document, t('pdfTools.protect.copyLabel'));
          return [{ name, file: await tools.call(pdfToolsEngine, 'protect', params) }];
        },
      })) ?? [];
    if (copy) folio.attempt(() => openCopy(copy));
  });

  const field = {
    control,
    secureTextEntry: !isShown,
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'off',
  } as const;
  return (
    <ToolScreen tool="protect" document={document} keepsFormat={takesPassword(document)} onStart={start}>
      <Notice kind="warning" message={t('pdfTools.protect.warning')} />
      <FormTextField
        {...field}
        name="password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('repeated')}
        label={t('pdfTools.protect.password')}
        hint={t('pdfTools.protect.hint', { min: MIN_PASSWORD_LENGTH })}
      />
      <FormTextField {...field} name="repeated" label={t('pdfTools.protect.repeated')} />
      <Section>
        <SwitchRow label={t('pdfTools.protect.show')} isOn={isShown} onChange={setIsShown} />
      </Section>
    </ToolScreen>
  );
}
