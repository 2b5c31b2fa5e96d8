import type { Camera, Shot, ViewfinderProps } from '@folio/app/src/services/camera';
import type { FileStore } from '@folio/app/src/services/files';
import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { LEASE } from '../samples/photos/lease';
import type { Scene } from '../samples/photos/photo';
import { CARD_BACK, CARD_FRONT } from '../samples/photos/sheets';

/** A phone's camera gives the live outline a picture about this often. */
const GLIMPSE_MS = 700;

const PAGES: Scene[] = LEASE.map((sheet, seed) => ({
  sheet,
  seed,
  width: 1050,
  height: 1400,
  turnDegrees: 3 - (seed % 3) * 3,
}));
const CARDS: Scene[] = [CARD_FRONT, CARD_BACK].map((sheet) => ({
  sheet,
  width: 900,
  height: 1200,
  desk: 'dark',
  turnDegrees: 1,
}));

/**
 * A camera that looks at a lease, or at an ID card when that is asked for. Each photo that is kept turns
 * the page. `photograph` draws a scene as a JPEG in base64.
 */
export function sampleCamera(files: FileStore, photograph: (scene: Scene) => string): Camera {
  const usePiles = create(() => ({ pages: PAGES, cards: CARDS }));

  function Viewfinder({ ref, isTorchOn, onReady }: ViewfinderProps): ReactNode {
    const pileName = useRoute().name === 'IdCopy' ? 'cards' : 'pages';
    const [top = {}, ...below] = usePiles()[pileName];
    const jpeg = useMemo(() => photograph(top), [top]);
    const shot: Shot = {
      glimpse: () => new Promise((resolve) => setTimeout(() => resolve(jpeg), GLIMPSE_MS)),
      saveTo: async (path) => {
        await files.writeBase64(path, jpeg, { append: false });
        usePiles.setState({ [pileName]: [...below, top] });
      },
      release: () => {},
    };
    useImperativeHandle(ref, () => ({ takeShot: () => Promise.resolve(shot) }));
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady(), []);

    const light = { opacity: isTorchOn ? 1 : 0.85 };
    return (
      <Image source={{ uri: `data:image/jpeg;base64,${jpeg}` }} style={[StyleSheet.absoluteFill, light]} />
    );
  }

  const allowed = (): Promise<boolean> => Promise.resolve(true);
  return { isAllowed: allowed, askPermission: allowed, Viewfinder };
}
