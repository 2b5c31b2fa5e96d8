import { scaleQuad } from '@folio/contract/engine/detect';
import { FolioError } from '@folio/contract/errors';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ViewfinderHandle } from '../../../services/camera';
import { useFolio } from '../../../shell/folio-context';
import { FittedBox } from '../../../ui/FittedBox';
import { Failed } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { MAX_BAR_TEXT_SCALE, radius, space } from '../../../ui/theme';
import { QuadOutline } from '../corners/QuadOutline';
import { Shutter } from './shutter';
import { useLiveOutline } from './use-live-outline';

interface LiveViewProps {
  hint: string;
  guideAspect?: number;
  isTorchOn: boolean;
  /** Without one, the outline rests. */
  shutter: Shutter | undefined;
  /** Hands over a shutter for as long as the camera runs. */
  onShutter: (shutter: Shutter | undefined) => void;
}

/** What the camera sees, with the outline of the page in it. */
export function LiveView(props: LiveViewProps): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <Failed error={new FolioError('cameraFailed')} onRetry={() => setHasFailed(false)} />;
  return <RunningCamera {...props} onFailed={() => setHasFailed(true)} />;
}

function RunningCamera({
  hint,
  guideAspect,
  shutter,
  onShutter,
  ...camera
}: LiveViewProps & { onFailed: () => void }): ReactNode {
  const { Viewfinder } = useFolio().services.camera;
  const screen = useWindowDimensions();
  const isUpright = screen.height >= screen.width;
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [ownShutter] = useState(
    () => new Shutter(() => viewfinder.current?.takeShot() ?? Promise.reject(new FolioError('cancelled'))),
  );
  useEffect(() => () => onShutter(undefined), [onShutter]);

  const found = useLiveOutline(shutter);
  // A shot is turned by how the phone is held, even while the screen is not. Its outline would not fit then.
  const outline = found && found.height >= found.width === isUpright ? found.crop : null;

  return (
    <View style={styles.stage}>
      <FittedBox aspect={isUpright ? 3 / 4 : 4 / 3}>
        {({ width, height }) => (
          <View style={styles.picture}>
            <Viewfinder {...camera} ref={viewfinder} onReady={() => onShutter(ownShutter)} />
            {outline && <QuadOutline corners={scaleQuad(outline, width, height)} />}
            {guideAspect !== undefined && <View style={[styles.guide, { aspectRatio: guideAspect }]} />}
          </View>
        )}
      </FittedBox>
      <Text
        variant="detail"
        aria-live="polite"
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        style={styles.hint}
      >
        {hint}
      </Text>
    </View>
  );
}

// These lie over the camera's picture, so they are the same in light and dark.
const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: 'black' },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  guide: { width: '84%', borderWidth: 2, borderColor: 'white', borderRadius: radius.sheet },
  hint: {
    position: 'absolute',
    top: space.m,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.sheet,
    overflow: 'hidden',
    textAlign: 'center',
    color: 'white',
    backgroundColor: '#2A2E36E6',
  },
});
