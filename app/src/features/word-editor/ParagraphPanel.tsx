import Outdent from 'lucide-react-native/icons/list-indent-decrease';
import Indent from 'lucide-react-native/icons/list-indent-increase';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { Row } from '../../ui/Row';
import { StepperRow } from '../../ui/StepperRow';
import { ButtonRow } from '../../ui/ButtonRow';
import { alignmentCommands, listCommands } from './commands';
import { styleLabel } from './style-label';
import type { WordTools } from './use-word-editor';

const LINE_SPACINGS = [1, 1.15, 1.5, 2, 2.5, 3];
const GAPS = [0, 3, 6, 8, 10, 12, 18, 24, 36, 48];

export function ParagraphPanel({
  tools,
  onChooseStyle,
}: {
  tools: WordTools;
  onChooseStyle: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { selection, choices, run } = tools;
  const style = choices.styles.find(({ id }) => id === selection.styleId);
  return (
    <>
      <View style={styles.buttons}>
        <ButtonRow commands={alignmentCommands(t, tools)} />
        <ButtonRow
          commands={[
            ...listCommands(t, tools),
            {
              icon: Outdent,
              label: t('wordEditor.outdent'),
              onPress: () => run({ type: 'indent', step: -1 }),
            },
            { icon: Indent, label: t('wordEditor.indent'), onPress: () => run({ type: 'indent', step: 1 }) },
          ]}
        />
      </View>
      {choices.styles.length > 0 && (
        <Row
          label={t('wordEditor.style')}
          value={style && styleLabel(t, style.name)}
          leadsOn
          onPress={onChooseStyle}
        />
      )}
      {(['line', 'before', 'after'] as const).map((which) => {
        const amount = selection.spacing[which].toLocaleString(locale, { maximumFractionDigits: 2 });
        return (
          <StepperRow
            key={which}
            label={t(`wordEditor.spacing.${which}`)}
            steps={which === 'line' ? LINE_SPACINGS : GAPS}
            value={selection.spacing[which]}
            valueText={which === 'line' ? amount : t('wordEditor.points', { amount })}
            onChange={(chosen) => run({ type: 'spacing', which, amount: chosen })}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', flexWrap: 'wrap' } });
