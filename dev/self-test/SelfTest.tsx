import { EnginePage } from '@folio/app/src/engine/engine-page';
import { EnginePageView } from '@folio/app/src/engine/EnginePageView';
import { useFolio } from '@folio/app/src/shell/folio-context';
import { Text } from '@folio/app/src/ui/Text';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { runSelfTest, type StepResult } from './run';

/** Runs every engine and phone service on the samples, so that the first minute with a phone tells what works. */
export function SelfTest(): ReactNode {
  const folio = useFolio();
  const [page] = useState(() => new EnginePage(folio.services, 'surface'));
  const [results, setResults] = useState<StepResult[]>([]);
  const [isDone, setIsDone] = useState(false);

  useEffect(() => {
    const report = (result: StepResult): void => setResults((earlier) => [result, ...earlier]);
    folio.attempt(() => runSelfTest(folio, page, report).finally(() => setIsDone(true)));
  }, [folio, page]);

  const failed = results.filter(({ failure }) => failure).length;
  return (
    <View style={styles.results}>
      <Text variant="heading">{`${isDone ? 'Done' : 'Running'}: ${results.length - failed} passed, ${failed} failed`}</Text>
      {!isDone && (
        <View style={styles.page}>
          <EnginePageView page={page} />
        </View>
      )}
      {results.map(({ name, ms, failure }) => (
        <Text key={name} variant="detail" color={failure ? 'danger' : 'success'} selectable>
          {`${name}: ${failure ?? 'passed'} (${ms} ms)`}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ results: { gap: 4 }, page: { height: 160 } });
