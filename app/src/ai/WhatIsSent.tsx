import { withoutObjects } from '@folio/contract/engine/paragraphs';
import { METER_OF } from '@folio/contract/relay/cost';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { usesLeft } from '../billing/entitlement';
import { useEntitlement } from '../billing/use-entitlement';
import { useLocale } from '../i18n/use-locale';
import { Row, Section } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import type { AiJob } from './ai-job';

interface WhatIsSentProps {
  job: AiJob;
  /** The job's text as people read it, where its chunks hold markup or its params hold more. */
  paragraphs?: string[];
}

/** Stands above every AI feature's button: the text that would leave the phone, and what it would use. */
export function WhatIsSent({
  job,
  paragraphs = job.chunks.flatMap(({ lines }) => lines.map(({ text }) => text)),
}: WhatIsSentProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const [isShowingText, setIsShowingText] = useState(false);
  const meter = METER_OF[job.feature];
  const left = usesLeft(useEntitlement(), meter).toLocaleString(locale);
  const hasText = paragraphs.length > 0;
  const characters = paragraphs.reduce((sum, text) => sum + text.length, 0).toLocaleString(locale);
  return (
    <>
      <Section footer={t('aiGate.suggestion')}>
        <Row
          label={t('aiGate.whatLeaves')}
          detail={t('aiGate.characters', { characters })}
          leadsOn={hasText}
          onPress={hasText ? () => setIsShowingText(true) : undefined}
        />
        <Row
          label={t(`subscription.meters.${meter}`)}
          detail={t('aiGate.uses', { cost: Math.max(1, job.cost).toLocaleString(locale), left })}
        />
      </Section>
      {isShowingText && (
        <Sheet title={t('aiGate.whatLeaves')} onClose={() => setIsShowingText(false)} holdsList>
          <FlatList
            data={paragraphs}
            contentContainerStyle={styles.text}
            renderItem={({ item }) => <Text>{withoutObjects(item)}</Text>}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { gap: space.m, padding: space.l } });
