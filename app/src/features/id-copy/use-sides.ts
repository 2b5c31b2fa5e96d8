import type { IdKind } from '@folio/contract/engine/scan-id';
import { useEffect, useState } from 'react';
import { useFolio } from '../../shell/folio-context';
import { SidePhotos, type Side } from './side-photos';

export const SIDE_NAMES = ['front', 'back'] as const;
export type SideName = (typeof SIDE_NAMES)[number];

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
  const [photos] = useState(() => new SidePhotos(storage, jobPage.call));
  useEffect(() => () => photos.deleteAll(), [photos]);
  const [sides, setSides] = useState<Sides['sides']>({});
  const setSide: Sides['setSide'] = (name, side) => setSides((others) => ({ ...others, [name]: side }));

  return {
    sides,
    setSide,
    setPhoto: async (name, path) => {
      const { side, hasFoundEdges } = await photos.add(path, kind);
      setSide(name, side);
      return hasFoundEdges;
    },
    recut: async (name, side) => setSide(name, await photos.cutOut(side, kind)),
  };
}
