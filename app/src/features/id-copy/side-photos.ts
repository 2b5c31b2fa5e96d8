import { detectEngine, type Crop } from '@folio/contract/engine/detect';
import { inputFile, outputFolder } from '@folio/contract/engine/files';
import type { Box } from '@folio/contract/engine/recognition';
import { idCopyEngine, type IdKind } from '@folio/contract/engine/scan-id';
import type { CallEngine } from '../../engine/calls';
import type { Storage } from '../../storage/storage';
import { isSurelyTheId, middleOf } from './id-shape';

export interface Side {
  photoPath: string;
  crop: Crop;
  isUpsideDown: boolean;
  /** In shares of the picture's width and height. */
  blackBoxes: Box[];
  /** The ID as it is cut out of the photo. */
  picture: { path: string; uri: string };
}

/** The photos of one ID. They lie only in scratch folders, so after a crash the next launch removes them. */
export class SidePhotos {
  private readonly folderReturns: (() => void)[] = [];

  constructor(
    private readonly storage: Storage,
    private readonly call: CallEngine,
  ) {}

  /** Moves a photo here, and cuts the ID out of it. */
  async add(path: string, kind: IdKind): Promise<{ side: Side; hasFoundEdges: boolean }> {
    const photoPath = await this.inLastingFolder(async (folder) => {
      await this.storage.files.move(path, `${folder}/photo.jpg`);
      return `${folder}/photo.jpg`;
    });
    const found = await this.call(detectEngine, 'findPage', { photo: inputFile(photoPath) });
    const crop = found.crop ?? middleOf(found, kind);
    const side = await this.cutOut({ photoPath, crop, isUpsideDown: false, blackBoxes: [] }, kind);
    return { side, hasFoundEdges: isSurelyTheId(found, kind) };
  }

  async cutOut(side: Omit<Side, 'picture'>, kind: IdKind): Promise<Side> {
    const { photoPath, crop, isUpsideDown } = side;
    const params = { photo: inputFile(photoPath), crop, isUpsideDown, kind };
    const path = await this.inLastingFolder((folder) =>
      this.call(idCopyEngine, 'cutOut', { ...params, out: outputFolder(folder) }),
    );
    return { ...side, picture: { path, uri: await this.storage.files.uriOf(path) } };
  }

  deleteAll(): void {
    for (const giveBack of this.folderReturns.splice(0)) giveBack();
  }

  /** Lets `write` fill a scratch folder that stays until `deleteAll`, and gives the path that it returns. */
  private inLastingFolder(write: (folder: string) => Promise<string>): Promise<string> {
    const givenBack = new Promise<void>((giveBack) => this.folderReturns.push(giveBack));
    return new Promise((resolve, reject) => {
      const writeAndHold = async (folder: string): Promise<void> => {
        resolve(await write(folder));
        await givenBack;
      };
      this.storage.inScratch(writeAndHold).catch(reject);
    });
  }
}
