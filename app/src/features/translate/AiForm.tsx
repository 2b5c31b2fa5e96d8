import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { planAiJob } from '../../ai/ai-job';
import { useKeptResult } from '../../ai/use-kept-result';
import { WhatIsSent } from '../../ai/WhatIsSent';
import type { Document } from '../../documents/document';
import { describeError } from '../../i18n/describe-error';
import { useFolio } from '../../shell/folio-context';
import { Button, TextButton } from '../../ui/Button';
import { Segments } from '../../ui/Choices';
import { Notice } from '../../ui/Notice';
import { FormScreen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { asItLeaves, textsOnPages, withAi, withTranslations } from './ai-translation';
import type { FormProps } from './DeviceForm';
import { KEPT_AI_TRANSLATION } from './kept';
import { useReading } from './use-reading';
import { useTranslate } from './use-translate';

const FORMALITIES = ['formal', 'informal'] as const;

/** The Translate screen while AI is to translate. */
export function AiForm({ document, languages, sideBySide, children }: FormProps): ReactNode {
  const { t } = useTranslation();
  const folio = useFolio();
  const translate = useTranslate(document, 'ai');
  const kept = useKeptResult(KEPT_AI_TRANSLATION, document);
  const [typedPages, setTypedPages] = useState('');
  const [formality, setFormality] = useState<(typeof FORMALITIES)[number]>('formal');

  // Only a workbook has other text to translate when it is shown side by side.
  const reading = useReading(document, 'listMarkup', sideBySide && document.format === 'xlsx');
  const pageCount = (reading.data ?? []).reduce((last, { page }) => Math.max(last, page), 1);
  const { texts, pages, error } = useMemo(
    () => textsOnPages(reading.data ?? [], typedPages, pageCount),
    [reading.data, typedPages, pageCount],
  );
  const params = { sourceLang: languages?.source, targetLang: languages?.target, formality, markup: true };
  const job = planAiJob('translate', texts, () => params);

  const start = useMutation({
    mutationFn: async () => {
      if (!languages || !(await folio.ai.passGate(job))) return;
      const choices = { languages, sideBySide, pages };
      // If keeping fails, the job must not: starting it anew would be paid for again.
      const method = withAi(folio.ai, job, texts, (translations) =>
        kept.keep({ ...choices, translations }).catch(folio.showError),
      );
      if (await translate(choices, method)) await kept.discard();
    },
    onError: folio.showError,
  });

  const button = (
    <Button
      label={t('translate.title')}
      disabled={!languages || texts.length === 0}
      isBusy={reading.isPending || start.isPending}
      onPress={() => start.mutate()}
    />
  );
  return (
    <FormScreen title={t('translate.title')} action={button}>
      {children}
      {pageCount > 1 && (
        <TextField
          label={t('translate.pages')}
          placeholder={t('translate.allPages', { pageCount })}
          hint={t('translate.pagesHint')}
          keyboardType="numbers-and-punctuation"
          value={typedPages}
          onChangeText={setTypedPages}
          error={error ? describeError(t, error).message : undefined}
        />
      )}
      <Segments
        label={t('translate.address')}
        options={FORMALITIES.map((value) => ({ value, label: t(`translate.${value}`) }))}
        value={formality}
        onChange={setFormality}
      />
      {reading.error && <Notice kind="warning" {...describeError(t, reading.error)} />}
      {reading.data?.length === 0 && <Notice kind="warning" message={t('errors.nothingToTranslate')} />}
      <WhatIsSent job={job} paragraphs={texts.map(asItLeaves)} />
    </FormScreen>
  );
}

/** Offers a translation that was paid for and has not become a Document. */
export function UnsavedAiTranslation({ document }: { document: Document }): ReactNode {
  const { t } = useTranslation();
  const { attempt } = useFolio();
  const translate = useTranslate(document, 'ai');
  const { result, discard } = useKeptResult(KEPT_AI_TRANSLATION, document);
  // A running job keeps its translation too, just before it saves it.
  const isTranslating = useIsMutating() > 0;
  if (!result || isTranslating) return null;
  const save = async (): Promise<void> => {
    if (await translate(result, withTranslations(result.translations))) await discard();
  };
  return (
    <Notice message={t('translate.unsaved')}>
      <TextButton label={t('translate.saveUnsaved')} onPress={() => attempt(save)} />
    </Notice>
  );
}
