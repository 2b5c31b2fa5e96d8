import type { ActiveCell } from '@folio/contract/engine/sheet-editor';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import type { EnginePage } from '../../engine/engine-page';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MAX_BAR_TEXT_SCALE, radius, space, TOUCH_TARGET, typography, useTheme } from '../../ui/theme';
import { ChoiceList } from './ChoiceList';
import { withCaret, withText } from './entry';
import { KeyRow } from './KeyRow';
import type { Workbench } from './use-sheet-editor';
import { useTyping } from './use-typing';

const MAX_FIELD_HEIGHT = 96;
const ONE_LINE_CHARACTERS = 30;

function holdsNumber({ input, format }: ActiveCell): boolean {
  return input === ''
    ? ['number', 'currency', 'percent'].includes(format.numberStyle)
    : /^-?\d+([.,]\d+)?%?$/.test(input);
}

export function FormulaBar({ page, workbench }: { page: EnginePage; workbench: Workbench }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const typing = useTyping(page, workbench);
  const [isChoosing, setIsChoosing] = useState(false);
  const { entry, setEntry } = workbench;
  const { cell } = workbench.state;
  const cellName = entry?.cellName ?? cell.name;
  const [keypad, setKeypad] = useState<{ cellName: string; hasDigits: boolean }>();
  const suitsDigits = holdsNumber(cell) && !entry?.text.startsWith('=');
  const hasDigits = keypad?.cellName === cellName ? keypad.hasDigits : suitsDigits;

  const content = entry?.original ?? cell.input;
  const isLong = content.length > ONE_LINE_CHARACTERS || content.includes('\n');

  if (cell.lock && !entry) return <LockReason lock={cell.lock} />;
  return (
    <>
      <View style={styles.bar}>
        <Text
          variant="detail"
          color="mutedText"
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          style={styles.name}
        >
          {cellName}
        </Text>
        <TextInput
          key={String(isLong)}
          ref={typing.field}
          aria-label={t('sheetEditor.content', { cell: cellName })}
          placeholder={t('sheetEditor.placeholder')}
          placeholderTextColor={colors.mutedText}
          value={entry?.text ?? cell.input}
          selection={entry?.movesCaret ? entry.caret : undefined}
          onFocus={() => typing.change((started) => started)}
          onBlur={typing.onBlur}
          onChangeText={(text) => typing.change((current) => withText(current, text))}
          onSelectionChange={({ nativeEvent }) =>
            setEntry((current) => current && withCaret(current, nativeEvent.selection))
          }
          onSubmitEditing={typing.confirmAndGoDown}
          multiline={isLong}
          autoFocus={entry !== undefined}
          submitBehavior="submit"
          returnKeyType="next"
          keyboardType={hasDigits ? 'decimal-pad' : 'default'}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          disableFullscreenUI
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          style={[styles.field, { color: colors.text, backgroundColor: colors.fill }]}
        />
        {entry && <IconButton icon={X} label={t('cancel')} onPress={typing.cancel} />}
        {entry && <IconButton icon={Check} label={t('sheetEditor.confirm')} isOn onPress={typing.confirm} />}
        {!entry && cell.choices.length > 0 && (
          <IconButton
            icon={ChevronDown}
            label={t('sheetEditor.choose')}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </View>
      {entry && (
        <KeyRow
          entry={entry}
          listSeparator={workbench.state.listSeparator}
          hasDigits={hasDigits}
          onToggleDigits={() => setKeypad({ cellName, hasDigits: !hasDigits })}
          onChange={typing.change}
        />
      )}
      {isChoosing && (
        <ChoiceList
          cell={cell}
          onChoose={(text) => workbench.edit({ kind: 'enter', text })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

function LockReason({ lock }: { lock: NonNullable<ActiveCell['lock']> }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, styles.locked]}>
      <Icon shape={Lock} color="mutedText" size={18} />
      <Text
        variant="detail"
        color="mutedText"
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        style={styles.reason}
      >
        {t(`errors.${lock}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.s,
    marginVertical: space.xs,
  },
  name: { minWidth: 36, textAlign: 'center', fontWeight: '600' },
  field: {
    fontSize: typography.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: MAX_FIELD_HEIGHT,
    paddingHorizontal: space.m,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radius.control,
  },
  locked: { gap: space.s, paddingHorizontal: space.l },
  reason: { flex: 1 },
});
