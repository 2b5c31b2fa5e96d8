import { documentEngine } from '@folio/contract/engine/document';
import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeptResult } from '../../ai/use-kept-result';
import { useDocument } from '../../documents/use-documents';
import { useJob } from '../../jobs/use-job';
import { useFolio } from '../../shell/folio-context';
import type { ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/Button';
import { ButtonPair } from '../../ui/ButtonPair';
import { Notice } from '../../ui/Notice';
import { ActionBar, Screen } from '../../ui/Screen';
import { Busy, Empty, Failed } from '../../ui/States';
import { space } from '../../ui/theme';
import { SuggestionCard } from './SuggestionCard';
import { isLeftForAcceptAll, KEPT_SUGGESTIONS, withAllAccepted, type PolishSuggestion } from './suggestions';
import { useNumberChanges } from './use-number-changes';

export function SuggestionsScreen({ route }: ScreenProps<'PolishSuggestions'>): ReactNode {
  const { t } = useTranslation();
  const { library, passwords, attempt } = useFolio();
  const runJob = useJob();
  const document = useDocument(route.params.documentId);
  const { result: suggestions = [], keep } = useKeptResult(KEPT_SUGGESTIONS, document);
  const { data: changesNumber, error, refetch } = useNumberChanges(suggestions);
  const accepted = suggestions.filter(({ decision }) => decision === 'accepted');

  async function saveCopy(): Promise<void> {
    const source = await passwords.unlock(document);
    const replacements = accepted.map(({ paragraphIndex, spans }) => ({ paragraph: paragraphIndex, spans }));
    await runJob({
      kind: 'polish',
      title: t('editing.saving'),
      inputs: [document],
      work: async ({ call, out }) => {
        const file = await call(documentEngine, 'replaceParagraphs', { file: source, replacements, out });
        return [{ name: library.nameForCopy(document, t('polish.copyLabel')), file }];
      },
    });
  }

  const decide = (suggestion: PolishSuggestion, decision: PolishSuggestion['decision']): void =>
    attempt(() => keep(suggestions.map((each) => (each === suggestion ? { ...each, decision } : each))));

  if (suggestions.length === 0) {
    return (
      <Screen title={t('polish.suggestions')}>
        <Empty icon={CircleCheck} title={t('polish.noneTitle')} message={t('polish.noneMessage')} />
      </Screen>
    );
  }
  if (!changesNumber) {
    return (
      <Screen title={t('polish.suggestions')}>
        {error ? <Failed error={error} onRetry={() => void refetch()} /> : <Busy label={t('opening')} />}
      </Screen>
    );
  }
  const buttons = (
    <ActionBar>
      <ButtonPair>
        {suggestions.some((each) => isLeftForAcceptAll(each, changesNumber)) && (
          <Button
            kind="secondary"
            label={t('polish.acceptAll')}
            onPress={() => attempt(() => keep(withAllAccepted(suggestions, changesNumber)))}
          />
        )}
        <Button
          label={t('editing.saveCopy')}
          disabled={accepted.length === 0}
          onPress={() => attempt(saveCopy)}
        />
      </ButtonPair>
    </ActionBar>
  );
  return (
    <Screen title={t('polish.suggestions')} bottom={buttons} isNarrow>
      <FlashList
        data={suggestions}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<Notice message={t('aiGate.suggestion')} />}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <SuggestionCard
              suggestion={item}
              changesNumber={changesNumber(item)}
              onDecide={(decision) => decide(item, decision)}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: space.l }, item: { paddingTop: space.m } });
