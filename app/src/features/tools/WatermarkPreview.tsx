import { pdfPreviewEngine } from '@folio/contract/engine/pdf-preview';
import type { Watermark } from '@folio/contract/engine/pdf-tools';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { Document } from '../../documents/document';
import { useFolio } from '../../shell/folio-context';
import { useTheme } from '../../ui/theme';
import { usePagePicture } from './use-page-picture';

const A4_ASPECT_RATIO = Math.SQRT1_2;
const LONGER_SIDE = 260;

/** The first page with the watermark, drawn by the code that will draw it into the file. */
export function WatermarkPreview({
  document,
  watermark,
}: {
  document: Document;
  watermark: Watermark;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { jobPage } = useFolio();
  const page = usePagePicture(document, 1, { widthPx: 640, batch: 1 });
  const aspectRatio = page?.aspectRatio ?? A4_ASPECT_RATIO;
  // The opacity is applied here, so that it follows its slider at once.
  const params = { ...watermark, text: watermark.text.trim(), opacity: 1, aspectRatio };
  const { data: uri } = useQuery({
    queryKey: ['watermarkPicture', params],
    queryFn: () => jobPage.call(pdfPreviewEngine, 'watermarkPicture', params),
    placeholderData: keepPreviousData,
  });

  const size = { aspectRatio, width: LONGER_SIDE * Math.min(1, aspectRatio) };
  return (
    <View
      accessible
      role="img"
      aria-label={t('pdfTools.watermark.preview')}
      style={[styles.paper, size, { borderColor: colors.line }]}
    >
      {page && <Image source={{ uri: page.uri }} style={StyleSheet.absoluteFill} />}
      {uri !== undefined && (
        <Image
          source={{ uri }}
          fadeDuration={0}
          style={[StyleSheet.absoluteFill, { opacity: watermark.opacity }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', backgroundColor: 'white', borderWidth: StyleSheet.hairlineWidth },
});
