import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { radius, space, TOUCH_TARGET, typography, useTheme } from './theme';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'placeholder' | 'onSubmitEditing' | 'submitBehavior' | 'maxFontSizeMultiplier'
> {
  label: string;
  hasIcon?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  /** Stands at the end of the field in place of the Clear button. `false` leaves the room to the text. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  hasIcon = true,
  trailing,
  style,
  ...input
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.fill }, style]}>
      {hasIcon && <Icon shape={Search} color="mutedText" size={18} />}
      <TextInput
        {...input}
        aria-label={label}
        placeholder={input.placeholder ?? label}
        placeholderTextColor={colors.mutedText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
      />
      {input.value !== '' &&
        (trailing ?? <IconButton icon={X} label={t('clear')} onPress={() => input.onChangeText('')} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    borderRadius: radius.control,
  },
  input: {
    fontSize: typography.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
