import { detectEngine, type Crop } from '@folio/contract/engine/detect';
import { inputFile, outputFolder } from '@folio/contract/engine/files';
import type { Box } from '@folio/contract/engine/recognition';
import { idCopyEngine, type IdKind } from '@folio/contract/engine/scan-id';
import { useEffect, useRef, useState } from 'react';
import { useFolio } from '../../shell/folio-context';
import { isSurelyTheId, middleOf } from './id-shape';

export const SIDE_NAMES = ['front', 'back'] as const;
export type SideName = (typeof SIDE_NAMES)[number];

export interface Side {
  photoPath: string;
  crop: Crop;
  isUpsideDown: boolean;
  /** In shares of the picture's width and height. */
  blackBoxes: Box[];
  /** The ID as it is cut out of the photo. */
  picture: { path: string; uri: string };
}

export interface Sides {
  sides: Partial<Record<SideName, Side>>;
  /** Tells whether the ID's edges were found. If not, its size is right only once the user has set the corners. */
  setPhoto: (name: SideName, path: string) => Promise<boolean>;
  /** Cuts a side out of its photo again. */
  recut: (name: SideName, side: Omit<Side, 'picture'>) => Promise<void>;
  setSide: (name: SideName, side: Side) => void;
}

/** The side turned by half a turn. Its boxes stay on what they cover. */
export function turnedOver(side: Side): Side {
  const blackBoxes = side.blackBoxes.map((box) => ({
    ...box,
    x: 1 - box.x - box.width,
    y: 1 - box.y - box.height,
  }));
  return { ...side, isUpsideDown: !side.isUpsideDown, blackBoxes };
}

/** The photographed sides of an ID. Their files are deleted when the screen closes. */
export function useSides(kind: IdKind): Sides {
  const { storage, jobPage } = useFolio();
  const newFolder = useScratchFolders();
  const [sides, setSides] = useState<Sides['sides']>({});
  const setSide: Sides['setSide'] = (name, side) => setSides((others) => ({ ...others, [name]: side }));

  const recut: Sides['recut'] = async (name, side) => {
    const { photoPath, crop, isUpsideDown } = side;
    const out = outputFolder(await newFolder());
    const path = await jobPage.call(idCopyEngine, 'cutOut', {
      photo: inputFile(photoPath),
      crop,
      isUpsideDown,
      kind,
      out,
    });
    setSide(name, { ...side, picture: { path, uri: await storage.files.uriOf(path) } });
  };

  const setPhoto: Sides['setPhoto'] = async (name, path) => {
    const photoPath = `${await newFolder()}/photo.jpg`;
    await storage.files.move(path, photoPath);
    const found = await jobPage.call(detectEngine, 'findPage', { photo: inputFile(photoPath) });
    await recut(name, {
      photoPath,
      crop: found.crop ?? middleOf(found, kind),
      isUpsideDown: false,
      blackBoxes: [],
    });
    return isSurelyTheId(found, kind);
  };

  return { sides, setPhoto, recut, setSide };
}

/** Returns a function that lends an empty folder until the screen closes. After a crash, the next launch removes it. */
function useScratchFolders(): () => Promise<string> {
  const { storage } = useFolio();
  const closing = useRef<Promise<void>>(undefined);
  useEffect(() => {
    let close: () => void;
    closing.current = new Promise((resolve) => (close = resolve));
    return () => close();
  }, []);

  return () =>
    new Promise((lend, fail) => {
      const holdOpen = async (folder: string): Promise<void> => {
        lend(folder);
        await closing.current;
      };
      storage.inScratch(holdOpen).catch(fail);
    });
}
