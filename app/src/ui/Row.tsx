import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import type { Command } from './command';
import { Icon, IconBadge } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

interface RowProps extends Partial<Command> {
  label: string;
  /** The current setting, at the end of the row. */
  value?: string;
  /** Shows that a tap leads to another screen or sheet. */
  leadsOn?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A line of a list or a section. With `onPress` it is a button. */
export function Row({
  icon,
  badge,
  label,
  detail,
  value,
  leadsOn,
  leading,
  trailing,
  isOn,
  isDestructive,
  ...press
}: RowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && badge && <IconBadge shape={icon} color={badge} />}
      {icon && !badge && <Icon shape={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.labelAndValue}>
        <View style={styles.texts}>
          <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
          {detail !== undefined && (
            <Text variant="detail" color="mutedText">
              {detail}
            </Text>
          )}
        </View>
        {value !== undefined && <Text color="mutedText">{value}</Text>}
      </View>
      {trailing}
      {isOn && <Icon shape={Check} />}
      {leadsOn && <Icon shape={ChevronRight} color="mutedText" size={18} />}
    </>
  );
  if (!press.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable {...press} feedback="fill" aria-selected={isOn} style={styles.row}>
      {content}
    </Tappable>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'icon' | 'label' | 'detail' | 'disabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, disabled, ...row }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const trackColor = { true: colors.accent, false: colors.line };
  const control = (
    <Switch
      aria-label={row.label}
      value={isOn}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={trackColor}
      thumbColor="white"
    />
  );
  return <Row {...row} trailing={control} />;
}

/** Rows that belong together, on one card. */
export function Section({
  title,
  footer,
  children,
}: {
  title?: string;
  footer?: string;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text variant="detail" color="mutedText" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && [styles.divided, { borderColor: colors.line }]}>
            {row}
          </View>
        ))}
      </View>
      {footer !== undefined && (
        <Text variant="detail" color="mutedText">
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 52,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  // The value moves under the label where both don't fit, so that no word is broken.
  labelAndValue: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
    paddingVertical: 2,
  },
  texts: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  section: { gap: space.s },
  title: { fontWeight: '600' },
  card: { borderRadius: radius.control, overflow: 'hidden' },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
});
