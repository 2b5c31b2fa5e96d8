import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Swatches } from '../../ui/Swatches';
import { Text } from '../../ui/Text';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { MAX_BAR_TEXT_SCALE, space, TOUCH_TARGET } from '../../ui/theme';
import type { INKS, MARKERS } from './kit';

/** A row of controls above the toolbar. All are equally high, so that the page doesn't jump between them. */
export function Bar({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.bar}>{children}</View>;
}

/** Controls that stay together where a narrow phone breaks their bar into two lines. */
export function Group({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

export function Spacer(): ReactNode {
  return <View style={styles.fill} />;
}

/** Takes the room that the controls of a bar leave. */
export function Hint({ isCentred, children }: { isCentred?: boolean; children: string }): ReactNode {
  return (
    <Text
      variant="detail"
      color="mutedText"
      maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
      style={[styles.hint, isCentred && styles.centred]}
    >
      {children}
    </Text>
  );
}

/** Text is typed here, where it is large enough to read, and shows on the page as it comes. */
export function TypingField({
  defaultValue,
  trailing,
  ...props
}: TextFieldProps & { trailing?: ReactNode }): ReactNode {
  // The page's echo of the text comes late, and would undo what has been typed since.
  const [firstText] = useState(defaultValue);
  return (
    <View style={styles.typing}>
      <View style={styles.fill}>
        <TextField autoFocus {...props} defaultValue={firstText} style={styles.input} />
      </View>
      {trailing}
    </View>
  );
}

interface ColorChoiceProps {
  colors: typeof INKS | typeof MARKERS;
  value: string;
  onChange: (color: string) => void;
}

export function ColorChoice({ colors, ...choice }: ColorChoiceProps): ReactNode {
  const { t } = useTranslation();
  const named = Object.entries(colors) as [keyof typeof INKS | keyof typeof MARKERS, string][];
  const options = named.map(([name, color]) => ({
    value: color,
    color,
    label: t(`formatting.colors.${name}`),
  }));
  return <Swatches label={t('annotate.color')} options={options} {...choice} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-around',
    minHeight: TOUCH_TARGET + space.s,
    paddingHorizontal: space.xs,
  },
  group: { flexDirection: 'row' },
  fill: { flex: 1 },
  hint: { flex: 1, minWidth: 150, paddingHorizontal: space.m, paddingVertical: space.xs },
  centred: { minWidth: 110, textAlign: 'center' },
  typing: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingTop: space.s,
  },
  input: { minHeight: TOUCH_TARGET, maxHeight: 2.5 * TOUCH_TARGET },
});
