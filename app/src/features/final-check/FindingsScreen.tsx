import { FlashList } from '@shopify/flash-list';
import Calculator from 'lucide-react-native/icons/calculator';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Heading from 'lucide-react-native/icons/heading';
import Quote from 'lucide-react-native/icons/quote';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeptResult } from '../../ai/use-kept-result';
import { useDocument } from '../../documents/use-documents';
import type { ScreenProps } from '../../shell/routes';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/States';
import { space } from '../../ui/theme';
import { keptFindings } from './findings';

const ICONS = { headingNumber: Heading, figureNumber: Table, source: Quote, numberMismatch: Calculator };

export function FindingsScreen({ route, navigation }: ScreenProps<'Findings'>): ReactNode {
  const { t } = useTranslation();
  const { documentId, isPartial } = route.params;
  const { result: findings } = useKeptResult(keptFindings(isPartial), useDocument(documentId));
  if (!findings) return null;
  const note = t(isPartial ? 'finalCheck.partial' : 'finalCheck.complete');

  return (
    <Screen title={t('finalCheck.findings', { count: findings.length })} ground="surface" isNarrow>
      {findings.length === 0 ? (
        <Empty icon={CircleCheck} title={t('finalCheck.none')} message={note} />
      ) : (
        <FlashList
          data={findings}
          ListHeaderComponent={
            <View style={styles.note}>
              <Notice kind={isPartial ? 'warning' : 'info'} message={note} />
            </View>
          }
          renderItem={({ item: { type, message, location, quote } }) => (
            <Row
              icon={ICONS[type]}
              badge="warning"
              label={message}
              detail={t('finalCheck.place', { type: t(`finalCheck.types.${type}`), page: location.page })}
              leadsOn
              onPress={() => navigation.push('Viewer', { documentId, passage: { location, text: quote } })}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { padding: space.l } });
