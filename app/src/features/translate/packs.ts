import { inputFile } from '@folio/contract/engine/files';
import { translateEngine, type PackFiles } from '@folio/contract/engine/translate';
import { FolioError, withCode } from '@folio/contract/errors';
import { MEGABYTE } from '@folio/contract/formats';
import { packCatalogueSchema, packSchema, type Pack, type PackFile } from '@folio/contract/relay/packs';
import { packsFor, type LanguagePair } from '@folio/contract/text/languages';
import type { JobTools } from '../../jobs/job';
import type { Services } from '../../services/services';
import type { Folio } from '../../shell/folio';

const PACKS_FOLDER = 'packs';
/** The most that a broken connection loses. */
const STEP_BYTES = MEGABYTE;

/** A pack, of which the phone may hold all, some or nothing. */
export interface LocalPack extends Pack {
  missingBytes: number;
}

type Parts = Pick<Folio, 'storage' | 'relay'> & { services: Pick<Services, 'downloadRange' | 'network'> };
type Tools = Pick<JobTools, 'call' | 'signal' | 'report'>;

const folderOf = ({ source, target }: LanguagePair): string => `${PACKS_FOLDER}/${source}-${target}`;
const pathOf = (pack: Pack, { role }: PackFile): string => `${folderOf(pack)}/${role}.gz`;

export const missingBytesOf = (packs: LocalPack[]): number =>
  packs.reduce((sum, pack) => sum + pack.missingBytes, 0);

export function filesOf(pack: Pack): PackFiles {
  return pack.files.map((file) => ({ role: file.role, file: inputFile(pathOf(pack, file)) }));
}

/** The language packs on the phone. A file gets its name only once it is whole and its hash is right. */
export class Packs {
  constructor(private readonly parts: Parts) {}

  async list(): Promise<LocalPack[]> {
    const { storage } = this.parts;
    const folders = (await storage.files.list(PACKS_FOLDER)).sort();
    const packs = await Promise.all(
      folders.map((name) => storage.readJson(`${PACKS_FOLDER}/${name}/pack.json`, packSchema)),
    );
    return Promise.all(packs.filter((pack) => pack !== undefined).map((pack) => this.look(pack)));
  }

  /** The packs that lead from one language to the other. The relay is asked only if the phone lacks one. */
  async between(languages: LanguagePair): Promise<LocalPack[]> {
    const local = await this.list();
    const known = packsFor(languages, local);
    if (known) return known;
    await this.requireConnection();
    const request = { method: 'GET', path: '/packs', isAnonymous: true } as const;
    const { packs } = await this.parts.relay.ask(request, packCatalogueSchema);
    const route = packsFor(languages, [...local, ...packs]);
    if (!route) throw new FolioError('noSuchPack');
    return Promise.all(route.map((pack) => this.look(pack)));
  }

  /** Downloads what is missing, from where an earlier download stopped. Its progress counts bytes. */
  async install(packs: Pack[], tools: Tools): Promise<void> {
    const { storage } = this.parts;
    const total = packs.reduce((sum, pack) => sum + pack.sizeBytes, 0);
    let done = 0;
    for (const pack of packs) {
      for (const file of pack.files) {
        if ((await storage.files.sizeOf(pathOf(pack, file))) !== file.sizeBytes) {
          await this.download(pack, file, tools, (bytes) => tools.report({ done: done + bytes, total }));
        }
        done += file.sizeBytes;
      }
    }
  }

  /** Removes the files whose hash is wrong, so that `install` fetches them again. */
  async discardDamaged(pack: Pack, { call }: Tools): Promise<void> {
    for (const file of pack.files) {
      const path = pathOf(pack, file);
      const hash = await call(translateEngine, 'hashOf', { file: inputFile(path) });
      if (hash !== file.sha256) await this.parts.storage.files.remove(path);
    }
  }

  delete(pack: Pack): Promise<void> {
    return this.parts.storage.files.remove(folderOf(pack));
  }

  private async look(pack: Pack): Promise<LocalPack> {
    const sizes = await Promise.all(
      pack.files.map((file) => this.parts.storage.files.sizeOf(pathOf(pack, file))),
    );
    const missing = pack.files.filter((file, index) => sizes[index] !== file.sizeBytes);
    return { ...pack, missingBytes: missing.reduce((sum, file) => sum + file.sizeBytes, 0) };
  }

  private async download(
    pack: Pack,
    file: PackFile,
    { call, signal }: Tools,
    report: (bytes: number) => void,
  ): Promise<void> {
    const { storage, services } = this.parts;
    const unfinished = `${pathOf(pack, file)}.part`;
    await this.requireConnection();
    await storage.requireRoom(file.sizeBytes);
    await storage.files.makeFolder(folderOf(pack));
    await storage.writeJson(`${folderOf(pack)}/pack.json`, pack);

    for (
      let offset = (await storage.files.sizeOf(unfinished)) ?? 0;
      offset < file.sizeBytes;
      offset += STEP_BYTES
    ) {
      if (signal.aborted) throw new FolioError('cancelled');
      report(offset);
      const range = { offset, length: Math.min(STEP_BYTES, file.sizeBytes - offset) };
      const base64 = await services
        .downloadRange(`${services.network.relayUrl}${file.path}`, range, signal)
        .catch((error: unknown) => {
          throw withCode(error, 'downloadInterrupted');
        });
      await storage.files.writeBase64(unfinished, base64, { append: offset > 0 });
    }

    if ((await call(translateEngine, 'hashOf', { file: inputFile(unfinished) })) !== file.sha256) {
      await storage.files.remove(unfinished);
      throw new FolioError('packDamaged');
    }
    await storage.files.move(unfinished, pathOf(pack, file));
  }

  private async requireConnection(): Promise<void> {
    if (!(await this.parts.services.network.isOnline())) throw new FolioError('packNeedsConnection');
  }
}
