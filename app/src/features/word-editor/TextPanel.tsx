import { HIGHLIGHTS } from '@folio/contract/engine/word-editor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { ButtonRow } from '../../ui/ButtonRow';
import { Row } from '../../ui/Row';
import { StepperRow } from '../../ui/StepperRow';
import { SwatchRow } from '../../ui/Swatches';
import { switchCommands } from './commands';
import type { WordTools } from './use-word-editor';

const SIZES = [6, 7, 8, 9, 10, 10.5, 11, 12, 13, 14, 16, 18, 20, 22, 24, 28, 32, 36, 48, 72];

const PALETTES = {
  color: [
    ['automatic', null],
    ['grey', '#595959'],
    ['red', '#C00000'],
    ['orange', '#ED7D31'],
    ['green', '#00803C'],
    ['blue', '#0070C0'],
    ['white', '#FFFFFF'],
  ],
  highlight: [
    ['none', null],
    ['yellow', HIGHLIGHTS.yellow],
    ['green', HIGHLIGHTS.green],
    ['turquoise', HIGHLIGHTS.cyan],
    ['pink', HIGHLIGHTS.magenta],
    ['red', HIGHLIGHTS.red],
    ['grey', HIGHLIGHTS.lightGray],
  ],
} as const;

/** How text looks with no colour of its own, and with no highlight. */
const WITHOUT_COLOR = { color: 'black', highlight: null };

export function TextPanel({
  tools,
  onChooseFont,
}: {
  tools: WordTools;
  onChooseFont: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { selection, run } = tools;
  return (
    <>
      <ButtonRow commands={switchCommands(t, tools)} />
      <Row label={t('formatting.font')} value={selection.font} leadsOn onPress={onChooseFont} />
      <StepperRow
        label={t('formatting.size')}
        steps={SIZES}
        value={selection.points}
        valueText={t('wordEditor.points', { amount: selection.points.toLocaleString(locale) })}
        onChange={(points) => run({ type: 'size', points })}
      />
      {(['color', 'highlight'] as const).map((type) => (
        <SwatchRow
          key={type}
          label={t(`formatting.${type}`)}
          options={PALETTES[type].map(([name, value]) => ({
            value,
            color: value ?? WITHOUT_COLOR[type],
            label: t(`formatting.colors.${name}`),
          }))}
          value={selection[type]}
          onChange={(color) => run({ type, color })}
        />
      ))}
    </>
  );
}
