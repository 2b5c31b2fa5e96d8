import { checkEngine } from '@folio/contract/engine/check';
import type { Paragraph } from '@folio/contract/engine/paragraphs';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeptResult } from '../../ai/use-kept-result';
import { WhatIsSent } from '../../ai/WhatIsSent';
import type { Document } from '../../documents/document';
import { useDocument } from '../../documents/use-documents';
import { WithParagraphs } from '../../documents/WithParagraphs';
import { useLocale } from '../../i18n/use-locale';
import { runJob } from '../../jobs/run-job';
import { useFolio } from '../../shell/folio-context';
import { useAppNavigation, type ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/Button';
import { ButtonPair } from '../../ui/ButtonPair';
import { Fact } from '../../ui/Fact';
import { Row, Section } from '../../ui/Row';
import { FormScreen } from '../../ui/Screen';
import { combined, keptFindings, worded } from './findings';
import { planModelCheck } from './model-check';

export function FinalCheckScreen({ route }: ScreenProps<'FinalCheck'>): ReactNode {
  const { t } = useTranslation();
  const document = useDocument(route.params.documentId);
  return (
    <WithParagraphs title={t('finalCheck.title')} document={document}>
      {(paragraphs) => <CheckForm document={document} paragraphs={paragraphs} />}
    </WithParagraphs>
  );
}

function CheckForm({ document, paragraphs }: { document: Document; paragraphs: Paragraph[] }): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const folio = useFolio();
  const navigation = useAppNavigation();
  const complete = useKeptResult(keptFindings(false), document);
  const partial = useKeptResult(keptFindings(true), document);
  const { job, sent, findingsIn } = useMemo(
    () => planModelCheck(paragraphs, language),
    [paragraphs, language],
  );
  const show = (isPartial: boolean): void =>
    navigation.navigate('Findings', { documentId: document.id, isPartial });

  async function check(isPartial: boolean): Promise<void> {
    if (!isPartial && !(await folio.ai.passGate(job))) return;
    const file = await folio.passwords.unlock(document);
    const done = await runJob(folio, {
      kind: 'check',
      title: t('finalCheck.checking'),
      inputs: [document],
      params: { isPartial },
      work: async (tools) => {
        const byRules = worded(t, await tools.call(checkEngine, 'applyRules', { file }));
        const byModel = isPartial ? [] : findingsIn(await folio.ai.run(job, tools));
        await (isPartial ? partial : complete).keep(combined(byRules, byModel)).catch(folio.showError);
        return [];
      },
    });
    if (done) show(isPartial);
  }

  const buttons = (
    <ButtonPair>
      <Button
        kind="secondary"
        label={t('finalCheck.checkOnDevice')}
        onPress={() => folio.attempt(() => check(true))}
      />
      <Button label={t('finalCheck.check')} onPress={() => folio.attempt(() => check(false))} />
    </ButtonPair>
  );
  return (
    <FormScreen title={t('finalCheck.title')} action={buttons}>
      {complete.result && (
        <Section>
          <Row
            label={t('finalCheck.last')}
            detail={t('finalCheck.findings', { count: complete.result.length })}
            leadsOn
            onPress={() => show(false)}
          />
        </Section>
      )}
      <Fact icon={Smartphone} title={t('finalCheck.rules.title')} text={t('finalCheck.rules.text')} />
      <Fact icon={Sparkles} title={t('finalCheck.model.title')} text={t('finalCheck.model.text')} />
      <WhatIsSent job={job} paragraphs={sent} />
    </FormScreen>
  );
}
