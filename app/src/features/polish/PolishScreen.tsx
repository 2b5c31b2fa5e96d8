import { textOf, type Paragraph } from '@folio/contract/engine/paragraphs';
import { joinChunks } from '@folio/contract/relay/chunks';
import { FlashList } from '@shopify/flash-list';
import Table from 'lucide-react-native/icons/table';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { planAiJob } from '../../ai/ai-job';
import { askAi } from '../../ai/ask-ai';
import { useKeptResult } from '../../ai/use-kept-result';
import { WhatIsSent } from '../../ai/WhatIsSent';
import { usesLeft } from '../../billing/entitlement';
import { useEntitlement } from '../../billing/use-entitlement';
import type { Document } from '../../documents/document';
import { useDocument } from '../../documents/use-documents';
import { WithParagraphs } from '../../documents/WithParagraphs';
import { useFolio } from '../../shell/folio-context';
import { useAppNavigation, type ScreenProps } from '../../shell/routes';
import { Button, TextButton } from '../../ui/Button';
import { Row, Section } from '../../ui/Row';
import { ActionBar, Screen } from '../../ui/Screen';
import { Empty } from '../../ui/States';
import { space } from '../../ui/theme';
import { ParagraphRow } from './ParagraphRow';
import { canBePolished, isProse, KEPT_SUGGESTIONS, suggestionsFrom } from './suggestions';

export function PolishScreen({ route }: ScreenProps<'Polish'>): ReactNode {
  const { t } = useTranslation();
  const document = useDocument(route.params.documentId);
  return (
    <WithParagraphs title={t('polish.title')} document={document}>
      {(paragraphs) => <ParagraphChoice document={document} paragraphs={paragraphs} />}
    </WithParagraphs>
  );
}

function ParagraphChoice({
  document,
  paragraphs,
}: {
  document: Document;
  paragraphs: Paragraph[];
}): ReactNode {
  const { t } = useTranslation();
  const folio = useFolio();
  const navigation = useAppNavigation();
  const kept = useKeptResult(KEPT_SUGGESTIONS, document);
  const offered = useMemo(() => paragraphs.filter(canBePolished), [paragraphs]);
  const prose = offered.filter(isProse);
  const affordable = prose.slice(0, usesLeft(useEntitlement(), 'polishParagraphs') || undefined);
  const [chosen, setChosen] = useState<ReadonlySet<Paragraph>>(new Set());
  const job = planAiJob(
    'polish',
    paragraphs.map((paragraph) => (chosen.has(paragraph) ? textOf(paragraph) : '')),
  );
  const showSuggestions = (): void => navigation.replace('PolishSuggestions', { documentId: document.id });

  async function polish(): Promise<void> {
    const hasSuggestions = await askAi(folio, {
      job,
      title: t('polish.working'),
      inputs: [document],
      keep: (results) => kept.keep(suggestionsFrom(paragraphs, joinChunks(job.chunks, results))),
    });
    if (hasSuggestions) showSuggestions();
  }

  function toggle(paragraph: Paragraph): void {
    const next = new Set(chosen);
    if (!next.delete(paragraph)) next.add(paragraph);
    setChosen(next);
  }

  if (offered.length === 0) {
    return (
      <Screen title={t('polish.title')}>
        <Empty icon={Table} title={t('polish.noneTitle')} message={t('polish.noProse')} />
      </Screen>
    );
  }

  const chooseMany =
    affordable.length < prose.length
      ? t('polish.chooseAffordable', { count: affordable.length })
      : t('polish.chooseAll');
  const header = (
    <View style={styles.header}>
      {kept.result && (
        <Section>
          <Row label={t('polish.last')} leadsOn onPress={showSuggestions} />
        </Section>
      )}
      <WhatIsSent job={job} />
      {prose.length > 0 && (
        <TextButton
          label={chosen.size > 0 ? t('polish.chooseNone') : chooseMany}
          onPress={() => setChosen(new Set(chosen.size > 0 ? [] : affordable))}
        />
      )}
    </View>
  );
  const label = chosen.size > 0 ? t('polish.start', { count: chosen.size }) : t('polish.choose');
  return (
    <Screen
      title={t('polish.title')}
      isNarrow
      bottom={
        <ActionBar>
          <Button label={label} disabled={chosen.size === 0} onPress={() => folio.attempt(polish)} />
        </ActionBar>
      }
    >
      <FlashList
        data={offered}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <ParagraphRow paragraph={item} isChosen={chosen.has(item)} onPress={() => toggle(item)} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.s, paddingHorizontal: space.l, paddingTop: space.l },
});
