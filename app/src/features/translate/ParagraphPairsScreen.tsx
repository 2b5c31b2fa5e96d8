import type { ParagraphPair } from '@folio/contract/engine/translate';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useKeptResult } from '../../ai/use-kept-result';
import { useDocument } from '../../documents/use-documents';
import { showResults, type ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Segments } from '../../ui/Choices';
import { Notice } from '../../ui/Notice';
import { ActionBar, Screen } from '../../ui/Screen';
import { Busy, Empty } from '../../ui/States';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { KEPT_PAIRS } from './kept';

/** A translation as each paragraph under its source, with the sentences that were left untranslated. */
export function ParagraphPairsScreen({ route, navigation }: ScreenProps<'ParagraphPairs'>): ReactNode {
  const { t } = useTranslation();
  const { documentId, isNew = false } = route.params;
  const document = useDocument(documentId);
  const { result: pairs = [], isLoading } = useKeptResult(KEPT_PAIRS, document);
  const [showsAll, setShowsAll] = useState(!isNew);
  const incomplete = pairs.filter(({ untranslated }) => untranslated.length > 0);
  const count = incomplete.reduce((sum, { untranslated }) => sum + untranslated.length, 0);
  const shown = showsAll ? pairs : incomplete;

  const header = (
    <View style={styles.stack}>
      <Notice
        kind="warning"
        title={t('translate.pairs.left', { count })}
        message={t('translate.pairs.whyLeft')}
      />
      <Segments
        label={t('translate.pairs.show')}
        options={[
          { value: false, label: t('translate.pairs.untranslated') },
          { value: true, label: t('translate.pairs.all') },
        ]}
        value={showsAll}
        onChange={setShowsAll}
      />
    </View>
  );
  const open = (
    <ActionBar>
      <Button label={t('translate.pairs.open')} onPress={() => showResults(navigation, [document])} />
    </ActionBar>
  );
  const nothing = isLoading ? (
    <Busy label={t('opening')} />
  ) : (
    <Empty icon={Languages} title={t('translate.pairs.gone')} message={t('translate.pairs.goneHint')} />
  );
  return (
    <Screen title={t('translate.pairs.title')} bottom={isNew && open} isNarrow>
      {pairs.length === 0 ? (
        nothing
      ) : (
        <FlatList
          data={shown}
          contentContainerStyle={[styles.list, styles.stack]}
          ListHeaderComponent={count > 0 ? header : null}
          renderItem={({ item, index }) => (
            <Pair {...item} startsPage={item.page !== shown[index - 1]?.page} />
          )}
        />
      )}
    </Screen>
  );
}

function Pair({
  page,
  source,
  translation,
  untranslated,
  startsPage,
}: ParagraphPair & { startsPage: boolean }): ReactNode {
  const { t } = useTranslation();
  const isLeftWhole = untranslated.length > 0 && translation === source;
  const warnings = untranslated.map((sentence, index) => (
    <Notice key={index} kind="warning" title={t('translate.pairs.untranslated')} message={sentence} />
  ));
  return (
    <View style={styles.stack}>
      {startsPage && (
        <Text variant="detail" color="mutedText" role="heading">
          {t('page', { page })}
        </Text>
      )}
      {isLeftWhole ? (
        warnings
      ) : (
        <Card>
          <Text variant="detail" color="mutedText" selectable>
            {source}
          </Text>
          <Text selectable>{translation}</Text>
          {warnings}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.l },
  stack: { gap: space.m },
});
