import { FolioError, toFailure, type ErrorCode } from '@folio/contract/errors';
import { MEGABYTE } from '@folio/contract/formats';
import * as v from 'valibot';
import type { Device } from '../services/device';
import type { FileStore } from '../services/files';
import { createQueue } from './queue';

const SCRATCH = 'scratch';

/** With less than this free, the disk counts as full. */
const RESERVE_BYTES = 20 * MEGABYTE;

/** How a write to a full disk fails. Each system has its own words for that, so we look for ourselves. */
const MAY_MEAN_FULL_DISK: ErrorCode[] = ['unexpected', 'fileUnreadable'];

/** Gives nothing for text that is not JSON of this shape. */
export function parseStored<T>(schema: v.GenericSchema<unknown, T>, text: string | null): T | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : undefined;
}

/** Ways of writing that leave nothing half-done, wherever the app dies. */
export class Storage {
  /** Resolves once all that an earlier run left unfinished is gone. */
  private swept?: Promise<void>;
  private lastIdTime = 0;
  private readonly inTurn = createQueue();

  constructor(
    readonly files: FileStore,
    private readonly device: Pick<Device, 'randomUuid'>,
  ) {}

  /** Ids sort by when they were made. */
  newId(): string {
    this.lastIdTime = Math.max(Date.now(), this.lastIdTime + 1);
    return `${this.lastIdTime.toString(36).padStart(9, '0')}-${this.device.randomUuid().slice(0, 8)}`;
  }

  sweep(): Promise<void> {
    return (this.swept ??= this.emptyScratch());
  }

  /** Lends `work` an empty folder. What it has not moved out is removed afterwards, or at the next launch. */
  async inScratch<T>(work: (folder: string) => Promise<T>): Promise<T> {
    const folder = await this.newScratchPath();
    try {
      return await this.noticingFullDisk(async () => {
        await this.files.makeFolder(folder);
        return work(folder);
      });
    } finally {
      await this.files.remove(folder);
    }
  }

  /** Removes all of a folder or none of it. That takes no room, so it works on a full disk. */
  async removeFolder(folder: string): Promise<void> {
    const outOfTheWay = await this.newScratchPath();
    await this.noticingFullDisk(async () => {
      await this.files.makeFolder(SCRATCH);
      await this.files.move(folder, outOfTheWay);
    });
    await this.files.remove(outOfTheWay);
  }

  /** Fails with `diskFull` if `write` fails for that reason. */
  async noticingFullDisk<T>(write: () => Promise<T>): Promise<T> {
    try {
      return await write();
    } catch (error) {
      if (MAY_MEAN_FULL_DISK.includes(toFailure(error).code)) await this.requireRoom(0);
      throw error;
    }
  }

  async requireRoom(bytes: number): Promise<void> {
    if ((await this.files.freeBytes()) < bytes + RESERVE_BYTES) throw new FolioError('diskFull');
  }

  /** Puts a finished file in the place of another, so that `find` always gives one of the two, whole. */
  async replace(finished: string, path: string): Promise<void> {
    const { files } = this;
    const wasCutOff = (await files.sizeOf(`${path}.new`)) !== undefined;
    if (wasCutOff) await files.move(`${path}.new`, path);
    await files.move(finished, `${path}.new`);
    await files.move(`${path}.new`, path);
  }

  /** Where the file that `replace` put at `path` is, if there is one. */
  async find(path: string): Promise<string | undefined> {
    for (const candidate of [`${path}.new`, path]) {
      if ((await this.files.sizeOf(candidate)) !== undefined) return candidate;
    }
    return undefined;
  }

  /** Removes what `replace` or `writeJson` put at `path`. */
  remove(path: string): Promise<void> {
    return this.inTurn(async () => {
      await this.files.remove(path);
      await this.files.remove(`${path}.new`);
    });
  }

  /** Writes are taken in turn, so that the last one asked for is the one that stays. */
  writeJson(path: string, value: unknown, { makesFolder = false } = {}): Promise<void> {
    const text = JSON.stringify(value);
    return this.inTurn(() =>
      this.inScratch(async (folder) => {
        await this.files.writeText(`${folder}/value.json`, text);
        if (makesFolder) await this.files.makeFolder(path.slice(0, path.lastIndexOf('/')));
        await this.replace(`${folder}/value.json`, path);
      }),
    );
  }

  /** Gives nothing if the file is missing or damaged. */
  readJson<T>(path: string, schema: v.GenericSchema<unknown, T>): Promise<T | undefined> {
    return this.inTurn(async () => {
      const found = await this.find(path);
      return found === undefined ? undefined : parseStored(schema, await this.files.readText(found));
    });
  }

  private async newScratchPath(): Promise<string> {
    await this.sweep();
    return `${SCRATCH}/${this.newId()}`;
  }

  /** The folder itself stays, because a full disk would not let `removeFolder` make it again. */
  private async emptyScratch(): Promise<void> {
    for (const name of await this.files.list(SCRATCH)) await this.files.remove(`${SCRATCH}/${name}`);
  }
}
