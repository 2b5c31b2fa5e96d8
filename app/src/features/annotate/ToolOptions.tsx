import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextButton } from '../../ui/Button';
import { Chips } from '../../ui/Choices';
import { Swatches } from '../../ui/Swatches';
import { useTheme } from '../../ui/theme';
import { Bar, ColorChoice, Group, Hint } from './Bar';
import { INKS, MARKERS, PEN_WIDTHS } from './kit';
import type { Annotate } from './use-annotate';

export const WRITING_TOOLS = ['text', 'tick', 'cross', 'date'] as const;

/** The choices and the hint for the tool in hand. */
export function ToolOptions({ kit, changeKit, hasFields, send }: Annotate): ReactNode {
  const { t } = useTranslation();
  switch (kit.tool) {
    case 'select':
      return (
        <Bar>
          <Hint>{t(hasFields ? 'annotate.hints.form' : 'annotate.hints.select')}</Hint>
          {hasFields && (
            <TextButton label={t('annotate.fillIn')} onPress={() => send('stepToField', { step: 1 })} />
          )}
        </Bar>
      );
    case 'pen':
    case 'eraser':
      return <PenOptions kit={kit} changeKit={changeKit} />;
    case 'highlight':
      return (
        <Bar>
          <ColorChoice colors={MARKERS} value={kit.marker} onChange={(marker) => changeKit({ marker })} />
          <Hint>{t('annotate.hints.highlight')}</Hint>
        </Bar>
      );
    case 'blackOut':
      return (
        <Bar>
          <Hint>{t('annotate.hints.blackOut')}</Hint>
        </Bar>
      );
    default:
      return (
        <Bar>
          <Chips
            label={t('annotate.whatATapAdds')}
            options={WRITING_TOOLS.map((value) => ({ value, label: t(`annotate.tools.${value}`) }))}
            value={kit.tool}
            onChange={(tool) => changeKit({ tool })}
          />
          <Hint isCentred>{t('annotate.hints.write')}</Hint>
        </Bar>
      );
  }
}

function PenOptions({ kit, changeKit }: Pick<Annotate, 'kit' | 'changeKit'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isErasing = kit.tool === 'eraser';
  const widths = (['thin', 'medium', 'thick'] as const).map((name) => ({
    value: PEN_WIDTHS[name],
    label: t(`annotate.widths.${name}`),
    color: colors.text,
    size: 2 + 3 * PEN_WIDTHS[name],
  }));
  return (
    <Bar>
      <ColorChoice colors={INKS} value={kit.ink} onChange={(ink) => changeKit({ tool: 'pen', ink })} />
      <Group>
        <Swatches
          label={t('annotate.width')}
          options={widths}
          value={kit.penWidth}
          onChange={(penWidth) => changeKit({ tool: 'pen', penWidth })}
        />
        <IconButton
          icon={Eraser}
          label={t('annotate.tools.eraser')}
          isOn={isErasing}
          onPress={() => changeKit({ tool: isErasing ? 'pen' : 'eraser' })}
        />
      </Group>
    </Bar>
  );
}
