import { BORDER_STYLES, NUMBER_STYLES } from '@folio/contract/engine/sheet-editor';
import AlignMiddle from 'lucide-react-native/icons/align-vertical-justify-center';
import AlignBottom from 'lucide-react-native/icons/align-vertical-justify-end';
import AlignTop from 'lucide-react-native/icons/align-vertical-justify-start';
import Bold from 'lucide-react-native/icons/bold';
import Italic from 'lucide-react-native/icons/italic';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import AlignCenter from 'lucide-react-native/icons/text-align-center';
import AlignRight from 'lucide-react-native/icons/text-align-end';
import AlignLeft from 'lucide-react-native/icons/text-align-start';
import Underline from 'lucide-react-native/icons/underline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { useFolio } from '../../shell/folio-context';
import { ButtonRow } from '../../ui/ButtonRow';
import { Chips } from '../../ui/Choices';
import { Row, SwitchRow } from '../../ui/Row';
import { StepperRow } from '../../ui/StepperRow';
import { SwatchRow } from '../../ui/Swatches';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { Workbench } from './use-sheet-editor';

const FONTS = ['Calibri', 'Arial', 'Cambria', 'Times New Roman', 'Courier New'];
const FONT_SIZES = [6, 8, 9, 10, 11, 12, 14, 16, 18, 20, 24, 28, 36, 48, 72];
const COLUMN_WIDTHS = [2, 4, 6, 8, 10, 12, 14, 16, 18, 20, 24, 28, 32, 36, 40, 50, 60, 80, 100];
const DECIMALS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

const EMPHASES = [
  ['bold', Bold],
  ['italic', Italic],
  ['underline', Underline],
  ['strike', Strikethrough],
] as const;
const HORIZONTAL = [
  ['left', AlignLeft],
  ['center', AlignCenter],
  ['right', AlignRight],
] as const;
const VERTICAL = [
  ['top', AlignTop],
  ['center', AlignMiddle],
  ['bottom', AlignBottom],
] as const;

const PALETTES = {
  color: [
    ['black', '#000000'],
    ['grey', '#7F7F7F'],
    ['white', '#FFFFFF'],
    ['red', '#C00000'],
    ['orange', '#ED7D31'],
    ['green', '#00803C'],
    ['blue', '#0070C0'],
  ],
  fill: [
    ['none', null],
    ['grey', '#D9D9D9'],
    ['yellow', '#FFF2CC'],
    ['red', '#F8CBAD'],
    ['green', '#C6E0B4'],
    ['blue', '#BDD7EE'],
    ['navy', '#1F4E79'],
  ],
} as const;

interface PanelProps {
  workbench: Workbench;
}

export function FontPanel({ workbench }: PanelProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { state, format } = workbench;
  const now = state.cell.format;
  const fonts = FONTS.includes(now.fontName) ? FONTS : [now.fontName, ...FONTS];
  const emphases = EMPHASES.map(([name, icon]) => ({
    icon,
    label: t(`formatting.switches.${name}`),
    isOn: now[name],
    onPress: () => format({ [name]: !now[name] }),
  }));
  return (
    <>
      <ButtonRow commands={emphases} />
      <Chips
        label={t('formatting.font')}
        options={fonts.map((name) => ({ label: name, value: name }))}
        value={now.fontName}
        onChange={(fontName) => format({ fontName })}
      />
      <StepperRow
        label={t('formatting.size')}
        steps={FONT_SIZES}
        value={now.fontSize}
        valueText={now.fontSize.toLocaleString(locale)}
        onChange={(fontSize) => format({ fontSize })}
      />
      <Colors of="color" workbench={workbench} />
    </>
  );
}

export function CellPanel({ workbench }: PanelProps): ReactNode {
  const { t } = useTranslation();
  const { state, format } = workbench;
  const now = state.cell.format;
  const alignments = [
    ...HORIZONTAL.map(([side, icon]) => ({
      icon,
      label: t(`formatting.alignments.${side}`),
      isOn: now.horizontal === side,
      onPress: () => format({ horizontal: now.horizontal === side ? 'general' : side }),
    })),
    ...VERTICAL.map(([vertical, icon]) => ({
      icon,
      label: t(`sheetEditor.vertical.${vertical}`),
      isOn: now.vertical === vertical,
      onPress: () => format({ vertical }),
    })),
  ];
  return (
    <>
      <ButtonRow commands={alignments} />
      <Colors of="fill" workbench={workbench} />
      <Text variant="detail" color="mutedText" aria-hidden style={styles.caption}>
        {t('sheetEditor.borders')}
      </Text>
      <Chips
        label={t('sheetEditor.borders')}
        options={BORDER_STYLES.map((style) => ({
          label: t(`sheetEditor.borderStyles.${style}`),
          value: style,
        }))}
        value={undefined}
        onChange={(borders) => format({ borders })}
      />
      <SwitchRow label={t('sheetEditor.wraps')} isOn={now.wraps} onChange={(wraps) => format({ wraps })} />
      <SizeRows workbench={workbench} />
    </>
  );
}

function SizeRows({ workbench: { state, edit, call } }: PanelProps): ReactNode {
  const { t } = useTranslation();
  const { attempt } = useFolio();
  const width = Math.round(state.cell.columnWidth);
  const setWidth = (wanted: number): void => edit({ kind: 'columnWidth', width: wanted });
  return (
    <>
      <SwitchRow
        label={t('sheetEditor.merge')}
        isOn={state.hasMergedCells}
        disabled={!state.hasMergedCells && state.selection.name === state.cell.name}
        onChange={(merges) => edit({ kind: merges ? 'merge' : 'unmerge' })}
      />
      <StepperRow
        label={t('sheetEditor.columnWidth')}
        steps={COLUMN_WIDTHS}
        value={width}
        valueText={String(width)}
        onChange={setWidth}
      />
      <Row
        icon={MoveHorizontal}
        label={t('sheetEditor.fitWidth')}
        onPress={() => attempt(() => call('fittingWidth', state.range).then(setWidth))}
      />
    </>
  );
}

export function NumberPanel({ workbench: { state, format } }: PanelProps): ReactNode {
  const { t } = useTranslation();
  const { numberStyle, decimals } = state.cell.format;
  return (
    <>
      <Chips
        label={t('sheetEditor.numberFormat')}
        options={NUMBER_STYLES.map((style) => ({
          label: t(`sheetEditor.numberStyles.${style}`),
          value: style,
        }))}
        value={numberStyle}
        onChange={(chosen) => format({ numberStyle: chosen })}
      />
      <StepperRow
        label={t('sheetEditor.decimals')}
        steps={['date', 'time', 'text'].includes(numberStyle) ? [] : DECIMALS}
        value={decimals}
        valueText={String(decimals)}
        onChange={(count) => format({ decimals: count })}
      />
    </>
  );
}

function Colors({ of, workbench: { state, format } }: PanelProps & { of: keyof typeof PALETTES }): ReactNode {
  const { t } = useTranslation();
  const label = t(`formatting.${of}`);
  const options = PALETTES[of].map(([name, value]) => ({
    value,
    color: value,
    label: t(`formatting.colors.${name}`),
  }));
  return (
    <SwatchRow
      label={label}
      options={options}
      value={state.cell.format[of]}
      onChange={(color) => format({ [of]: color })}
    />
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: space.l, paddingTop: space.xs },
});
