import { pdfPreviewEngine } from '@folio/contract/engine/pdf-preview';
import { ID_WATERMARK_LOOK, type IdKind } from '@folio/contract/engine/scan-id';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useFolio } from '../../shell/folio-context';
import { Section } from '../../ui/Row';
import { Toolbar } from '../../ui/Toolbar';
import { aspectOf } from './id-shape';
import { SidePicture } from './SidePicture';
import type { Side } from './side-photos';

export type SideTask = 'photo' | 'corners' | 'blackOut';

interface SideCardProps {
  title: string;
  side: Side;
  kind: IdKind;
  watermark: string;
  onTask: (task: SideTask) => void;
  onTurnOver: () => void;
}

/** One side as it will be in the copy, with all that can be done to it. */
export function SideCard({ title, side, kind, watermark, onTask, onTurnOver }: SideCardProps): ReactNode {
  const { t } = useTranslation();
  const { jobPage } = useFolio();
  const aspectRatio = aspectOf(kind);
  const look = { ...ID_WATERMARK_LOOK, text: watermark, aspectRatio };
  const { data: uri } = useQuery({
    queryKey: ['watermarkPicture', look],
    queryFn: () => jobPage.call(pdfPreviewEngine, 'watermarkPicture', look),
    placeholderData: keepPreviousData,
  });

  return (
    <Section title={title}>
      <View style={{ aspectRatio }}>
        <SidePicture {...side} />
        {uri !== undefined && <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />}
      </View>
      <Toolbar
        commands={[
          { icon: EyeOff, label: t('idCopy.blackOut'), onPress: () => onTask('blackOut') },
          { icon: Crop, label: t('scanner.corners.label'), onPress: () => onTask('corners') },
          { icon: RotateCw, label: t('scanner.rotate'), onPress: onTurnOver },
          { icon: Camera, label: t('scanner.retake'), onPress: () => onTask('photo') },
        ]}
      />
    </Section>
  );
}
