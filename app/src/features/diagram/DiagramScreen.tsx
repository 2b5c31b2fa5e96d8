import { DIAGRAM_TYPES, MAX_CHUNK_CHARS, type DiagramType } from '@folio/contract/relay/ai-requests';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { planAiJob } from '../../ai/ai-job';
import { askAi } from '../../ai/ask-ai';
import { useKeptResult } from '../../ai/use-kept-result';
import { WhatIsSent } from '../../ai/WhatIsSent';
import { useDiscardQuestion } from '../../editing/use-discard-question';
import { useLocale } from '../../i18n/use-locale';
import { useFolio } from '../../shell/folio-context';
import type { ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/Button';
import { Segments } from '../../ui/Choices';
import { Row, Section } from '../../ui/Row';
import { FormScreen } from '../../ui/Screen';
import { FormTextField } from '../../ui/TextField';
import { KEPT_DIAGRAM } from './kept-diagram';

export function DiagramScreen({ route: { params }, navigation }: ScreenProps<'Diagram'>): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const folio = useFolio();
  const document = folio.library.find(params.documentId);
  const { result, keep } = useKeptResult(KEPT_DIAGRAM, document);
  const [type, setType] = useState<DiagramType>('flow');

  const tooLong = t('diagram.tooLong', { limit: MAX_CHUNK_CHARS.toLocaleString(locale) });
  const rules = yup.object({
    text: yup.string().trim().required(t('diagram.noText')).max(MAX_CHUNK_CHARS, tooLong),
  });
  const form = useForm({
    resolver: yupResolver(rules),
    defaultValues: { text: params.selection?.text ?? '' },
  });
  const text = form.watch('text');
  const job = planAiJob('diagram', [text.trim()], () => ({ type }));
  useDiscardQuestion(form.formState.isDirty, { title: t('editing.discardText') });

  const generate = form.handleSubmit(() =>
    askAi(folio, {
      job,
      title: t('diagram.drawing'),
      inputs: document ? [document] : [],
      keep: async ([diagram]) => {
        if (!diagram) return;
        form.resetField('text', { defaultValue: text });
        navigation.navigate('DiagramPreview', { ...params, diagram });
        await keep({ diagram, selection: params.selection });
      },
    }),
  );

  return (
    <FormScreen
      title={t('diagram.title')}
      action={
        <Button
          label={t('diagram.generate')}
          isBusy={form.formState.isSubmitting}
          onPress={() => folio.attempt(generate)}
        />
      }
    >
      {result && (
        <Section>
          <Row
            label={t('diagram.last')}
            detail={t(`diagram.types.${result.diagram.type}`)}
            leadsOn
            onPress={() => navigation.navigate('DiagramPreview', { ...params, ...result })}
          />
        </Section>
      )}
      <FormTextField
        control={form.control}
        name="text"
        label={t('diagram.text')}
        placeholder={t('diagram.textExample')}
        multiline
      />
      <Segments
        label={t('diagram.type')}
        options={DIAGRAM_TYPES.map((value) => ({ value, label: t(`diagram.types.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <WhatIsSent job={job} />
    </FormScreen>
  );
}
