import { detectEngine, WHOLE_PHOTO, type Crop } from '@folio/contract/engine/detect';
import { inputFile } from '@folio/contract/engine/files';
import { useQuery } from '@tanstack/react-query';
import Maximize from 'lucide-react-native/icons/maximize';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFolio } from '../../../shell/folio-context';
import { TextButton } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Busy, Failed } from '../../../ui/States';
import { space } from '../../../ui/theme';
import { Toolbar } from '../../../ui/Toolbar';
import { useStep } from '../../../ui/use-step';
import { CornerEditor } from './CornerEditor';
import { reachOf } from './crop';

interface CornersScreenProps {
  photoPath: string;
  hint?: string;
  crop: Crop;
  onDone: (crop: Crop) => void;
}

/** A step in which the user puts the corners onto those of the page. Going back keeps them too. */
export function CornersScreen({ photoPath, hint, crop: firstCrop, onDone }: CornersScreenProps): ReactNode {
  const { t } = useTranslation();
  const { jobPage, storage } = useFolio();
  const [crop, setCrop] = useState(firstCrop);
  const {
    data: photo,
    error,
    refetch,
  } = useQuery({
    queryKey: ['photoToCrop', photoPath],
    queryFn: async () => ({
      ...(await jobPage.call(detectEngine, 'findPage', { photo: inputFile(photoPath) })),
      uri: await storage.files.uriOf(photoPath),
    }),
    staleTime: 'static',
  });
  const detected = photo?.crop;
  useStep(() => onDone(crop));

  const commands = [
    {
      icon: ScanSearch,
      label: t('scanner.corners.detected'),
      disabled: !detected,
      onPress: () => setCrop(detected ?? crop),
    },
    { icon: Maximize, label: t('scanner.corners.whole'), onPress: () => setCrop(WHOLE_PHOTO) },
  ];

  function content(): ReactNode {
    if (error) return <Failed error={error} onRetry={() => void refetch()} />;
    if (!photo) return <Busy label={t('opening')} />;
    return (
      <CornerEditor
        photo={photo}
        reach={reachOf(firstCrop, detected ?? firstCrop)}
        crop={crop}
        onChange={setCrop}
      />
    );
  }

  return (
    <Screen
      title={t('scanner.corners.title')}
      headerActions={<TextButton label={t('done')} onPress={() => onDone(crop)} />}
      bottom={<Toolbar commands={commands} />}
    >
      {hint !== undefined && (
        <View style={styles.hint}>
          <Notice message={hint} />
        </View>
      )}
      {content()}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { padding: space.l, paddingBottom: 0 } });
