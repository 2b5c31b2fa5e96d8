import { Camera as ExpoCamera, CameraView, type PictureRef } from 'expo-camera';
import { deleteAsync, moveAsync } from 'expo-file-system/legacy';
import { ImageManipulator, SaveFormat, type ImageResult, type SaveOptions } from 'expo-image-manipulator';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, Shot, ViewfinderProps } from '../services/camera';
import { fileUri } from './files';

/** The longer side of a glimpse, and the most for a photo: 12 megapixels are plenty for a page. */
const GLIMPSE_PX = 960;
const PHOTO_PX = 4096;

export const phoneCamera: Camera = {
  isAllowed: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  askPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};

function Viewfinder({ ref, isTorchOn, onReady, onFailed }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(
    ref,
    () => ({
      async takeShot() {
        const picture = await camera.current?.takePictureAsync({ pictureRef: true, shutterSound: false });
        if (!picture) throw new Error('The camera is not running.');
        return shotOf(picture);
      },
    }),
    [],
  );
  return (
    <CameraView
      ref={camera}
      ratio="4:3"
      animateShutter={false}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onFailed}
      style={StyleSheet.absoluteFill}
    />
  );
}

function shotOf(picture: PictureRef): Shot {
  return {
    async glimpse() {
      const { uri, base64 = '' } = await saveUpright(picture, GLIMPSE_PX, { compress: 0.8, base64: true });
      await deleteAsync(uri);
      return base64;
    },
    async saveTo(path) {
      const { uri } = await saveUpright(picture, PHOTO_PX, { compress: 0.9 });
      await moveAsync({ from: uri, to: fileUri(path) });
    },
    release: () => picture.release(),
  };
}

/** The picture's own `savePictureAsync` can't shrink, and on Android it rounds any quality below 1 down to 0. */
async function saveUpright(
  picture: PictureRef,
  longerSidePx: number,
  options: SaveOptions,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(picture);
  const scale = longerSidePx / Math.max(picture.width, picture.height);
  if (scale < 1) context.resize({ width: Math.round(picture.width * scale) });
  const image = await context.renderAsync().finally(() => context.release());
  return image.saveAsync({ format: SaveFormat.JPEG, ...options }).finally(() => image.release());
}
