import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Segments } from '../../ui/Choices';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { phraseDiff } from './rewording';
import type { PolishSuggestion } from './suggestions';

const THIN_SPACE = '\u2009';

interface SuggestionCardProps {
  suggestion: PolishSuggestion;
  changesNumber: boolean;
  onDecide: (decision: PolishSuggestion['decision']) => void;
}

export function SuggestionCard({ suggestion, changesNumber, onDecide }: SuggestionCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { original, proposed, decision } = suggestion;
  return (
    <Card>
      <Text aria-label={t('polish.spoken', { original, proposed })}>
        {phraseDiff(original, proposed).map(({ before, after }, index) =>
          before === after ? (
            before
          ) : (
            <Fragment key={index}>
              <Text color="danger" style={[styles.removed, { backgroundColor: colors.dangerFill }]}>
                {before}
              </Text>
              {before !== '' && after !== '' && THIN_SPACE}
              <Text color="success" style={[styles.added, { backgroundColor: colors.successFill }]}>
                {after}
              </Text>
            </Fragment>
          ),
        )}
      </Text>
      {changesNumber && <Notice kind="warning" message={t('polish.changesNumber')} />}
      <Segments
        label={t('polish.decision')}
        options={[
          { value: 'rejected', label: t('polish.reject') },
          { value: 'accepted', label: t('polish.accept') },
        ]}
        value={decision}
        onChange={onDecide}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  removed: { textDecorationLine: 'line-through' },
  added: { textDecorationLine: 'underline' },
});
