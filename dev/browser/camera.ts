import type { Camera } from '@folio/app/src/services/camera';
import type { FileStore } from '@folio/app/src/services/files';
import type { NewPen } from '../samples/photos/canvas';
import { drawPhoto } from '../samples/photos/photo';
import { sampleCamera } from '../stand-ins/camera';

const newPen: NewPen = (width, height) => {
  const pen = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (!pen) throw new Error('There is no memory left for a canvas.');
  return pen;
};

export function browserCamera(files: FileStore): Camera {
  return sampleCamera(
    files,
    (scene) => drawPhoto(newPen, scene).canvas.toDataURL('image/jpeg').split(',')[1] ?? '',
  );
}
