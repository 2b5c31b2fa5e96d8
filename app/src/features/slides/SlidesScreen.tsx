import { MAX_SLIDES, MIN_SLIDES } from '@folio/contract/relay/ai-requests';
import { DEFAULT_THEME, THEME_NAMES } from '@folio/contract/slides/themes';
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
import { Row, Section } from '../../ui/Row';
import { FormScreen } from '../../ui/Screen';
import { StepperRow } from '../../ui/StepperRow';
import { FormTextField } from '../../ui/TextField';
import { LogoRow } from './LogoRow';
import { KEPT_OUTLINE } from './outline';
import { ThemePicker } from './ThemePicker';

const TOPIC_LENGTH = { min: 3, max: 300 };
const PAGE_COUNTS = Array.from({ length: MAX_SLIDES - MIN_SLIDES + 1 }, (_, index) => MIN_SLIDES + index);

export function SlidesScreen({ navigation }: ScreenProps<'Slides'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const folio = useFolio();
  const kept = useKeptResult(KEPT_OUTLINE);
  const [rules] = useState(() => {
    const badTopic = t('slides.badTopic', TOPIC_LENGTH);
    return yup.object({
      topic: yup
        .string()
        .trim()
        .required(badTopic)
        .min(TOPIC_LENGTH.min, badTopic)
        .max(TOPIC_LENGTH.max, badTopic),
      pages: yup.number().required().oneOf(PAGE_COUNTS),
      theme: yup.string().required().oneOf(THEME_NAMES),
    });
  });
  const form = useForm({
    resolver: yupResolver(rules),
    defaultValues: { topic: '', pages: 8, theme: DEFAULT_THEME },
  });
  const { topic, pages, theme } = form.watch();
  const job = planAiJob('slides', [topic.trim()], () => ({ pages, language }));

  useDiscardQuestion(form.formState.dirtyFields.topic === true, { title: t('editing.discardText') });

  const generate = form.handleSubmit(async () => {
    const hasOutline = await askAi(folio, {
      job,
      title: t('slides.writing'),
      inputs: [],
      keep: (results) => kept.keep({ slides: results.flatMap(({ slides }) => slides), theme }),
    });
    if (!hasOutline) return;
    form.resetField('topic', { defaultValue: topic });
    navigation.navigate('SlidesOutline');
  });

  return (
    <FormScreen
      title={t('slides.title')}
      action={
        <Button
          label={t('slides.generate')}
          isBusy={form.formState.isSubmitting}
          onPress={() => folio.attempt(generate)}
        />
      }
    >
      {kept.result && (
        <Section>
          <Row
            label={t('slides.lastOutline')}
            detail={kept.result.slides[0]?.title}
            leadsOn
            onPress={() => navigation.navigate('SlidesOutline')}
          />
        </Section>
      )}
      <FormTextField
        control={form.control}
        name="topic"
        label={t('slides.topic')}
        placeholder={t('slides.topicExample')}
        multiline
      />
      <Section>
        <StepperRow
          label={t('slides.pages')}
          steps={PAGE_COUNTS}
          value={pages}
          valueText={String(pages)}
          onChange={(count) => form.setValue('pages', count)}
        />
        <LogoRow />
      </Section>
      <ThemePicker theme={theme} onChange={(name) => form.setValue('theme', name)} />
      <WhatIsSent job={job} />
    </FormScreen>
  );
}
