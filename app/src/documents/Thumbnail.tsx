import type { Format } from '@folio/contract/formats';
import { useQuery } from '@tanstack/react-query';
import FileImage from 'lucide-react-native/icons/file-image';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useFolio } from '../shell/folio-context';
import type { IconShape } from '../ui/Icon';
import { useTheme } from '../ui/theme';
import type { Document } from './document';
import { thumbnailUri } from './thumbnails';

const FORMAT_ICONS: Record<Format, IconShape> = {
  pdf: FileText,
  docx: FileText,
  xlsx: FileSpreadsheet,
  pptx: Presentation,
  image: FileImage,
  txt: FileText,
};

export function Thumbnail({ document }: { document: Document }): ReactNode {
  const folio = useFolio();
  const { colors } = useTheme();
  const { data: uri } = useQuery({
    queryKey: ['thumbnail', document.id],
    queryFn: ({ signal }) => thumbnailUri(folio, document, signal),
  });
  const Placeholder = document.encrypted ? Lock : FORMAT_ICONS[document.format];
  return (
    <View style={[styles.frame, { borderColor: colors.line, backgroundColor: colors.background }]}>
      {uri ? (
        <Image
          source={{ uri }}
          style={StyleSheet.absoluteFill}
          resizeMode={document.format === 'pptx' ? 'contain' : 'cover'}
        />
      ) : (
        <Placeholder size={22} color={colors[document.format]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 44,
    height: 56,
    borderRadius: 5,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
