import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../ui/Text';
import type { Document } from './document';

const NO_BREAK = '\u00a0';

/** The line under a Document's name: its format in that format's colour, and then these facts. */
export function DocumentFacts({ document, facts }: { document: Document; facts: string[] }): ReactNode {
  return (
    <Text variant="detail" color="mutedText">
      <Text variant="detail" color={document.format} style={styles.format}>
        {document.extension.toUpperCase()}
      </Text>
      {facts.map((fact) => `${NO_BREAK}· ${fact.replaceAll(' ', NO_BREAK)}`).join('')}
    </Text>
  );
}

const styles = StyleSheet.create({ format: { fontWeight: '600' } });
