import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/Icon';
import { radius, useTheme } from '../../ui/theme';
import type { ScanPage } from './scan-session';
import { usePreview } from './use-scan';

/** A small picture of a finished page, with a mark if it is blurred. */
export function PageThumbnail({ page, style }: { page: ScanPage; style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  const { data: preview, isPending } = usePreview(page);
  return (
    <View style={[styles.frame, { backgroundColor: colors.fill, borderColor: colors.line }, style]}>
      {isPending && <ActivityIndicator color={colors.mutedText} />}
      {preview && (
        <Image source={{ uri: preview.uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      )}
      {preview?.isBlurred && (
        <View style={[styles.mark, { backgroundColor: colors.warningFill }]}>
          <Icon shape={TriangleAlert} color="warning" size={16} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 210 / 297,
    borderRadius: 4,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: { padding: 3, borderRadius: radius.control },
});
