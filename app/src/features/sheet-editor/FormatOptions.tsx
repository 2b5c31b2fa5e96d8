import { BORDER_STYLES, NUMBER_STYLES } from '@folio/contract/engine/sheet-editor';
import AlignMiddle from 'lucide-react-native/icons/align-vertical-justify-center';
import AlignBottom from 'lucide-react-native/icons/align-vertical-justify-end';
import AlignTop from 'lucide-react-native/icons/align-vertical-justify-start';
import Bold from 'lucide-react-native/icons/bold';
import Italic from 'lucide-react-native/icons/italic';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import AlignCenter from 'lucide-react-native/icons/text-align-center';
import AlignRight from 'lucide-react-native/icons/text-align-end';
import AlignLeft from 'lucide-react-native/icons/text-align-start';
import Underline from 'lucide-react-native/icons/underline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Chips } from '../../ui/Choices';
import { Row, SwitchRow } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { StepperRow } from '../../ui/StepperRow';
import { Swatches } from '../../ui/Swatches';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { Workbench } from './use-sheet-editor';

const FONTS = ['Calibri', 'Arial', 'Cambria', 'Times New Roman', 'Courier New'];
const FONT_SIZES = [6, 8, 9, 10, 11, 12, 14, 16, 18, 20, 24, 28, 36, 48, 72];
const WIDTH_STEP = 2;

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

const INKS = {
  black: '#000000',
  grey: '#7F7F7F',
  white: '#FFFFFF',
  red: '#C00000',
  orange: '#ED7D31',
  green: '#00803C',
  blue: '#0070C0',
};
const FILLS = {
  none: null,
  grey: '#D9D9D9',
  yellow: '#FFF2CC',
  red: '#F8CBAD',
  green: '#C6E0B4',
  blue: '#BDD7EE',
  navy: '#1F4E79',
};
type ColorKey = keyof typeof INKS | keyof typeof FILLS;

export interface OptionsProps {
  workbench: Workbench;
  onClose: () => void;
}

export function FontOptions({ workbench: { state, format }, onClose }: OptionsProps): ReactNode {
  const { t } = useTranslation();
  const now = state.cell.format;
  const resize = (
    label: string,
    fontSize: number | undefined,
  ): { label: string; disabled: boolean; onPress: () => void } => ({
    label,
    disabled: fontSize === undefined,
    onPress: () => format({ fontSize }),
  });
  const fonts = FONTS.includes(now.fontName) ? FONTS : [now.fontName, ...FONTS];
  return (
    <Options title={t('sheetEditor.font')} onClose={onClose}>
      <Chips
        label={t('sheetEditor.font')}
        options={fonts.map((name) => ({ label: name, value: name }))}
        value={now.fontName}
        onChange={(fontName) => format({ fontName })}
      />
      <View style={styles.icons}>
        {EMPHASES.map(([name, icon]) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`sheetEditor.${name}`)}
            isOn={now[name]}
            onPress={() => format({ [name]: !now[name] })}
          />
        ))}
      </View>
      <StepperRow
        label={t('sheetEditor.size')}
        value={now.fontSize}
        less={resize(t('sheetEditor.smaller'), FONT_SIZES.filter((size) => size < now.fontSize).pop())}
        more={resize(
          t('sheetEditor.larger'),
          FONT_SIZES.find((size) => size > now.fontSize),
        )}
      />
      <Colors
        label={t('sheetEditor.color')}
        colors={INKS}
        value={now.color}
        onChange={(color) => format({ color })}
      />
    </Options>
  );
}

export function CellOptions({ workbench: { state, format, edit }, onClose }: OptionsProps): ReactNode {
  const { t } = useTranslation();
  const now = state.cell.format;
  const width = Math.round(state.cell.columnWidth);
  const widen = (step: number): void => edit({ kind: 'columnWidth', width: width + step });
  return (
    <Options title={t('sheetEditor.cell')} onClose={onClose}>
      <View style={styles.icons}>
        {HORIZONTAL.map(([horizontal, icon]) => (
          <IconButton
            key={horizontal}
            icon={icon}
            label={t(`sheetEditor.horizontal.${horizontal}`)}
            isOn={now.horizontal === horizontal}
            onPress={() => format({ horizontal: now.horizontal === horizontal ? 'general' : horizontal })}
          />
        ))}
        {VERTICAL.map(([vertical, icon]) => (
          <IconButton
            key={vertical}
            icon={icon}
            label={t(`sheetEditor.vertical.${vertical}`)}
            isOn={now.vertical === vertical}
            onPress={() => format({ vertical })}
          />
        ))}
      </View>
      <Colors
        label={t('sheetEditor.fill')}
        colors={FILLS}
        value={now.fill}
        onChange={(fill) => format({ fill })}
      />
      <Caption label={t('sheetEditor.borders')} />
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
      <SwitchRow
        label={t('sheetEditor.merge')}
        isOn={state.hasMergedCells}
        disabled={!state.hasMergedCells && state.selection.name === state.cell.name}
        onChange={(merges) => edit({ kind: merges ? 'merge' : 'unmerge' })}
      />
      <StepperRow
        label={t('sheetEditor.columnWidth')}
        value={width}
        less={{ label: t('sheetEditor.narrower'), onPress: () => widen(-WIDTH_STEP) }}
        more={{ label: t('sheetEditor.wider'), onPress: () => widen(WIDTH_STEP) }}
      />
    </Options>
  );
}

export function NumberOptions({ workbench: { state, format }, onClose }: OptionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Options title={t('sheetEditor.numberFormat')} onClose={onClose}>
      {NUMBER_STYLES.map((numberStyle) => (
        <Row
          key={numberStyle}
          label={t(`sheetEditor.numberStyles.${numberStyle}`)}
          isOn={state.cell.format.numberStyle === numberStyle}
          onPress={() => format({ numberStyle })}
        />
      ))}
      <StepperRow
        label={t('sheetEditor.decimals')}
        less={{ label: t('sheetEditor.fewerDecimals'), onPress: () => format({ decimals: -1 }) }}
        more={{ label: t('sheetEditor.moreDecimals'), onPress: () => format({ decimals: 1 }) }}
      />
    </Options>
  );
}

function Options({
  children,
  ...sheet
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <Sheet {...sheet}>
      <View style={styles.edgeToEdge}>{children}</View>
    </Sheet>
  );
}

function Caption({ label }: { label: string }): ReactNode {
  return (
    <Text variant="detail" color="mutedText" style={styles.caption}>
      {label}
    </Text>
  );
}

interface ColorsProps {
  label: string;
  colors: Partial<Record<ColorKey, string | null>>;
  value: string | null;
  onChange: (color: string | null) => void;
}

function Colors({ colors, ...choice }: ColorsProps): ReactNode {
  const { t } = useTranslation();
  const options = Object.entries(colors).map(([name, value]) => ({
    value,
    color: value ?? 'transparent',
    label: t(`sheetEditor.colors.${name as ColorKey}`),
  }));
  return (
    <>
      <Caption label={choice.label} />
      <View style={styles.swatches}>
        <Swatches {...choice} options={options} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.l },
  icons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
  },
  caption: { paddingHorizontal: space.l, paddingTop: space.s },
  swatches: { paddingHorizontal: space.s },
});
