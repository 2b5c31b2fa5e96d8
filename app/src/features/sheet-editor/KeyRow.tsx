import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { MAX_BAR_TEXT_SCALE, radius, space, useTheme } from '../../ui/theme';
import { isFormula, suggestionsFor, withFunction, withInserted, type Entry } from './entry';

interface KeyRowProps {
  entry: Entry;
  listSeparator: string;
  hasDigits: boolean;
  onToggleDigits: () => void;
  onChange: (change: (entry: Entry) => Entry) => void;
}

/** Above the keyboard: the functions that fit what is being typed, and the signs that keyboards hide. */
export function KeyRow({
  entry,
  listSeparator,
  hasDigits,
  onToggleDigits,
  onChange,
}: KeyRowProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const signs = isFormula(entry) ? `+-*/():${listSeparator}%$&"<>=^` : '=-,.%€:/';
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.keys}
    >
      <Tappable
        role="switch"
        aria-label={t('sheetEditor.digits')}
        aria-checked={hasDigits}
        onPress={onToggleDigits}
        style={styles.target}
      >
        <Text variant="detail" color="accent" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE} style={styles.label}>
          {hasDigits ? 'ABC' : '123'}
        </Text>
      </Tappable>
      {suggestionsFor(entry, locale).map((name) => (
        <Key
          key={name}
          label={name}
          isFunction
          onPress={() => onChange((current) => withFunction(current, name))}
        />
      ))}
      {[...signs].map((sign) => (
        <Key key={sign} label={sign} onPress={() => onChange((current) => withInserted(current, sign))} />
      ))}
    </ScrollView>
  );
}

function Key({
  label,
  isFunction,
  onPress,
}: {
  label: string;
  isFunction?: boolean;
  onPress: () => void;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Tappable onPress={onPress} style={styles.target}>
      <View style={[styles.key, { backgroundColor: isFunction ? colors.accentFill : colors.fill }]}>
        <Text
          variant={isFunction ? 'detail' : 'body'}
          color={isFunction ? 'accent' : 'text'}
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, flexShrink: 0 },
  keys: { paddingHorizontal: space.xs, paddingVertical: 2 },
  target: { justifyContent: 'center', paddingHorizontal: 2 },
  key: { minHeight: 36, justifyContent: 'center', paddingHorizontal: space.s, borderRadius: radius.control },
  label: { textAlign: 'center', fontWeight: '600' },
});
