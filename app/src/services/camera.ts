import type { ComponentType, Ref } from 'react';

/** An upright picture that is still in the phone's memory, until it is released. */
export interface Shot {
  /** A small JPEG of it in base64. No file is left behind. */
  glimpse: () => Promise<string>;
  /** Writes it as a JPEG without location data. */
  saveTo: (path: string) => Promise<void>;
  release: () => void;
}

export interface ViewfinderHandle {
  /** Only after `onReady`, and only one at a time. It makes no sound. */
  takeShot: () => Promise<Shot>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onFailed: () => void;
}

export interface Camera {
  isAllowed: () => Promise<boolean>;
  /** Shows the system's question if it may still be asked, and tells whether the camera is allowed. */
  askPermission: () => Promise<boolean>;
  /** Fills its parent. If that is 3 by 4 or 4 by 3, it shows just what a shot holds. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
