import { FolioError, isFolioError } from '@folio/contract/errors';
import { MEGABYTE } from '@folio/contract/formats';
import * as v from 'valibot';
import type { Device } from '../services/device';
import type { FileStore } from '../services/files';
import { createQueue } from './queue';

const SCRATCH = 'scratch';

/** With less than this free, the disk counts as full. */
const RESERVE_BYTES = 20 * MEGABYTE;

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
    return (this.swept ??= this.files.remove(SCRATCH));
  }

  /** Lends `work` an empty folder. What it has not moved out is removed afterwards, or at the next launch. */
  async inScratch<T>(work: (folder: string) => Promise<T>): Promise<T> {
    await this.sweep();
    const folder = `${SCRATCH}/${this.newId()}`;
    try {
      await this.files.makeFolder(folder);
      return await work(folder);
    } catch (error) {
      // Each system has its own words for a full disk, so we look for ourselves.
      if (!isFolioError(error) || error.code === 'unexpected') await this.requireRoom(0);
      throw error;
    } finally {
      await this.files.remove(folder);
    }
  }

  async requireRoom(bytes: number): Promise<void> {
    if ((await this.files.freeBytes()) < bytes + RESERVE_BYTES) throw new FolioError('diskFull');
  }

  /** Puts a finished file in the place of another, so that `find` always gives one of the two, whole. */
  async replace(finished: string, path: string): Promise<void> {
    await this.files.move(finished, `${path}.new`);
    await this.files.move(`${path}.new`, path);
  }

  /** Where the file that `replace` put at `path` is, if there is one. */
  async find(path: string): Promise<string | undefined> {
    for (const candidate of [`${path}.new`, path]) {
      if ((await this.files.sizeOf(candidate)) !== undefined) return candidate;
    }
    return undefined;
  }

  async remove(path: string): Promise<void> {
    await this.files.remove(path);
    await this.files.remove(`${path}.new`);
  }

  /** Writes are taken in turn, so that the last one asked for is the one that stays. */
  writeJson(path: string, value: unknown): Promise<void> {
    const text = JSON.stringify(value);
    return this.inTurn(() =>
      this.inScratch(async (folder) => {
        await this.files.writeText(`${folder}/value.json`, text);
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
}
