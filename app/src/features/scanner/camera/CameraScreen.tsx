import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePausedBackground } from '../../../jobs/use-paused-background';
import { useFolio } from '../../../shell/folio-context';
import { Button, IconButton } from '../../../ui/Button';
import { ButtonPair } from '../../../ui/ButtonPair';
import { ActionBar, Screen } from '../../../ui/Screen';
import { Empty } from '../../../ui/States';
import { space } from '../../../ui/theme';
import { Toolbar } from '../../../ui/Toolbar';
import { LiveView } from './LiveView';
import { pickPhotos, takePhoto, type KeepPhoto } from './photos';
import type { Shutter } from './shutter';
import { ShutterButton } from './ShutterButton';
import { useIsCameraAllowed } from './use-camera-access';

interface CameraScreenProps {
  title: string;
  /** What the user should photograph. */
  hint: string;
  /** Width by height of a frame to hold the thing into. */
  guideAspect?: number;
  picksSeveral?: boolean;
  onPhoto: KeepPhoto;
  /** Controls above the shutter. */
  options?: ReactNode;
  /** The control beside the shutter that leads on. It must wait while a photo is being taken. */
  next?: (isBusy: boolean) => ReactNode;
}

/** The camera with its shutter and torch, and the photo library as the other way to get a picture. */
export function CameraScreen({
  title,
  picksSeveral = false,
  onPhoto,
  options,
  next,
  ...view
}: CameraScreenProps): ReactNode {
  const { t } = useTranslation();
  const folio = useFolio();
  const isAllowed = useIsCameraAllowed();
  const isFocused = useIsFocused();
  const [shutter, setShutter] = useState<Shutter>();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { mutate: getPhoto, isPending: isBusy } = useMutation({
    mutationFn: (get: () => Promise<void>) => get(),
    onError: folio.showError,
  });
  usePausedBackground();

  const torch = shutter && (
    <IconButton
      icon={Flashlight}
      label={t('scanner.torch')}
      isOn={isTorchOn}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const fromPhotos = {
    icon: Images,
    label: t('scanner.photos'),
    disabled: isBusy,
    onPress: () => getPhoto(() => pickPhotos(folio, picksSeveral, onPhoto)),
  };
  if (isAllowed === false) {
    const waysOn = (
      <ActionBar>
        {options}
        {next?.(isBusy)}
        <ButtonPair>
          <Button {...fromPhotos} kind="secondary" isBusy={isBusy} />
          <Button
            label={t('scanner.openSettings')}
            onPress={() => folio.attempt(folio.services.device.openSettings)}
          />
        </ButtonPair>
      </ActionBar>
    );
    return (
      <Screen title={title} bottom={waysOn}>
        <Empty icon={CameraOff} title={t('scanner.deniedTitle')} message={t('scanner.deniedMessage')} />
      </Screen>
    );
  }

  const controls = (
    <View style={styles.controls}>
      {options}
      <View style={styles.row}>
        <View style={styles.beside}>
          <Toolbar commands={[fromPhotos]} />
        </View>
        <ShutterButton
          isBusy={isBusy}
          onPress={shutter && (() => getPhoto(() => takePhoto(folio, shutter, onPhoto)))}
        />
        <View style={styles.beside}>{next?.(isBusy)}</View>
      </View>
    </View>
  );

  return (
    <Screen title={title} headerActions={torch} bottom={controls}>
      {isAllowed && isFocused && (
        <LiveView
          {...view}
          isTorchOn={isTorchOn}
          shutter={isBusy ? undefined : shutter}
          onShutter={setShutter}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.m, padding: space.m },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  beside: { flex: 1 },
});
