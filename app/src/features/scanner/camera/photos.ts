import { MEGABYTE } from '@folio/contract/formats';
import { takeInPhoto } from '../../../documents/import';
import type { Folio } from '../../../shell/folio';
import type { Shutter } from './shutter';

const LARGE_PHOTO_BYTES = 10 * MEGABYTE;

/** Takes a new photo, which is deleted afterwards unless it has been moved. */
export type KeepPhoto = (path: string) => Promise<void>;

export async function takePhoto({ storage }: Folio, shutter: Shutter, keep: KeepPhoto): Promise<void> {
  const shot = await shutter.press();
  await storage
    .inScratch(async (folder) => {
      await storage.requireRoom(LARGE_PHOTO_BYTES);
      await shot.saveTo(`${folder}/shot.jpg`);
      await keep(`${folder}/shot.jpg`);
    })
    .finally(shot.release);
}

export async function pickPhotos(folio: Folio, several: boolean, keep: KeepPhoto): Promise<void> {
  for (const picked of await folio.services.inbox.pickPhotos({ several })) {
    await folio.storage.inScratch(async (folder) => keep(await takeInPhoto(folio, picked, folder)));
  }
}
